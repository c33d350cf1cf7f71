import { defineEvent } from '../platform/events.ts';
import type { MediaRow, UploadRow } from './tables.ts';

/** Asked of a file for which the viewer has no grant. If any subject replies true, they may see it. */
export const mediaAccessAsked = defineEvent<{ viewerId: string; file: MediaRow }, boolean>(
  'media.access-asked',
);

/** A video has a new playback copy. It comes for the quick copy, and again for the lean one. */
export const videoPlayable = defineEvent<UploadRow>('media.video-playable');
