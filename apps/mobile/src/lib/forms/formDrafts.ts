import { z } from 'zod';
import type { KeyValueStore } from '../keyValueStore';

export type Fields = Record<string, unknown>;

const draftSchema = z.object({
  fields: z.record(z.string(), z.unknown()),
  /** What was being edited when the draft began, if the form said. */
  original: z.unknown().optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export const NO_DRAFT: Draft = { fields: {} };

const keyOf = (name: string): string => `form-drafts/${name}`;

/**
 * The fields of `values` that differ from what the form opened with. A draft holds only these, so
 * it never undoes a change that another device has since made to a different field.
 */
export function changedFields(values: Fields, opened: Fields): Fields {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value ?? '') !== JSON.stringify(opened[name] ?? ''),
    ),
  );
}

export async function readDraft(store: KeyValueStore, name: string): Promise<Draft> {
  const stored = await store.get(keyOf(name));
  return stored === null ? NO_DRAFT : draftSchema.parse(JSON.parse(stored));
}

/** A draft with no fields is removed. */
export function writeDraft(store: KeyValueStore, name: string, draft: Draft): Promise<void> {
  return Object.keys(draft.fields).length === 0
    ? store.remove(keyOf(name))
    : store.set(keyOf(name), JSON.stringify(draft));
}
