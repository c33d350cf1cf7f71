import { sessions } from '../../api/client';
import { eraseSeenFiles, eraseUnsentMedia } from '../../api/media';
import { pieceStore } from '../../device/replay/pieceStore';
import { eraseCaches } from '../../device/storage/caches';
import { draftedCritiques, draftFiles } from '../../device/storage/draftFiles';
import { accountStorage } from '../../context/session';

/** Removes what this device holds of an account that has been deleted. */
export async function eraseAccount(userId: string): Promise<void> {
  await sessions.set(null);
  const store = accountStorage(userId);
  await store.removeMany((await store.entries('')).map(([key]) => key));
  for (const id of await draftedCritiques(userId)) await draftFiles(userId, id).removeAll();
  const pieces = pieceStore(userId);
  for (const piece of await pieces.list()) await pieces.remove(piece);
  await eraseUnsentMedia(userId);
  await eraseSeenFiles(userId);
  await eraseCaches();
}
