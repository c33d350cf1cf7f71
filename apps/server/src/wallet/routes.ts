import { payoutMethodApi } from '@railside/domain/payouts';
import { CREDIT_PACKS, walletApi } from '@railside/domain/wallet';
import { confirmPassword } from '../accounts/passwords.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { reportTargetAsked } from '../safety/events.ts';
import { redeemReceipt } from './billing.ts';
import { payoutMethodOf, setPayoutMethod } from './payouts/methods.ts';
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
    serve(payoutMethodApi.get, async (ctx, { user }) => ({
      method: await payoutMethodOf(ctx, user.id),
    })),
    serve(payoutMethodApi.set, async (ctx, { user, body, request }) => {
      await confirmPassword(ctx, user.id, [body.password], request.ip);
      await setPayoutMethod(ctx, user.id, body);
    }),
  ],
  listeners: [on(reportTargetAsked, reportedCharge)],
};
