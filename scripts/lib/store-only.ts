import { glob, readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** A route of orders, and a key of their texts. */
const SIGNS_OF_ORDERS = ['/wallet/orders', 'pack_price_changed'];

/** The app stores refuse an app that holds a way to pay besides their own. */
export async function assertStoreOnly(cwd: string): Promise<void> {
  for await (const path of glob('**/*.{js,hbc}', { cwd })) {
    const bundle = await readFile(join(cwd, path));
    if (SIGNS_OF_ORDERS.some((sign) => bundle.includes(sign))) {
      throw new Error(`${path} holds orders. Import them only from a .web file.`);
    }
  }
}
