import { systemTimers as timers } from '@railside/client/player';
import { gradeConnection } from '@railside/domain/rooms';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { testConnection, type ConnectionResult } from './connectionTest';
import { pause } from './ports';
import { FakePeer, fakeStream, goodNetwork, type Network } from './testing/fakePeer';
import { NO_ICE } from './testing/loopbackRoom';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function run(
  hasRelay: boolean,
  change: Partial<Network>,
): Promise<ConnectionResult & { uploads: number }> {
  const network = { ...goodNetwork(), ...change };
  const peers: FakePeer[] = [];
  let uploads = 0;
  const result = testConnection({
    rtc: {
      createPeer() {
        const peer = new FakePeer(network);
        peers.push(peer);
        return peer;
      },
      playVoice: () => expect.unreachable('A test call is silent.'),
    },
    timers,
    stream: fakeStream('audio', 'video'),
    signal: new AbortController().signal,
    relay: async () => (hasRelay ? NO_ICE : null),
    ping: () => pause(timers, 90),
    upload(bytes) {
      uploads += 1;
      return pause(timers, 90 + (bytes * 8) / network.uplinkKbps);
    },
    onFault: (error) => expect.unreachable(String(error)),
  });
  await vi.runAllTimersAsync();
  expect(peers.filter(({ closed }) => !closed)).toEqual([]);
  return { ...(await result), uploads };
}

test('with a relay, the reading comes from a call through it', async () => {
  const reading = await run(true, { uplinkKbps: 300, loss: 0.1 });
  expect(reading).toMatchObject({
    uplinkKbps: 300,
    roundTripMs: 40,
    uploads: 0,
    relayBlocked: false,
  });
  expect(reading.loss).toBeCloseTo(0.1);
});

test('a relay that the network blocks is reported', async () => {
  expect(await run(true, { blocksMedia: true })).toMatchObject({
    relayBlocked: true,
    roundTripMs: 90,
  });
});

test('with no relay the server is timed, and a thin link is spared the large upload', async () => {
  const [wide, thin] = [await run(false, {}), await run(false, { uplinkKbps: 100 })];
  expect([gradeConnection(wide), wide.uploads]).toEqual(['good', 2]);
  expect([gradeConnection(thin), thin.uploads]).toEqual(['voiceOnly', 1]);
});
