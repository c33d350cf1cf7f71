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

/** What the people in a room are told about the lesson's credits. */
export interface RoomStanding {
  /** How the lesson was settled, once it has been. */
  reason: OutcomeReason | null;
  /** For one who waits alone after the first 10 minutes: is it charged if they wait to the end? */
  chargedIfAlone: boolean | null;
}

export const UNDECIDED: RoomStanding = { reason: null, chargedIfAlone: null };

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
  const outcome = settlement(lesson, { log: waitedOut, outages }, end + REPORTS_WITHIN_MS);
  return { reason, chargedIfAlone: isCharged({ reason: outcome }) };
}

export type CreditNotice =
  | 'providerAbsent'
  | 'riderAbsentCharged'
  | 'riderAbsentReleased'
  | 'missedCharged'
  | 'released'
  | 'aloneCharged'
  | 'aloneReleased';

export const CHARGED_NOTICES: readonly CreditNotice[] = [
  'riderAbsentCharged',
  'missedCharged',
  'aloneCharged',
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
  if (!waiting || standing.chargedIfAlone === null) return null;
  return standing.chargedIfAlone ? 'aloneCharged' : 'aloneReleased';
}
