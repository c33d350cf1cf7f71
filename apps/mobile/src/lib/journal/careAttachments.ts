// A file that is picked in a new care entry's form is the horse's until that form is saved or discarded.
import type { CareFields } from '@railside/domain/records';
import type { Journal } from './journal';
import type { AttachmentEntry } from './types';

function stillThere(journal: Journal, ids: string[]): AttachmentEntry[] {
  return ids.flatMap((id) => journal.get('attachment', id) ?? []);
}

export async function createCare(
  journal: Journal,
  careId: string,
  fields: CareFields,
  attached: string[],
): Promise<void> {
  // These go first, or the server could drop the entry as a bare repeat of another.
  for (const attachment of stillThere(journal, attached))
    await journal.update(attachment, { careId });
  await journal.create('care', fields, careId);
}

export async function discardAttachments(journal: Journal, attached: string[]): Promise<void> {
  for (const attachment of stillThere(journal, attached)) await journal.remove(attachment);
}
