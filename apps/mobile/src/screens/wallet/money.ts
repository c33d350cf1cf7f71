import { majorUnits, type Money } from '@railside/domain/payouts';
import type { Earnings } from '@railside/domain/wallet';
import { formatNumber } from '../../i18n/format';

export function formatMoney({ amountMinor, currency }: Money): string {
  return formatNumber(Number(majorUnits(amountMinor, currency)), { style: 'currency', currency });
}

/** What a payout pays for these credits: "$32.00". */
export function inMoney(credits: number, { creditValueMinor, currency }: Earnings): string {
  return formatMoney({ amountMinor: credits * creditValueMinor, currency });
}
