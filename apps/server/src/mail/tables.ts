import type { MailTopic } from '@railside/domain/mail';
import { pgTable, text } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.ts';
import { instant } from '../platform/db/columns.ts';

/** An account with no row has an unconfirmed address, and has turned nothing off. */
export const mailSettings = pgTable('mail_settings', {
  userId: userId().primaryKey(),
  confirmedAt: instant(),
  topicsOff: text().array().$type<MailTopic[]>().notNull().default([]),
});

/** The address that an account was last asked to confirm. It stays afterwards, for a repeat. */
export const confirmations = pgTable('mail_confirmations', {
  userId: userId().primaryKey(),
  email: text().notNull(),
  /** The link's secret. The code is derived from it. */
  token: text().notNull().unique(),
  expiresAt: instant().notNull(),
});
