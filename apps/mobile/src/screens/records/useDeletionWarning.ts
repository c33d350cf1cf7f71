import { uploadOf, useUploads } from '../../services/uploads/hooks';
import { useTranslation } from '../../i18n';
import { hasCritiqueReady } from '../../lib/journal/coaching';
import type { Entry } from '../../lib/journal/types';

/** What else goes with a record, for the question before it is deleted. */
export function useDeletionWarning(entry: Entry | undefined): string {
  const { t } = useTranslation();
  const videoOnItsWay = useUploads((queue) => !!entry && !!uploadOf(queue, entry.id));
  if (entry?.kind === 'horse') return t('records.horseForm.deleteMessage');
  const ride = entry?.kind === 'ride' ? entry : undefined;
  const warnings = [
    (ride?.videoKey ?? videoOnItsWay) && t('records.ride.deleteVideo'),
    ride && hasCritiqueReady(ride) && t('records.ride.deleteCritique'),
    t('records.ride.deleteMessage'),
  ];
  return warnings.filter(Boolean).join(' ');
}
