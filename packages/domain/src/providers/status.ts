import { Refusal } from '../core/index.ts';
import type { ProviderProfile, ProviderStatus } from './schemas.ts';

export const PROVIDER_DECISIONS = {
  approve: { from: 'pending', to: 'approved' },
  reject: { from: 'pending', to: 'rejected' },
  suspend: { from: 'approved', to: 'suspended' },
  reinstate: { from: 'suspended', to: 'approved' },
} as const satisfies Record<string, { from: ProviderStatus; to: ProviderStatus }>;
export type ProviderDecision = keyof typeof PROVIDER_DECISIONS;

export function statusAfter(status: ProviderStatus, decision: ProviderDecision): ProviderStatus {
  const { from, to } = PROVIDER_DECISIONS[decision];
  if (status === from) return to;
  throw new Refusal(409, 'wrong_provider_status', `This provider is ${status}, not ${from}.`);
}

export type ProviderStage = 'apply' | 'pending' | 'rejected' | 'suspended' | 'pricing' | 'ready';

/** Where a provider stands. Only `ready` is listed in search and may take work. */
export function providerStage(
  profile: Pick<ProviderProfile, 'status' | 'pricesSet'> | null | undefined,
): ProviderStage {
  if (!profile) return 'apply';
  if (profile.status !== 'approved') return profile.status;
  return profile.pricesSet ? 'ready' : 'pricing';
}
