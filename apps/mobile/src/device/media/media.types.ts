import type { MediaDevice } from '@railside/client/player';
import type { ReactElement } from 'react';

export interface VideoDevice extends MediaDevice {
  /** Fills its parent. Only one may be mounted at a time. */
  Picture(): ReactElement;
}

export interface VideoOptions {
  muted: boolean;
  fps: number;
}
