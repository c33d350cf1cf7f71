import { useAttachments, useRides } from '../../api/journal';
import { uploadOf, useUploads } from '../../services/uploads/hooks';
import { useTranslation } from '../../i18n';
import { hasCritiqueReady } from '../../lib/journal/coaching';
import type { Entry } from '../../lib/journal/types';

/** What else goes with a record, for the question before it is deleted. */
export function useDeletionWarning(entry: Entry | undefined): string {
  const { t } = useTranslation();
  const videoOnItsWay = useUploads((queue) => !!entry && !!uploadOf(queue, entry.id));
  const [rides, attachments] = [useRides(entry?.id).length, useAttachments(entry?.id).length];
  if (entry?.kind === 'horse') {
    const keeps = rides > 0 ? [t('records.horseForm.deleteKeeps', { count: rides })] : [];
    return [...keeps, t('records.horseForm.deleteMessage')].join(' ');
  }
  const ride = entry?.kind === 'ride' ? entry : undefined;
  const warnings = [
    (ride?.videoKey ?? videoOnItsWay) && t('records.ride.deleteVideo'),
    entry && attachments > 0 && t('files.goToo', { count: attachments }),
    ride && hasCritiqueReady(ride) && t('records.ride.deleteCritique'),
    t(entry?.kind === 'care' ? 'records.care.deleteMessage' : 'records.ride.deleteMessage'),
  ];
  return warnings.filter(Boolean).join(' ');
}
