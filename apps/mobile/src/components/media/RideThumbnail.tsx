import type { ReactElement } from 'react';
import { useLocalVideo } from '../../api/media';
import type { LocalVideo } from '../../lib/uploads/types';
import { Icon } from '../display/Icon';
import { Cover, MediaImage } from './MediaImage';

interface Props {
  thumbnailKey?: string | null;
  /** The video itself, while it is still on this device. */
  video?: LocalVideo;
}

/** Fills its parent with a frame of a ride. */
export function RideThumbnail({ thumbnailKey, video }: Props): ReactElement {
  const poster = useLocalVideo(video).data?.poster;
  const icon = <Icon name="videocam-outline" color="secondary" />;
  return (
    <MediaImage mediaKey={thumbnailKey} fallback={poster ? <Cover source={poster} /> : icon} />
  );
}
