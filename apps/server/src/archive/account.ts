import { majorUnits } from '@railside/domain/payouts';
import { LEDGER_EFFECTS } from '@railside/domain/wallet';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { availabilities } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { providerProfiles } from '../providers/tables.ts';
import { blocks, reports } from '../safety/tables.ts';
import { orders } from '../wallet/orders/tables.ts';
import { payoutMethods, payouts } from '../wallet/payouts/tables.ts';
import { ledgerEntries } from '../wallet/tables.ts';
import { rowsOf } from './rows.ts';
import { sheet, type Entries, type Holder } from './sheets.ts';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export async function* profileFiles(ctx: Context, holder: Holder): Entries {
  const { db } = ctx;
  const [profile] = await db
    .select()
    .from(providerProfiles)
    .where(eq(providerProfiles.userId, holder.id));
  // Not its details: an archive gets left in download folders.
  const [paidBy] = await db
    .select({ kind: payoutMethods.kind })
    .from(payoutMethods)
    .where(eq(payoutMethods.userId, holder.id));
  yield* sheet(holder, 'Profile', [holder], (user) => ({
    Name: user.displayName,
    Email: user.email,
    Role: profile?.kind ?? user.role,
    ...(user.youngRider && { Rider: user.youngRider }),
    Language: user.language,
    'Time zone': user.timezone,
    Joined: user.createdAt,
    ...(profile && {
      Status: profile.status,
      Disciplines: profile.disciplines.join('; '),
      Background: profile.background,
      Credentials: profile.credentials,
      'Critique price': profile.critiquePrice,
      'Price for 30 minutes': profile.livePricePer30,
      'Paid by': paidBy?.kind,
    }),
  }));
  const [hours] = await db
    .select()
    .from(availabilities)
    .where(eq(availabilities.providerId, holder.id));
  yield* sheet(holder, 'Weekly hours', hours?.slots ?? [], (slot) => ({
    Day: WEEKDAYS[slot.weekday],
    From: slot.startTime,
    To: slot.endTime,
    'Time zone': hours?.timezone,
  }));
  yield* sheet(holder, 'Terms accepted', holder.acceptedTerms, ({ version, acceptedAt }) => ({
    Version: version,
    Accepted: new Date(acceptedAt),
  }));
  const made = rowsOf(ctx, reports, {
    where: eq(reports.reporterId, holder.id),
    by: [reports.createdAt],
  });
  yield* sheet(holder, 'Reports', made, (report) => ({
    Made: report.createdAt,
    About: report.kind,
    Reason: report.reason,
  }));
  const blocked = await db
    .select({ Blocked: blocks.createdAt, Name: users.displayName })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, holder.id));
  yield* sheet(holder, 'Blocked people', blocked, (line) => line);
}

export async function* moneyFiles(ctx: Context, holder: Holder): Entries {
  const ledger = rowsOf(ctx, ledgerEntries, { where: eq(ledgerEntries.userId, holder.id), by: [] });
  const balances = { available: 0, held: 0, pending: 0 };
  yield* sheet(holder, 'Credits', ledger, ({ createdAt, type, refKind, credits }) => {
    const after = (name: keyof typeof balances): number =>
      (balances[name] += LEDGER_EFFECTS[type][name] * credits);
    return {
      When: createdAt,
      Entry: type,
      For: refKind,
      Credits: credits,
      ...(holder.role === 'provider'
        ? { Owed: after('pending') }
        : { Available: after('available'), Held: after('held') }),
    };
  });
  const payments = {
    Orders: rowsOf(ctx, orders, { where: eq(orders.riderId, holder.id), by: [orders.createdAt] }),
    Payouts: rowsOf(ctx, payouts, {
      where: eq(payouts.providerId, holder.id),
      by: [payouts.createdAt],
    }),
  };
  for (const [name, rows] of Object.entries(payments)) {
    yield* sheet<(typeof orders | typeof payouts)['$inferSelect']>(
      holder,
      name,
      rows,
      (payment) => ({
        When: payment.createdAt,
        Credits: payment.credits,
        Amount: majorUnits(payment.amountMinor, payment.currency),
        Currency: payment.currency,
        Status: payment.status,
        ...('reference' in payment && { Reference: payment.reference }),
      }),
    );
  }
}
