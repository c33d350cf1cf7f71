import { CHUNK_BYTES, type Slice, type UploadOutcome } from '@railside/domain/media';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { NO_ANSWER, readChunkAnswer, UploadError } from '../../lib/uploads/errors';
import { MOST_LANES } from '../../lib/uploads/lanes';
import {
  handOverAll,
  sendInLanes,
  type PutChunk,
  type StageChunk,
} from '../../lib/uploads/senders';
import { chunkRequest } from '../../lib/uploads/server';
import type { LocalVideo, Transfer, Transport } from '../../lib/uploads/types';
import { deleteIfThere, localFile, readPart } from '../storage/localFiles';
import { serverAddress } from '../system/serverAddress';

const handsOver = Platform.OS === 'ios';

/** Not the cache: iOS may purge that while the system is still sending from it. */
function slicesOf({ fileId }: LocalVideo): Directory {
  return new Directory(Paths.document, 'upload-chunks', fileId);
}

/** An app that was killed mid-upload leaves its slices behind. */
export function removeSlices(video: LocalVideo): void {
  deleteIfThere(slicesOf(video));
}

/** Free space, less the slices that sending a video needs: all of it on iOS, a chunk for each lane on Android. */
export function roomAfter(sizeBytes: number): number {
  const borrowed = handsOver ? sizeBytes : Math.min(sizeBytes, MOST_LANES * CHUNK_BYTES);
  return Paths.availableDiskSpace - borrowed;
}

async function upload(slice: File, transfer: Transfer, chunk: Slice): Promise<UploadOutcome> {
  const { path, headers } = chunkRequest(transfer.ticket, chunk, { handsOver });
  const task = slice.createUploadTask(serverAddress.get() + path, {
    httpMethod: 'PUT',
    headers,
    sessionType: 'background',
    allowsCellularAccess: !transfer.wifiOnly,
    signal: transfer.signal,
    onProgress({ bytesSent }) {
      // After any answer, even an early refusal, the library reports the whole file as sent.
      if (task.state === 'active') transfer.onProgress(chunk, bytesSent);
    },
  });
  try {
    const { status, body } = await task.uploadAsync().catch((error: unknown) => {
      throw new UploadError(NO_ANSWER, error);
    });
    return readChunkAnswer(status, body);
  } finally {
    // Releasing a task cancels it, so this is also what keeps it from being collected until now.
    task.release();
    deleteIfThere(slice);
  }
}

/** A native upload sends whole files only, so each chunk is first copied to one. */
const stageChunk: StageChunk = async (transfer, chunk) => {
  const bytes = await readPart(localFile(transfer.video.fileName), chunk.offset, chunk.length);
  if (bytes.length !== chunk.length) throw new UploadError('file_missing');
  if (Paths.availableDiskSpace < chunk.length) throw new UploadError('phone_full');
  const slice = new File(slicesOf(transfer.video), `${chunk.index}-${chunk.from}`);
  slice.parentDirectory.create({ intermediates: true, idempotent: true });
  await slice.write(bytes);
  return () => upload(slice, transfer, chunk);
};

export const stageAndSend: PutChunk = async (transfer, chunk) =>
  (await stageChunk(transfer, chunk))();

export const transport: Transport = {
  handsOver,
  async send(transfer) {
    if (!localFile(transfer.video.fileName).exists) throw new UploadError('file_missing');
    removeSlices(transfer.video);
    if (handsOver) return handOverAll(transfer, stageChunk);
    return sendInLanes(transfer, stageAndSend);
  },
};
