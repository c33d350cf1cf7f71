import { MINUTE } from '@railside/domain/core';
import type { Slice, UploadOutcome } from '@railside/domain/media';
import axios from 'axios';
import { NO_ANSWER, readChunkAnswer, UploadError } from '../../lib/uploads/errors';
import { sendInLanes } from '../../lib/uploads/senders';
import { chunkRequest } from '../../lib/uploads/server';
import type { Transfer, Transport } from '../../lib/uploads/types';
import { localBlob } from '../storage/localFiles.web';
import { serverAddress } from '../system/serverAddress';

/** A browser would wait for ever on one dead connection. Android's client has this limit built in. */
const LONGEST_SILENCE = MINUTE;

/** A browser slices a file without copying it. */
export const roomAfter = (): number => Infinity;
export const removeSlices = (): void => undefined;

async function put(video: Blob, transfer: Transfer, chunk: Slice): Promise<UploadOutcome> {
  const { path, headers } = chunkRequest(transfer.ticket, chunk);
  const silence = new AbortController();
  const watch = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => silence.abort(), LONGEST_SILENCE);
  let watchdog = watch();
  const { status, data } = await axios
    .put<string>(
      serverAddress.get() + path,
      video.slice(chunk.offset, chunk.offset + chunk.length),
      {
        headers,
        responseType: 'text',
        validateStatus: null,
        signal: AbortSignal.any([transfer.signal, silence.signal]),
        onUploadProgress({ loaded }) {
          clearTimeout(watchdog);
          watchdog = watch();
          transfer.onProgress(chunk, loaded);
        },
      },
    )
    .catch((error: unknown) => {
      throw new UploadError(NO_ANSWER, error);
    })
    .finally(() => clearTimeout(watchdog));
  return readChunkAnswer(status, data);
}

export const transport: Transport = {
  handsOver: false,
  async send(transfer) {
    const video = await localBlob(transfer.video.fileName);
    if (!video) throw new UploadError('file_missing');
    await sendInLanes(transfer, (lane, chunk) => put(video, lane, chunk));
  },
};
