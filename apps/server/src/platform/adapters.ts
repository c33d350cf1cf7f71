import { pathToFileURL } from 'node:url';
import { SECOND } from '@railside/domain/core';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import type { Config } from './config.ts';
import type { PushSender } from './push-sender.ts';
import { StartupError } from './startup-error.ts';

/** How long the operator's code may take to load, or to answer one call. */
export const ADAPTER_LIMIT = 30 * SECOND;

export interface Purchase {
  /** The store's own id for the purchase: the same for every receipt that proves it. */
  id: string;
  packId: string;
}

/** Asks an app store what a receipt proves. Null if it proves nothing; throws if it cannot tell. */
export type ReceiptVerifier = (receipt: string, userId: string) => Promise<Purchase | null>;

/** What the operator's own module exports. docs/adapters.md is its contract. */
export interface Adapters {
  pushSender?: PushSender;
  verifyReceipt?: ReceiptVerifier;
}

const isFunction = (value: unknown): boolean => typeof value === 'function';
const canSend = (value: unknown): boolean =>
  isFunction((value as Partial<PushSender> | null)?.send);

/** Strict, so that a misspelt export is not taken for one that was left out. */
const exportsSchema = z
  .strictObject({
    pushSender: z.custom<PushSender>(canSend, 'Expected an object with a send method').optional(),
    verifyReceipt: z.custom<ReceiptVerifier>(isFunction, 'Expected a function').optional(),
  })
  .refine((found) => found.pushSender ?? found.verifyReceipt, 'It exports neither');

/** The demo contacts no one, so it loads none. */
export async function loadAdapters({ RAILSIDE_ADAPTERS: file, demo }: Config): Promise<Adapters> {
  if (!file || demo) return {};
  const loading = import(pathToFileURL(file).href) as Promise<object>;
  const exported = await pTimeout(loading, { milliseconds: ADAPTER_LIMIT }).catch(
    (error: unknown) => {
      throw new StartupError(`RAILSIDE_ADAPTERS: ${file} could not be loaded.\n${String(error)}`);
    },
  );
  const { data, error } = exportsSchema.safeParse({ ...exported });
  if (data) return data;
  throw new StartupError(
    `RAILSIDE_ADAPTERS: ${file} must be an ES module that exports pushSender, verifyReceipt or both, and nothing else.\n${z.prettifyError(error)}`,
  );
}
