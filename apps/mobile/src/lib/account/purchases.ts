import { hasCode } from '@railside/client/api';
import type { Pack } from '@railside/domain/wallet';
import type { KeyValueStore } from '../keyValueStore';

export interface PackOffer extends Pack {
  /** As the store words it: "$24.99". Null where nothing is charged. */
  price: string | null;
}

/** An app store's billing. */
export interface Billing {
  listPacks: () => Promise<PackOffer[]>;
  /** The receipt, or null if the user backed out. */
  buy: (packId: string) => Promise<string | null>;
}

export type PurchaseOutcome = 'credited' | 'waiting' | 'cancelled';

export interface Purchases {
  buy: (packId: string) => Promise<PurchaseOutcome>;
  /** Hands in every receipt still kept, and says how many remain. */
  handInKept: () => Promise<number>;
}

interface Dependencies {
  billing: Billing;
  store: KeyValueStore;
  /** Credits a receipt. The server does so once, however often it is sent. */
  redeem: (receipt: string) => Promise<unknown>;
  newId: () => string;
}

const PREFIX = 'receipt/';

const isWorthless = (error: unknown): boolean =>
  hasCode(error, 'bad_receipt') || hasCode(error, 'receipt_used');

/** A receipt is money already paid, so it is written down before it is sent and kept until credited. */
export function createPurchases({ billing, store, redeem, newId }: Dependencies): Purchases {
  async function handIn(key: string, receipt: string): Promise<PurchaseOutcome> {
    try {
      await redeem(receipt);
    } catch (error) {
      if (!isWorthless(error)) return 'waiting';
      await store.remove(key);
      throw error;
    }
    await store.remove(key);
    return 'credited';
  }

  return {
    async buy(packId) {
      const receipt = await billing.buy(packId);
      if (receipt === null) return 'cancelled';
      const key = PREFIX + newId();
      await store.set(key, receipt);
      return handIn(key, receipt);
    },
    async handInKept() {
      const kept = await store.entries(PREFIX);
      await Promise.allSettled(kept.map(([key, receipt]) => handIn(key, receipt)));
      return (await store.entries(PREFIX)).length;
    },
  };
}
