import type { VideoTools } from './videoTools';

/** A script of its own, which only riders fetch. */
export const loadVideoTools = (): Promise<VideoTools> => import('../../lib/videoFiles');
