import { SECOND } from '@railside/domain/core';
import type { VideoShape } from '@railside/domain/media';
import type { ImageProps } from 'expo-image';

export const PROBE_TIMEOUT = 10 * SECOND;
export const POSTER_WIDTH = 640;
/** For a file whose index can't be read, if the player does not say either. */
export const USUAL_FPS = 30;

export interface ProbedVideo {
  shape: VideoShape;
  poster: ImageProps['source'];
}
