import { defineEvent } from '../platform/events.ts';
import type { MediaRow } from './tables.ts';

/** Asked of a file for which the viewer has no grant. If any subject replies true, they may see it. */
export const mediaAccessAsked = defineEvent<{ viewerId: string; file: MediaRow }, boolean>(
  'media.access-asked',
);
