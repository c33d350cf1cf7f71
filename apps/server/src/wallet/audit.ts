import { sql } from 'drizzle-orm';
import type { Database } from '../platform/db/database.ts';

export interface Audit {
  entries: number;
  /** Empty when the books balance. */
  faults: string[];
}

const FAULTS_PER_RULE = 20;

const total = (type: string): string => `coalesce(sum(credits) filter (where type = '${type}'), 0)`;
const credits = (type: string): string => `min(credits) filter (where type = '${type}') as ${type}`;
const owners = (types: string): string =>
  `array_agg(distinct user_id) filter (where type in (${types}))`;

/** Each critique and lesson beside its ledger entries, and what its status says became of the hold. */
const ITEMS = `
  (select ref_id, ${['hold', 'release', 'capture', 'earning', 'refund', 'reversal'].map(credits).join()},
      ${owners(`'hold', 'release', 'capture', 'refund'`)} as payers,
      ${owners(`'earning', 'reversal'`)} as earners
    from ledger_entries where type not in ('topup', 'payout', 'payout_returned') group by ref_id) books
  full join (
    select id::text as ref_id, rider_id, provider_id, price_credits, case
      when status in ('requested', 'accepted', 'in_review') then '{held}'
      when status in ('declined', 'expired') then '{released}'
      when status = 'delivered' then '{captured}'
      when status = 'refunded' then '{refunded}' end::text[] as allowed
    from critique_requests
    union all
    select id::text, rider_id, provider_id, price_credits, case
      when status in ('booked', 'live') then '{held}'
      when status = 'completed' then '{captured,refunded}'
      else '{released,captured,refunded}' end::text[]
    from lessons
  ) items using (ref_id)`;

/**
 * Each rule selects the ids that break it. The rules restate the arithmetic on purpose: an auditor
 * that shared the ledger's code would share its mistakes.
 */
const RULES: Record<string, string> = {
  'A wallet differs from the sum of its entries': `
    select user_id from wallets full join (
      select user_id,
        ${total('topup')} + ${total('release')} + ${total('refund')} - ${total('hold')} as a,
        ${total('hold')} - ${total('release')} - ${total('capture')} as h,
        ${total('earning')} + ${total('payout_returned')} - ${total('reversal')} - ${total('payout')} as p
      from ledger_entries group by user_id
    ) sums using (user_id)
    where (coalesce(available, 0), coalesce(held, 0), coalesce(pending, 0))
      <> (coalesce(a, 0), coalesce(h, 0), coalesce(p, 0))`,

  'A wallet is overdrawn': `select user_id from wallets where available < 0 or held < 0`,

  'An entry is repeated': `select ref_id from ledger_entries group by ref_id, type having count(*) > 1`,

  "An item's entries do not add up": `
    select ref_id from ${ITEMS}
    where hold is distinct from price_credits
      or payers is distinct from array[rider_id] or earners <> array[provider_id]
      or release <> hold or capture <> hold or release + capture is not null
      or earning is distinct from capture * 4 / 5
      or (refund is not null and refund is distinct from capture)
      or reversal is distinct from refund * 4 / 5
      or not case
        when refund is not null then 'refunded'
        when capture is not null then 'captured'
        when release is not null then 'released'
        else 'held' end = any(allowed)`,

  'An order differs from its entry': `
    select coalesce(ref_id, id::text) from orders full join (
      select ref_id, user_id, type, credits as added from ledger_entries where ref_kind = 'order'
    ) books on ref_id = id::text
    where case when status = 'paid'
      then (type, user_id, added) is distinct from ('topup', rider_id, credits)
      else ref_id is not null end`,

  'A payout differs from its entries': `
    select coalesce(ref_id, id::text) from payouts full join (
      select ref_id, ${credits('payout')}, ${credits('payout_returned')},
        array_agg(distinct user_id) as payees
      from ledger_entries where type in ('payout', 'payout_returned') group by ref_id
    ) books on ref_id = id::text
    where payout is distinct from credits or payees is distinct from array[provider_id]
      or payout_returned is distinct from case when status = 'failed' then credits end
      or amount_minor <> credits::bigint * credit_value_minor`,
};

/** Checks the books in one snapshot, so it can run beside a busy server. It changes nothing. */
export function auditBooks(db: Database): Promise<Audit> {
  return db.transaction(
    async (tx) => {
      const faults: string[] = [];
      for (const [rule, query] of Object.entries(RULES)) {
        const { rows } = await tx.execute<{ id: string }>(
          sql.raw(`select id from (${query}) broken (id) limit ${FAULTS_PER_RULE}`),
        );
        faults.push(...rows.map(({ id }) => `${rule}: ${id}`));
      }
      return { entries: await tx.$count(sql`ledger_entries`), faults };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
