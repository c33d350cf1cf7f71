import { payoutMethodApi, type PayoutMethod } from '@railside/domain/payouts';
import {
  walletApi,
  type Charge,
  type Earnings,
  type LedgerLine,
  type Wallet,
} from '@railside/domain/wallet';
import type { UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, useRouteQuery, type PagedQuery } from './hooks';

export function useWallet(): UseQueryResult<Wallet> {
  return useRouteQuery('wallet', walletApi.wallet);
}

export function useEarnings(): UseQueryResult<Earnings> {
  return useRouteQuery('wallet', walletApi.earnings);
}

export function useLedger(): PagedQuery<LedgerLine> {
  return usePagedQuery('wallet', walletApi.history, { query: {} });
}

/** What the rider paid for a critique or lesson, and its refund. */
export function useCharge(itemId: string): UseQueryResult<{ charge: Charge | null }> {
  return useRouteQuery('wallet', walletApi.charge, { params: { id: itemId } });
}

export function usePayoutMethod(): UseQueryResult<{ method: PayoutMethod | null }> {
  return useRouteQuery('wallet', payoutMethodApi.get);
}
