import { useEffect, type ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { useOfferedVideos, useRiderUploads } from '../../services/uploads/hooks';
import { Field } from '../forms/Field';
import { ClipRow } from './ClipRow';
import { VideoChooser } from './VideoChooser';

/** A picked video goes with its form, as it is still in the library. Home offers a recording again. */
export function useDroppingPicks(active: boolean): void {
  const { tray } = useRiderUploads();
  useEffect(() => {
    if (!active) return;
    return () => {
      const picked = tray.state.get().offered.filter(({ recorded }) => !recorded);
      tray.discard(picked).catch(console.warn);
    };
  }, [tray, active]);
}

/** The video of a ride that is being logged. Saving the form calls `attach` with the new ride. */
export function RideVideoField(): ReactElement {
  const { t } = useTranslation();
  const [video] = useOfferedVideos();
  return (
    <Field optional label={t('media.video.label')}>
      {video ? <ClipRow video={video} /> : <VideoChooser />}
    </Field>
  );
}
