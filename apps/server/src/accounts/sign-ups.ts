import { MAX_SIGN_UPS_AN_HOUR } from '@railside/domain/accounts';
import { HOUR, Refusal } from '@railside/domain/core';
import { networkOf } from '../platform/http/addresses.ts';
import type { Context } from '../platform/context.ts';
import { keyedHash } from '../platform/signing.ts';
import { throttle, type Allowance } from '../platform/http/throttle.ts';

const SIGN_UPS: Allowance = {
  tries: MAX_SIGN_UPS_AN_HOUR,
  windowMs: HOUR,
  refusal(minutes) {
    const limit = MAX_SIGN_UPS_AN_HOUR;
    const message = `The limit is ${limit} sign-ups an hour from one address. Try again in ${minutes} min.`;
    return new Refusal(429, 'too_many_sign_ups', message, { limit, minutes });
  },
};

/** One for a taken email counts too: it costs as much, and tells who has an account. */
export function countSignUp(ctx: Context, address: string): Promise<void> {
  return throttle(ctx, `sign-up:${keyedHash(ctx, 'address', networkOf(address))}`, SIGN_UPS);
}
