import type { ReactElement } from 'react';
import type { MediaDevice } from '../lib/player/ports';

export interface VideoDevice extends MediaDevice {
  /** Fills its parent. Only one may be mounted at a time. */
  Picture(): ReactElement;
}

export interface VideoOptions {
  muted: boolean;
  fps: number;
}
