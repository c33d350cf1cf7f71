import { SECOND } from '@railside/domain/core';
import { walletApi } from '@railside/domain/wallet';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccountStorage } from '../context/session';
import { newId } from '../device/system/ids';
import {
  createPurchases,
  type PackOffer,
  type PurchaseOutcome,
  type Purchases,
} from '../lib/account/purchases';
import { billing } from './billing';
import { request } from './client';
import { invalidate } from './queryClient';

const RETRY_MS = 15 * SECOND;

function usePurchases(): Purchases {
  const store = useAccountStorage();
  return useMemo(() => {
    const redeem = (receipt: string): Promise<unknown> =>
      request(walletApi.topUp, { body: { receipt } });
    return createPurchases({ billing, store, redeem, newId });
  }, [store]);
}

export function usePacks(): UseQueryResult<PackOffer[]> {
  return useQuery({ queryKey: ['wallet', walletApi.packs.path], queryFn: billing.listPacks });
}

export function useBuyPack(): UseMutationResult<PurchaseOutcome, Error, string> {
  const purchases = usePurchases();
  return useMutation({
    async mutationFn(packId: string) {
      // No money is taken unless the server can be reached to credit it.
      await request(walletApi.wallet);
      return purchases.buy(packId);
    },
    onSuccess: () => void invalidate('wallet'),
  });
}

/** How many purchases are paid for but not yet credited. While it is in use, it keeps trying. */
export function useWaitingReceipts(): number {
  const { data } = useQuery({
    queryKey: ['wallet', 'receipts'],
    queryFn: usePurchases().handInKept,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data ? RETRY_MS : false),
  });
  return data ?? 0;
}
