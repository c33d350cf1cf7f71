import { createHmac } from 'node:crypto';
import type { Context } from './context.ts';

/** A value that only this installation can compute. `purpose` keeps its uses apart. */
export function keyedHash(ctx: Context, purpose: string, value: string): string {
  return createHmac('sha256', ctx.secret).update(`${purpose}\n${value}`).digest('base64url');
}
