import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { uploadText } from '../../i18n/uploadText';
import type { UploadPhase, UploadView } from '../../lib/uploads/types';
import type { ColorName } from '../../theme';
import { Pill } from '../display/Pill';
import { ProgressBar } from '../feedback/ProgressBar';
import { Text } from '../display/Text';
import { StorageMeter } from './StorageMeter';

const BAR_COLORS: Partial<Record<UploadPhase['name'], ColorName>> = {
  waiting: 'waiting',
  retrying: 'waiting',
  paused: 'secondary',
};

/** A line of words over a bar, or why the upload failed. */
export function UploadStatus({ upload }: { upload: UploadView }): ReactElement {
  const { t } = useTranslation();
  const { name } = upload.phase;
  if (name === 'untrimmed') {
    return (
      <Text variant="detail" color="waiting">
        {uploadText(upload)}
      </Text>
    );
  }
  if (name === 'failed') {
    return (
      <>
        <UploadPill phase={name} />
        <Text variant="detail" role="alert">
          {uploadText(upload)}
        </Text>
        {upload.phase.cause === 'storage_full' && <StorageMeter />}
      </>
    );
  }
  return (
    <>
      <Text variant="detail" color={name === 'preparing' ? 'waiting' : 'secondary'}>
        {uploadText(upload)}
      </Text>
      <ProgressBar
        label={t('media.upload.progress')}
        value={upload.sentBytes / upload.video.sizeBytes}
        color={BAR_COLORS[name]}
      />
    </>
  );
}

/** An upload in a word, for a list of rides. */
export function UploadPill({ phase }: { phase: UploadPhase['name'] }): ReactElement {
  const { t } = useTranslation();
  if (phase === 'failed') return <Pill tone="fault" label={t('media.upload.failed')} />;
  if (phase === 'untrimmed') return <Pill tone="waiting" label={t('clips.trim.needed')} />;
  if (phase === 'paused') return <Pill tone="neutral" label={t('media.upload.paused')} />;
  if (phase === 'queued' || phase === 'waiting') {
    return <Pill tone="waiting" label={t('media.upload.queued')} />;
  }
  return <Pill label={t('media.upload.underWay')} />;
}
