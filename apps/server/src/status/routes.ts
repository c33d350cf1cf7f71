import { statusApi } from '@railside/domain/status';
import { receiptVerifier } from '../wallet/billing.ts';
import { sql } from 'drizzle-orm';
import { latestTermsVersion } from '../accounts/terms.ts';
import { hasMail } from '../platform/config.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';

export const status: Subject = {
  routes: [
    serve(statusApi.health, () => ({ status: 'ok' as const })),
    serve(statusApi.ready, async ({ db }) => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    }),
    serve(statusApi.info, async (ctx) => ({
      demo: ctx.config.demo,
      billing: receiptVerifier(ctx) !== null,
      mail: hasMail(ctx.config),
      contact: ctx.config.RAILSIDE_CONTACT ?? null,
      termsVersion: await latestTermsVersion(ctx),
    })),
  ],
};
