import { randomBytes } from 'node:crypto';
import { only, type Database } from './database.ts';
import { installation } from './tables.ts';

/** The installation's random value of this name, made by whichever process asks first. */
export async function installationSecret(db: Database, name: string, bytes = 32): Promise<string> {
  const rows = await db
    .insert(installation)
    .values({ name, value: randomBytes(bytes).toString('base64url') })
    .onConflictDoUpdate({ target: installation.name, set: { name } })
    .returning();
  return only(rows).value;
}
