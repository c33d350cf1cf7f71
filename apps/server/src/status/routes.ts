import { statusApi } from '@railside/domain/status';
import { receiptVerifier } from '../wallet/billing.ts';
import { sql } from 'drizzle-orm';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';

export const status: Subject = {
  routes: [
    serve(statusApi.health, () => ({ status: 'ok' as const })),
    serve(statusApi.ready, async ({ db }) => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    }),
    serve(statusApi.info, ({ config }) => ({
      demo: config.demo,
      billing: receiptVerifier(config) !== null,
      contact: config.RAILSIDE_CONTACT ?? null,
    })),
  ],
};
