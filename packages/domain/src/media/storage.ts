import { z } from 'zod';
import { GIB, Refusal } from '../core/index.ts';

/** What an account may store, unless the operator sets otherwise. As for a video, a GB is 2³⁰ bytes. */
export const STORAGE_GB = { basic: 20, withCredits: 500 };

export const storageUseSchema = z.object({
  /** Videos, playback copies, photos, documents and narrations, with open uploads at their full size. */
  usedBytes: z.int(),
  limitBytes: z.int(),
  /** What the limit is, or becomes, once the account has had credits. */
  limitWithCreditsBytes: z.int(),
});
export type StorageUse = z.infer<typeof storageUseSchema>;

export function assertFits({ usedBytes, limitBytes }: StorageUse, addedBytes: number): void {
  if (usedBytes + addedBytes <= limitBytes) return;
  const gigabytes = Number((limitBytes / GIB).toPrecision(6));
  const message = `That does not fit in this account's ${gigabytes} GB of storage. Delete rides with videos to make room.`;
  throw new Refusal(413, 'storage_full', message, { gigabytes });
}
