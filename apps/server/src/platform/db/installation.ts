import { randomBytes } from 'node:crypto';
import { only, type Database } from './database.ts';
import { installation } from '../tables.ts';

/** The installation's value of this name: `first`, unless some process has set it before. */
export async function installationValue(
  db: Database,
  name: string,
  first: string,
): Promise<string> {
  const rows = await db
    .insert(installation)
    .values({ name, value: first })
    .onConflictDoUpdate({ target: installation.name, set: { name } })
    .returning();
  return only(rows).value;
}

/** The installation's random value of this name, made by whichever process asks first. */
export function installationSecret(db: Database, name: string, bytes = 32): Promise<string> {
  return installationValue(db, name, randomBytes(bytes).toString('base64url'));
}
