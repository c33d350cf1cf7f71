import { defineEvent } from '../platform/events.ts';

/** Carries the account's id. A listener may refuse the change. */
export const addressChangeAsked = defineEvent<string>('mail.address-change-asked');
