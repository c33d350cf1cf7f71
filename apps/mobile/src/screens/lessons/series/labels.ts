import type { Side } from '@railside/domain/lessons';
import { isWaiting, type Series, type Week, type WeekState } from '@railside/domain/series';
import type { Tone } from '../../../components';
import { i18n } from '../../../i18n';
import { formatTime, formatWith } from '../../../i18n/format';

export function otherName(of: { riderName: string; providerName: string }, side: Side): string {
  return side === 'rider' ? of.providerName : of.riderName;
}

/** "Every Friday at 9:00 AM", on this device's clock. */
export function rhythm({ everyWeeks, usualAt }: Pick<Series, 'everyWeeks' | 'usualAt'>): string {
  // A heading that wraps must not leave "PM" alone on a line.
  const time = formatTime(usualAt).replaceAll(' ', '\u00a0');
  const words = { day: formatWith(usualAt, { weekday: 'long' }), time };
  return i18n.t(everyWeeks === 1 ? 'series.weekly' : 'series.fortnightly', words);
}

const TONES: Partial<Record<WeekState, Tone>> = { booked: 'good', kept: 'accent' };

/** A week's pill. */
export function weekStanding(week: Pick<Week, 'state'>, side: Side): { label: string; tone: Tone } {
  const { state } = week;
  const tone = isWaiting(week) ? 'waiting' : (TONES[state] ?? 'neutral');
  const label = i18n.t(`series.states.${state}`);
  const key = `series.coachStates.${state}`;
  return { tone, label: side === 'provider' ? i18n.t([key], { defaultValue: label }) : label };
}
