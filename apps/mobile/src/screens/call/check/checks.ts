import type { Seat } from '@railside/domain/lessons';
import { ArenaCheck } from './ArenaCheck';
import { CoachCheck } from './CoachCheck';

const ARENA = { Check: ArenaCheck, title: 'call.check.title' } as const;
const COACH = { Check: CoachCheck, title: 'call.coachCheck.title' } as const;

/** The check that stands before a seat, and the key of its title. */
export function checkFor(seat: Seat): typeof ARENA | typeof COACH {
  return seat === 'coach' ? COACH : ARENA;
}
