import { majorUnits } from '@railside/domain/payouts';
import type { Earnings } from '@railside/domain/wallet';
import { formatNumber } from '../../i18n/format';

/** What a payout pays for these credits: "$32.00". */
export function inMoney(credits: number, { creditValueMinor, currency }: Earnings): string {
  const amount = Number(majorUnits(credits * creditValueMinor, currency));
  return formatNumber(amount, { style: 'currency', currency });
}
