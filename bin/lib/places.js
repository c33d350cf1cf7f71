import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const IS_ROOT_USER = process.getuid?.() === 0;

/** Under root, PostgreSQL runs as `nobody`, who cannot reach root's home. */
const usualCache = IS_ROOT_USER
  ? '/var/cache'
  : process.env.XDG_CACHE_HOME || join(homedir(), '.cache');

/** Toolchains, builds and Metro's cache, shared by all of one user's checkouts. Safe to delete. */
export const CACHE = resolve(process.env.RAILSIDE_CACHE || join(usualCache, 'railside'));
