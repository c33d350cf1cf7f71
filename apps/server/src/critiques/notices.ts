import { critiqueDeadline } from '@railside/domain/critiques';
import { providerEarning } from '@railside/domain/wallet';
import { userById } from '../accounts/users.ts';
import { notify, worded } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import type { critiques } from '../texts/en/critiques.ts';
import { isNoticeKey } from '../texts/translate.ts';
import type { CritiqueRow } from './tables.ts';

type CritiqueEvent = keyof typeof critiques;

/** Tells each side for which the catalogue words this event. */
export async function tellOf(ctx: Context, event: CritiqueEvent, row: CritiqueRow): Promise<void> {
  const values = {
    rider: (await userById(ctx, row.riderId)).displayName,
    provider: (await userById(ctx, row.providerId)).displayName,
    credits: row.priceCredits,
    earned: providerEarning(row.priceCredits),
    reason: row.declineReason,
    due: critiqueDeadline(row) ?? null,
  };
  for (const side of ['rider', 'provider'] as const) {
    const key = `critiques.${event}.${side}`;
    if (!isNoticeKey(key)) continue;
    const data = { kind: 'critique' as const, id: row.id };
    await notify(ctx, row[`${side}Id`], { data, text: worded(key, values) });
  }
}
