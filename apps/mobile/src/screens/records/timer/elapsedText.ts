import { HOUR, SECOND } from '@railside/domain/core';
import { formatClock } from '../../../i18n/format';

/** "4:05", or "1:04:05" from an hour on. */
export function elapsedText(milliseconds: number): string {
  const [hours, rest] = [
    Math.floor(milliseconds / HOUR),
    formatClock((milliseconds % HOUR) / SECOND),
  ];
  return hours > 0 ? `${hours}:${rest.padStart(5, '0')}` : rest;
}
