import {
  isCalledOff,
  isCharged,
  isPresent,
  isUnpaid,
  lessonTimes,
  noShowOf,
  PRESENCE_LAPSE_MS,
  REPORTS_WITHIN_MS,
  settlement,
  type Evidence,
  type OutcomeReason,
  type Scheduled,
} from '../lessons/index.ts';

/**
 * What becomes of the credits if nobody else comes: they are charged whether or not the one who is
 * in the room stays, only if they wait to the end, or not at all.
 */
export type Forecast = 'chargedAnyway' | 'chargedForWaiting' | 'notCharged';

/** What the people in a room are told about the lesson's credits. */
export interface RoomStanding {
  /** How the lesson was settled, once it has been. */
  reason: OutcomeReason | null;
  /** For one who is alone in the room after the first 10 minutes. */
  forecast: Forecast | null;
}

export const UNDECIDED: RoomStanding = { reason: null, forecast: null };

export function roomStanding(
  lesson: Scheduled & Pick<RoomStanding, 'reason'>,
  { log, outages }: Evidence,
  now: number,
): RoomStanding {
  const { reason } = lesson;
  const { noShow, end } = lessonTimes(lesson);
  const alone = isPresent(log, 'rider', now) !== isPresent(log, 'provider', now);
  if (reason !== null || !alone || now < noShow || now >= end) return { ...UNDECIDED, reason };

  const waitedOut = log.map((entry) =>
    entry.open && now <= entry.to + PRESENCE_LAPSE_MS ? { ...entry, to: end } : entry,
  );
  // A rider who has ended the lesson can take that back, so an end is nothing to rely on.
  const certain = log.filter(({ kind }) => kind !== 'end');
  const chargedOn = (lines: Evidence['log']): boolean =>
    isCharged({ reason: settlement(lesson, { log: lines, outages }, end + REPORTS_WITHIN_MS) });
  if (chargedOn(certain)) return { reason, forecast: 'chargedAnyway' };
  return { reason, forecast: chargedOn(waitedOut) ? 'chargedForWaiting' : 'notCharged' };
}

export type CreditNotice =
  | 'providerAbsent'
  | 'riderAbsentCharged'
  | 'riderAbsentReleased'
  | 'missedCharged'
  | 'released'
  | Forecast;

export const CHARGED_NOTICES: readonly CreditNotice[] = [
  'riderAbsentCharged',
  'missedCharged',
  'chargedAnyway',
  'chargedForWaiting',
];

/** What there is to say of the credits, or null for a lesson that is going as booked. */
export function creditNotice(standing: RoomStanding, waiting: boolean): CreditNotice | null {
  if (isCalledOff(standing)) return null;
  const noShow = noShowOf(standing);
  if (noShow?.absent === 'provider') return 'providerAbsent';
  if (noShow?.absent === 'rider') {
    return noShow.charged ? 'riderAbsentCharged' : 'riderAbsentReleased';
  }
  if (noShow?.charged) return 'missedCharged';
  if (isUnpaid(standing)) return 'released';
  return waiting ? standing.forecast : null;
}
