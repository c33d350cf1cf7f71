import type { call as english } from '../en/call';

export const call: typeof english = { errors: {} };
