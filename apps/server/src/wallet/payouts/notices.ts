import type { PayoutStatus } from '@railside/domain/payouts';
import { type Notice, worded } from '../../notifications/notify.ts';

export function payoutNotice(status: PayoutStatus, credits: number): Notice {
  return { data: { kind: 'earnings' }, text: worded(`money.payout.${status}`, { credits }) };
}
