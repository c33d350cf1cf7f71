import { defineEvent } from '../platform/events.ts';
import type { LessonRow } from './tables.ts';

export interface LessonChange {
  /** As it is after the change. */
  lesson: LessonRow;
  /** `settled` covers every outcome, a cancellation too: the lesson's `reason` says which. */
  what: 'booked' | 'moved' | 'settled' | 'wrapped_up' | 'waived';
  /** The start that it had. Only for a move. */
  from?: Date;
}

export const lessonChanged = defineEvent<LessonChange>('lessons.changed');

/** What a lesson's row says of its attendance has changed, such as who has ended it. */
export const attendanceChanged = defineEvent<LessonRow>('lessons.attendance-changed');

/** Carries the provider's id. Their row stays locked until the change commits. */
export const availabilityChanged = defineEvent<string>('lessons.availability-changed');
