import type { SQL } from 'drizzle-orm';
import { defineEvent } from '../platform/events.ts';
import type { Caller } from '../platform/subject.ts';

export type Account = Pick<Caller, 'id' | 'role'>;

/** Comes once, while the account still has its name. A listener may refuse the deletion. */
export const deletionStarted = defineEvent<Account>('accounts.deletion-started');

/** Each subject erases what it holds of the account. It comes again later, so it must be repeatable. */
export const erasureDue = defineEvent<Account>('accounts.erasure-due');

/** Each subject replies with a query for the account's items there, and the other person in each. */
export const dealingsAsked = defineEvent<Account, SQL>('accounts.dealings-asked');

/** Someone has made an account of their own. Carries its id. */
export const signedUp = defineEvent<string>('accounts.signed-up');

/** Carries the account's id. Whatever was begun with the old password should end. */
export const passwordChanged = defineEvent<string>('accounts.password-changed');

/** A parent has named a rider under 18, or another in their place. */
export const youngRiderNamed = defineEvent<Account>('accounts.young-rider-named');
