// The app's own upload queue with Node's HTTP client as its transport, for bench/suites/upload.ts.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Agent, request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { createApiClient, createSessionStore } from '@railside/client/api';
import { systemTimers } from '@railside/client/player';
import type { Session } from '@railside/domain/accounts';
import axios from 'axios';
import { MemoryStorage } from '../../src/lib/journal/testing/memory';
import { NO_ANSWER, readChunkAnswer, UploadError } from '../../src/lib/uploads/errors';
import { UploadQueue } from '../../src/lib/uploads/queue';
import { sendInLanes, type PutChunk } from '../../src/lib/uploads/senders';
import { chunkRequest, uploadServer } from '../../src/lib/uploads/server';

/** The link is reached by its socket, so this only names the host. */
const SERVER = 'http://127.0.0.1';

function putOver(agent: Agent, file: string): PutChunk {
  return async (transfer, chunk) => {
    const { path, headers } = chunkRequest(transfer.ticket, chunk);
    const sending = request(SERVER + path, {
      method: 'PUT',
      headers: { ...headers, 'Content-Length': chunk.length },
      agent,
      signal: transfer.signal,
    }).on('error', () => undefined);
    const body = createReadStream(file, {
      start: chunk.offset,
      end: chunk.offset + chunk.length - 1,
    });
    body.on('data', () => transfer.onProgress(chunk, body.bytesRead)).pipe(sending);
    try {
      const [answer] = (await once(sending, 'response')) as [IncomingMessage];
      return readChunkAnswer(answer.statusCode ?? 0, await text(answer));
    } catch (error) {
      throw error instanceof UploadError ? error : new UploadError(NO_ANSWER, error);
    } finally {
      body.destroy();
    }
  };
}

/** Resolves when the app would say "Your ride is in". */
export async function uploadRide(
  socketPath: string,
  session: Session,
  rideId: string,
  file: string,
): Promise<void> {
  const nothing = (): Promise<void> => Promise.resolve();
  const read = (): Promise<string> => Promise.resolve(JSON.stringify(session));
  const connections = { keepAlive: true, socketPath };
  const agent = new Agent(connections);
  const api = createApiClient({
    http: axios.create({ httpAgent: agent, proxy: false }),
    sessions: createSessionStore({ read, write: nothing, clear: nothing }),
    serverUrl: () => SERVER,
    newKey: randomUUID,
  });
  const put = putOver(agent, file);
  const outcome = Promise.withResolvers<void>();
  const queue = new UploadQueue({
    storage: new MemoryStorage(),
    server: uploadServer(api.request),
    transport: { handsOver: false, send: (transfer) => sendInLanes(transfer, put) },
    timers: systemTimers,
    removeVideo: nothing,
    setAside: nothing,
    refreshRides: nothing,
    ride: () => undefined,
    rideIsUnsent: () => Promise.resolve(false),
    onArrived: () => Promise.resolve(outcome.resolve()),
    onFailed: (_, cause) => outcome.reject(new UploadError(cause)),
  });
  queue.setConnection('unmetered');
  await queue.open();
  const { size: sizeBytes } = await stat(file);
  const video = { fileId: randomUUID(), fileName: file, sizeBytes, shape: null, recorded: false };
  await queue.add(rideId, video);
  await outcome.promise.finally(() => queue.close());
}
