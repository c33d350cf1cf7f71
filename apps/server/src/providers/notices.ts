import type { ProviderDecision } from '@railside/domain/providers';
import { type Notice, worded } from '../notifications/notify.ts';

export function decisionNotice(decision: ProviderDecision, reason: string): Notice {
  return {
    data: { kind: 'provider_status' },
    text: worded(`people.decision.${decision}`, { reason }),
  };
}
