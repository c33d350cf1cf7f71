import { defineEvent } from '../platform/events.ts';

/** A top-up, a release or a refund gave a rider more to spend. Carries their id. */
export const creditsFreed = defineEvent<string>('wallet.credits-freed');
