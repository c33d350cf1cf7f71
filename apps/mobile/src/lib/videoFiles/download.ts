import { isOffline } from '@railside/client/api';
import type { Timers } from '@railside/client/player';
import { Refusal, SECOND } from '@railside/domain/core';
import type { ByteSink, Watched } from './types';

/** A connection can die without closing. */
const LONGEST_STALL = 20 * SECOND;
/** The waits after tries that brought nothing. Any progress starts the count again. */
const RETRY_DELAYS = [SECOND, 4 * SECOND, 10 * SECOND, 30 * SECOND];

export interface DownloadDevices {
  /** A fresh link, as each lasts only minutes. */
  link(): Promise<string>;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Throws if there is no room for this many more bytes. */
  expect(bytes: number): void;
  timers: Timers;
}

function pause(milliseconds: number, timers: Timers, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    timers.after(milliseconds, resolve);
    signal.addEventListener('abort', () => resolve());
  });
}

/** Streams a file to `sink`. After a cut or a stall it carries on from the bytes that it has. */
export async function download(
  devices: DownloadDevices,
  sink: ByteSink,
  { signal, onProgress }: Watched,
): Promise<void> {
  const { timers } = devices;
  const firstUrl = await devices.link();
  let received = 0;
  let total = Infinity;

  /** Ends quietly when the connection does. It rejects only for a fault that no retry would mend. */
  async function fetchRest(url: string): Promise<void> {
    // A link's path names one copy of the video, and a new link may name a better one.
    if (url.split('?')[0] !== firstUrl.split('?')[0]) {
      throw new Refusal(409, 'video_changed', 'Another copy has replaced this one.');
    }
    const stall = new AbortController();
    function watched<T>(step: Promise<T>): Promise<T | undefined> {
      return step.catch(() => undefined).finally(timers.after(LONGEST_STALL, () => stall.abort()));
    }
    try {
      const init = {
        headers: { Range: `bytes=${received}-` },
        signal: AbortSignal.any([signal, stall.signal]),
      };
      const response = await watched(devices.fetch(url, init));
      if (response?.status !== 206 || !response.body) return;
      total = Number(response.headers.get('content-range')?.split('/')[1] ?? Infinity);
      devices.expect(total - received);
      const reader = response.body.getReader();
      while (received < total) {
        const bytes = (await watched(reader.read()))?.value;
        if (!bytes) return;
        await sink.write(received, bytes);
        received += bytes.length;
        onProgress(received / total);
      }
    } finally {
      if (received < total) stall.abort();
    }
  }

  await fetchRest(firstUrl);
  for (let fruitless = 0; received < total && !signal.aborted;) {
    const before = received;
    await devices.link().then(fetchRest, (error: unknown) => {
      if (!isOffline(error)) throw error;
    });
    if (received > before || signal.aborted) fruitless = 0;
    else {
      const delay = RETRY_DELAYS[fruitless++];
      if (!delay) break;
      await pause(delay, timers, signal);
    }
  }
  if (received < total) throw new Refusal(503, 'download_failed', 'The download did not finish.');
}
