import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { MediaImage } from '../media/MediaImage';

export function Poster({ mediaKey }: { mediaKey: string | null | undefined }): ReactElement {
  return (
    <MediaImage mediaKey={mediaKey} fallback={<Icon name="film-outline" color="secondary" />} />
  );
}
