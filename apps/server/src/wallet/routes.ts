import { CREDIT_PACKS, walletApi } from '@railside/domain/wallet';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { reportTargetAsked } from '../safety/events.ts';
import { redeemReceipt } from './billing.ts';
import { reportedCharge } from './reported.ts';
import { earningsOf, historyOf, walletOf } from './statements.ts';

export const wallet: Subject = {
  routes: [
    serve(walletApi.wallet, (ctx, { user }) => walletOf(ctx, user.id)),
    serve(walletApi.packs, () => ({ items: [...CREDIT_PACKS], nextCursor: null })),
    serve(walletApi.topUp, async (ctx, { user, body }) => {
      await redeemReceipt(ctx, user.id, body.receipt);
      return walletOf(ctx, user.id);
    }),
    serve(walletApi.history, (ctx, { user, query }) => historyOf(ctx, user, query)),
    serve(walletApi.earnings, (ctx, { user }) => earningsOf(ctx, user.id)),
  ],
  listeners: [on(reportTargetAsked, reportedCharge)],
};
