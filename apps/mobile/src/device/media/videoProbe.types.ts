import { SECOND } from '@railside/domain/core';
import type { VideoShape } from '@railside/domain/media';
import type { ImageProps } from 'expo-image';

export const PROBE_TIMEOUT = 10 * SECOND;
export const POSTER_WIDTH = 640;
/** Where the device does not say. Only frame steps before the upload ends depend on it. */
export const USUAL_FPS = 30;

export interface ProbedVideo {
  shape: VideoShape;
  poster: ImageProps['source'];
}
