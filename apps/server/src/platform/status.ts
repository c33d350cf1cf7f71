import { statusApi } from '@railside/domain/status';
import { serve } from './endpoint.ts';
import type { Subject } from './subject.ts';

export const status: Subject = {
  routes: [
    serve(statusApi.health, () => ({ status: 'ok' as const })),
    serve(statusApi.info, ({ config }) => ({
      demo: config.demo,
      billing: config.demo,
      contact: config.RAILSIDE_CONTACT ?? null,
    })),
  ],
};
