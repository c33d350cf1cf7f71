import { defineEvent } from '../platform/events.ts';

/** Carries the provider's id. */
export const providerSuspended = defineEvent<string>('providers.suspended');

/** Carries the provider's id. */
export const pricesChanged = defineEvent<string>('providers.prices-changed');
