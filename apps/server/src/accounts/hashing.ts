import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** Each hash takes 19 MB, and one of the threads that also read and write files. */
const whenFree = pLimit(4);

/** Keyboards send "ñ" as one character or as two. The composed form is the one that is stored. */
export function hashPassword(password: string): Promise<string> {
  return whenFree(() => hash(password.normalize('NFC')));
}

/**
 * Hashes made by release 0.1.0 are of the password as it was typed, so its other spellings are tried
 * too. With no hash to check against, this takes as long as a wrong password does.
 */
export async function isPassword(stored: string | undefined, typed: string): Promise<boolean> {
  for (const spelling of new Set([typed.normalize('NFC'), typed, typed.normalize('NFD')])) {
    if (stored === undefined) await whenFree(() => hash(spelling));
    else if (await whenFree(() => verify(stored, spelling))) return true;
  }
  return false;
}
