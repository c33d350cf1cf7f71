import { MIB, MINUTE, Refusal } from '@railside/domain/core';
import { MAX_PHOTO_BYTES, mediaApi, PHOTO_FAULTS, type Audience } from '@railside/domain/media';
import pLimit from 'p-limit';
import { toast } from '../../device/ui/toast';
import { newId } from '../../device/system/ids';
import { localFiles } from '../../device/storage/localFiles';
import type { LooseFile } from '../../lib/uploads/intake';
import { hasCode, isOffline, request, sessions } from '../../api/client';
import { photoFolder } from '../../api/media';
import { queryClient } from '../../api/queryClient';

/** Photos go one after another, so a request that hangs in a dead spot must end by itself. */
const PHOTO_TIMEOUT = 10 * MINUTE;

async function sendPhoto(
  name: string,
  query: { key: string; audience?: 'everyone' },
): Promise<void> {
  const file = await localFiles.bytes(name);
  await request(mediaApi.addPhoto, { query }, { file, timeout: PHOTO_TIMEOUT });
}

const explained = new Set<string>();

/** A photo that has no room is tried again at every return to the app, but the reason is given once. */
function explainWait(key: string, error: unknown): void {
  if (!hasCode(error, 'storage_full') || explained.has(key)) return;
  explained.add(key);
  toast.error(error);
}

async function sendWaitingPhotos(userId: string): Promise<void> {
  for (const name of await localFiles.list(photoFolder(userId))) {
    if (sessions.current()?.user.id !== userId) return;
    const key = name.slice(name.lastIndexOf('/') + 1);
    await sendPhoto(name, { key }).catch((error: unknown) => {
      if (!PHOTO_FAULTS.some((fault) => hasCode(error, fault))) {
        explainWait(key, error);
        throw error;
      }
      toast.error(error);
    });
    await localFiles.remove(name);
    await queryClient.invalidateQueries({ queryKey: ['media url', key] });
  }
}

const inTurn = pLimit(1);

/** Sends the photos that wait on this device. One that does not get through stays for next time. */
export function sendPhotosSoon(userId: string): void {
  inTurn(() => sendWaitingPhotos(userId)).catch((error: unknown) => {
    if (!isOffline(error)) console.warn(error);
  });
}

/** Returns the photo's key. A private photo needs no signal: it is sent when there is some. */
export async function addPhoto(
  userId: string,
  file: LooseFile,
  audience: Audience,
): Promise<string> {
  if ((await localFiles.inspect(file, 0)).sizeBytes > MAX_PHOTO_BYTES) {
    const details = { megabytes: MAX_PHOTO_BYTES / MIB };
    throw new Refusal(413, 'too_large', 'The photo is too large.', details);
  }
  const key = newId();
  const name = `${photoFolder(userId)}/${key}`;
  await localFiles.keep(file, name);
  if (audience === 'everyone') {
    await sendPhoto(name, { key, audience }).finally(() => localFiles.remove(name));
  }
  return key;
}
