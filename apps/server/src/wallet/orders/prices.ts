import { Refusal, isWritten } from '@railside/domain/core';
import type { PriceList, Shop } from '@railside/domain/orders';
import { CREDIT_PACKS } from '@railside/domain/wallet';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { priceLists } from './tables.ts';

export async function priceList({ db, config }: Context): Promise<PriceList> {
  const currency = config.RAILSIDE_CURRENCY;
  const [list] = await db.select().from(priceLists).where(eq(priceLists.currency, currency));
  return list ?? { currency, prices: [], instructions: { en: '', es: '' } };
}

export async function setPriceList({ db, config }: Context, list: PriceList): Promise<void> {
  const currency = config.RAILSIDE_CURRENCY;
  if (list.currency !== currency) {
    throw new Refusal(409, 'currency_changed', `Prices are now in ${currency}. Reload the page.`);
  }
  if (list.prices.length > 0 && !isWritten(list.instructions)) {
    throw new Refusal(422, 'no_instructions', 'Say how to pay, in at least one language.');
  }
  await db
    .insert(priceLists)
    .values(list)
    .onConflictDoUpdate({ target: priceLists.currency, set: list });
}

export async function packsOnSale(ctx: Context): Promise<Shop['packs']> {
  const { prices, currency } = await priceList(ctx);
  return CREDIT_PACKS.flatMap((pack) => {
    const price = prices.find(({ packId }) => packId === pack.id);
    return price ? [{ ...pack, amountMinor: price.amountMinor, currency }] : [];
  });
}
