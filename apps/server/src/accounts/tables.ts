import type { Role } from '@railside/domain/accounts';
import type { Language, Translations } from '@railside/domain/core';
import type { Acceptance } from '@railside/domain/terms';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId, type IdColumn } from '../platform/db/columns.ts';

/** A deleted account keeps its row, without personal details, for the ledger to refer to. */
export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    displayName: text().notNull(),
    /** Written by `named`. Null only until `foldOldNames` has run. */
    searchName: text(),
    role: text().$type<Role>(),
    language: text().$type<Language>().notNull().default('en'),
    timezone: text().notNull().default('UTC'),
    createdAt: instant().notNull(),
    termsAcceptedAt: instant(),
    /** Each version of the operator's own terms that was accepted. */
    acceptedTerms: jsonb().$type<Acceptance[]>().notNull().default([]),
    adultConfirmedAt: instant(),
    /** The rider under 18 for whom a parent holds this account. */
    youngRider: text(),
    deletedAt: instant(),
  },
  (t) => [
    // For the operator's search by the start of an email or a name.
    index('users_by_email_start').on(t.email.op('text_pattern_ops')),
    index('users_by_name_start').on(sql`lower(${t.displayName}) text_pattern_ops`),
    // The migration's `name_pieces` gives each run of up to three letters in a name.
    index('providers_by_name')
      .using('gin', sql`name_pieces(${t.searchName})`)
      .where(sql`role = 'provider'`),
    index('users_with_unfolded_names')
      .on(t.id)
      .where(sql`search_name is null`),
  ],
);

export const userId = (): IdColumn =>
  uuid()
    .notNull()
    .references(() => users.id);

/** Rows are only added, so what someone accepted can always be read. */
export const termsVersions = pgTable('terms_versions', {
  version: integer().primaryKey(),
  terms: jsonb().$type<Translations>().notNull(),
  privacy: jsonb().$type<Translations>().notNull(),
  publishedAt: instant().notNull(),
});

/** One signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: userId(),
    tokenHash: text().notNull().unique(),
    previousTokenHash: text().unique(),
    sharedComputer: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.userId), index().on(t.expiresAt)],
);

/** Keyed hashes of the network addresses that an account has signed in from. */
export const knownAddresses = pgTable(
  'known_addresses',
  { userId: userId(), addressHash: text().notNull() },
  (t) => [primaryKey({ columns: [t.userId, t.addressHash] })],
);

/** An account may have several, so that a stranger who asks for one voids no other. */
export const resetCodes = pgTable(
  'reset_codes',
  { userId: userId(), codeHash: text().primaryKey(), expiresAt: instant().notNull() },
  (t) => [index().on(t.userId)],
);
