import { SETUP_STEPS, type Gap, type SetupStep } from '@railside/domain/operator';
import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { latestTermsVersion } from '../accounts/terms.ts';
import { hasMail } from '../platform/config.ts';
import type { Context } from '../platform/context.ts';
import { trustedProxies } from '../platform/http/edge.ts';
import { receiptVerifier } from '../wallet/billing.ts';
import { packsOnSale } from '../wallet/orders/prices.ts';

const WITHOUT: Record<SetupStep, string> = {
  operator:
    'There is no operator, so no provider can be approved. Run: railside operator add EMAIL',
  tls: 'Railside speaks plain HTTP. Put a TLS proxy in front, and name it in RAILSIDE_TRUSTED_PROXIES.',
  relay: 'There is no TURN relay, so lessons will fail on many mobile networks. See docs/turn.md.',
  contact: 'There is no contact, so riders and providers cannot reach you. Set RAILSIDE_CONTACT.',
  mail: 'There is no mail server, so a forgotten password needs an operator. See docs/mail.md.',
  prices: 'No pack prices are set in the console, so riders cannot order credits on the web.',
  terms:
    'No terms or privacy text are published in the console, so the app shows only its own few clauses.',
  receipts:
    'No billing adapter is installed, so riders cannot buy credits on a phone. See docs/adapters.md.',
  push: 'No push adapter is installed, so a closed phone app gets no alerts. See docs/adapters.md.',
};

/** For the warnings of `railside serve`, and the console's first page. */
export async function whatIsMissing(ctx: Context): Promise<Gap[]> {
  const { db, config } = ctx;
  const [operator] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'admin'), isNull(users.deletedAt)))
    .limit(1);
  const present: Record<SetupStep, unknown> = {
    operator,
    tls: trustedProxies(config),
    relay: config.TURN_URLS.length > 0,
    contact: config.RAILSIDE_CONTACT,
    mail: hasMail(config),
    prices: (await packsOnSale(ctx)).length > 0,
    terms: await latestTermsVersion(ctx),
    receipts: receiptVerifier(ctx),
    push: ctx.adapters.pushSender,
  };
  return SETUP_STEPS.filter((step) => !present[step]).map((step) => ({
    step,
    text: WITHOUT[step],
  }));
}
