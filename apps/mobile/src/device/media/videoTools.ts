import * as tools from '../../lib/videoFiles';

export type VideoTools = typeof tools;

export const loadVideoTools = (): Promise<VideoTools> => Promise.resolve(tools);
