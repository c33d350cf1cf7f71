import { walletApi } from '@railside/domain/wallet';
import { newId } from '../device/system/ids';
import type { Billing } from '../lib/account/purchases';
import { request } from './client';

/** The local billing: it charges nothing, and only a demo server accepts its receipts. */
export const billing: Billing = {
  listPacks: async () =>
    (await request(walletApi.packs)).items.map((pack) => ({ ...pack, price: null })),
  buy: async (packId) => `${packId}:${newId()}`,
};
