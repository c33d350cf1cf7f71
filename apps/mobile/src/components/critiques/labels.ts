import { DAY, HOUR, MINUTE } from '@railside/domain/core';
import type { Critique, CritiqueStatus, ExpiryCause } from '@railside/domain/critiques';
import { i18n } from '../../i18n';
import { formatDate, joinDetails } from '../../i18n/format';
import type { Tone } from '../display/Pill';

const { t } = i18n;

const TONES: Record<CritiqueStatus, Tone> = {
  requested: 'waiting',
  accepted: 'accent',
  in_review: 'accent',
  delivered: 'good',
  declined: 'fault',
  expired: 'neutral',
  refunded: 'neutral',
};

/** `expired` also covers work that ended with time to spare, and is not shown as such. */
const EXPIRY_LABELS = {
  unanswered: 'expired',
  undelivered: 'expired',
  withdrawn: 'withdrawn',
  handed_back: 'handedBack',
  blocked: 'cancelled',
  suspended: 'cancelled',
  provider_left: 'cancelled',
  rider_left: 'cancelled',
  duplicate: 'cancelled',
} as const satisfies Record<ExpiryCause, string>;

export function statusPill({ status, expiryCause }: Pick<Critique, 'status' | 'expiryCause'>): {
  label: string;
  tone: Tone;
} {
  const label = expiryCause ? EXPIRY_LABELS[expiryCause] : status;
  return { label: t(`critiques.status.${label}`), tone: TONES[status] };
}

/** "Juniper · Tue, Jan 5" */
export function critiqueTitle({
  horseName,
  rideDate,
}: Pick<Critique, 'horseName' | 'rideDate'>): string {
  return joinDetails(horseName ?? t('critiques.ride'), formatDate(rideDate));
}

/** Rounded down, so that nobody counts on time that they don't have. */
export function timeLeftPill(expiresAt: string, now: number): { label: string; tone: Tone } {
  const left = Math.max(0, Date.parse(expiresAt) - now);
  const [unit, length] =
    left >= 3 * DAY
      ? (['days', DAY] as const)
      : left >= HOUR
        ? (['hours', HOUR] as const)
        : (['minutes', MINUTE] as const);
  return {
    label: t(`critiques.left.${unit}`, { count: Math.floor(left / length) }),
    tone: left < DAY ? 'fault' : 'neutral',
  };
}
