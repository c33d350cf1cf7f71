import { outlivesHorse } from '@railside/domain/records';
import type { Journal } from './journal';
import type { ChecklistEntry } from './types';

/** The item's horse is deleted on this phone, and the server will delete the item when it hears. */
export function isLeavingWithHorse(journal: Journal, item: ChecklistEntry): boolean {
  return !!item.horseId && journal.isRemoving(item.horseId) && !outlivesHorse(item);
}
