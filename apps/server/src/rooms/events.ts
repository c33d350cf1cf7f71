import type { Side } from '@railside/domain/lessons';
import type { JoinRequest } from '@railside/domain/rooms';
import type { LessonRow } from '../lessons/tables.ts';
import { defineEvent } from '../platform/events.ts';

export interface SeatTaken {
  lesson: LessonRow;
  side: Side;
  /** What the device says that it can do about a replay. */
  replay: JoinRequest['replay'];
}

/** A device has sat down, and the others have not yet been told. A reconnect does not count. */
export const seatTaken = defineEvent<SeatTaken>('rooms.seat-taken');
