import type { wallet as english } from '../en/wallet';

export const wallet: typeof english = { errors: {} };
