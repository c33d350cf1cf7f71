import type { Timers } from '@railside/client/player';
import { KIB, SECOND } from '@railside/domain/core';
import {
  MAX_SPEED_TEST_BYTES,
  PICTURE_FLOOR_KBPS,
  type ConnectionReading,
  type IceSettings,
} from '@railside/domain/rooms';
import { TICK_MS } from './policy';
import { pause, type Rtc, type Stream } from './ports';
import { callSelf } from './selfCall';
import { lossBetween, type Sample } from './stats';

export interface ConnectionTestOptions {
  rtc: Rtc;
  timers: Timers;
  stream: Stream;
  signal: AbortSignal;
  /** A one-minute credential, or null where there is no relay. */
  relay(): Promise<IceSettings | null>;
  ping(): Promise<unknown>;
  upload(bytes: number): Promise<unknown>;
  onFault(error: unknown): void;
}

export interface ConnectionResult extends ConnectionReading {
  /** The server was reached and its relay was not: this network may block calls. */
  relayBlocked: boolean;
}

const CONNECT_WITHIN_MS = 8 * SECOND;
const SHORTEST_CALL_MS = 2 * SECOND;
const LONGEST_CALL_MS = 6 * SECOND;
const FIRST_UPLOAD_BYTES = 24 * KIB;

async function measureCall(
  options: ConnectionTestOptions,
  ice: IceSettings,
): Promise<ConnectionReading | null> {
  const { timers, signal } = options;
  const call = callSelf({ ...options, ice, withPicture: true });
  const began = timers.now();
  let first: { at: number; heard: Sample } | undefined;
  try {
    while (first || timers.now() - began < CONNECT_WITHIN_MS) {
      await pause(timers, TICK_MS);
      if (signal.aborted) return null;
      const [sent, heard] = await Promise.all([
        call.sender.sampleSent(),
        call.receiver.sampleHeard(),
      ]);
      if (heard.voiceReceived === 0) continue;
      first ??= { at: timers.now(), heard };

      const uplinkKbps = sent.uplinkKbps ?? 0;
      const enough = uplinkKbps >= PICTURE_FLOOR_KBPS.full ? SHORTEST_CALL_MS : LONGEST_CALL_MS;
      if (timers.now() - first.at < enough) continue;
      // Both ends are on this phone, so each round trip has crossed its link twice.
      const roundTripMs = (sent.roundTripMs ?? 0) / 2;
      return { roundTripMs, uplinkKbps, loss: lossBetween(first.heard, heard) };
    }
    return null;
  } finally {
    call.close();
  }
}

async function measureServer({
  timers,
  ping,
  upload,
}: ConnectionTestOptions): Promise<ConnectionReading> {
  async function time(work: () => Promise<unknown>): Promise<number> {
    const started = timers.now();
    await work();
    return timers.now() - started;
  }
  const roundTripMs = Math.min(await time(ping), await time(ping), await time(ping));
  const speed = async (bytes: number): Promise<number> =>
    (bytes * 8) / Math.max(1, (await time(() => upload(bytes))) - roundTripMs);

  // A thin link is judged on the small upload alone: the large one would take it half a minute.
  const rough = await speed(FIRST_UPLOAD_BYTES);
  const uplinkKbps = rough < PICTURE_FLOOR_KBPS.soft ? rough : await speed(MAX_SPEED_TEST_BYTES);
  return { roundTripMs, uplinkKbps, loss: 0 };
}

/** A real call through the relay where there is one; otherwise timed requests to the server. */
export async function testConnection(options: ConnectionTestOptions): Promise<ConnectionResult> {
  const ice = await options.relay();
  const call = ice && (await measureCall(options, ice));
  if (call) return { ...call, relayBlocked: false };
  return { ...(await measureServer(options)), relayBlocked: ice !== null };
}
