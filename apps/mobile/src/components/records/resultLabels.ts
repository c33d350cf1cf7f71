import type { Discipline } from '@railside/domain/core';
import {
  divisionOf,
  gapToWinner,
  isScored,
  RESULT_SCALES,
  resultTotal,
  type RideResult,
} from '@railside/domain/records';
import { i18n } from '../../i18n';
import { formatNumber, joinDetails } from '../../i18n/format';
import { disciplineName } from './labels';

const { t } = i18n;

export function secondsText(seconds: number, decimals: number): string {
  const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  return t('records.result.seconds', { value: formatNumber(seconds, digits) });
}

/** "+0.38 s" or "−0.12 s" */
export function differenceText(seconds: number, decimals: number): string {
  return (seconds < 0 ? '−' : '+') + secondsText(Math.abs(seconds), decimals);
}

const placingText = (placing: number): string => t('results.placed', { placing });

/** The headline: the score or time, else "No time", else the placing. Empty until one is known. */
export function resultText(result: RideResult): string {
  if (result.noTime) return t('results.noTime');
  if (!isScored(result)) return result.placing ? placingText(result.placing) : '';
  const { unit, decimals } = RESULT_SCALES[result.discipline];
  const value = formatNumber(resultTotal(result), { maximumFractionDigits: decimals });
  return t(`records.result.${unit}`, { value });
}

/** "2D · 0.382 s behind the winner" */
export function standingText(result: RideResult): string {
  const [division, gap] = [divisionOf(result), gapToWinner(result)];
  return joinDetails(
    !!division && `${division}D`,
    gap !== null &&
      (gap === 0 ? t('results.fastest') : t('results.behind', { gap: secondsText(gap, 3) })),
  );
}

/** All that a result says besides its headline. */
export function resultDetails(result: RideResult): string {
  const { test, venue, placing, penaltySec: seconds } = result;
  return joinDetails(
    test,
    venue,
    !!placing && (isScored(result) || result.noTime) && placingText(placing),
    standingText(result),
    !!seconds && t('records.result.penalty', { seconds }),
  );
}

export function resultInFull(result: RideResult): string {
  return joinDetails(resultText(result), disciplineName(result.discipline), resultDetails(result));
}

export function resultHeading(discipline: Discipline): string {
  return t(`records.result.heading.${RESULT_SCALES[discipline].unit}`, {
    discipline: disciplineName(discipline),
  });
}
