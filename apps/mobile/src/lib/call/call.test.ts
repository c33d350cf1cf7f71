import { MINUTE, SECOND } from '@railside/domain/core';
import { coveredMs, REJOIN_WINDOW_MS } from '@railside/domain/lessons';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { enter, lesson, pass, phases, withPocket } from './testing/lesson';
import { LoopbackRoom, NO_ICE } from './testing/loopbackRoom';
import { Phone } from './testing/phone';
import { VoiceLog } from './voiceLog';

let room: LoopbackRoom;

beforeEach(() => {
  vi.useFakeTimers();
  room = new LoopbackRoom();
});
afterEach(() => vi.useRealTimers());

describe('joining', () => {
  test.each([0, 20, 60, 100, 10 * SECOND])(
    'connects once, %i ms apart in either order',
    async (gap) => {
      for (const seats of [
        ['coach', 'camera'],
        ['camera', 'coach'],
      ] as const) {
        room = new LoopbackRoom();
        const first = enter(room, seats[0]);
        await pass(gap);
        const second = enter(room, seats[1]);
        await pass(SECOND);
        expect(phases(first, second)).toEqual(['live', 'live']);
        expect([first.peers.length, second.peers.length]).toEqual([1, 1]);
      }
    },
  );

  test('is made ready in the lobby, where the coach learns nothing of it', async () => {
    const coach = enter(room, 'coach');
    const rider = new Phone(room, 'camera');
    rider.call.prepare(NO_ICE);
    await pass(30 * SECOND);
    expect(phases(coach, rider)).toEqual(['waiting', 'lobby']);
    rider.call.join();
    await pass(400);
    expect(phases(coach, rider)).toEqual(['live', 'live']);
    expect(rider.peers.map(({ offers }) => offers)).toEqual([1]);
  });

  test('has fresh candidates for the coach, however long the rider has waited', async () => {
    const rider = enter(room, 'camera');
    await pass(4 * MINUTE);
    expect(rider.peers.map(({ closed }) => closed)).toEqual([true, true, false]);
    const coach = enter(room, 'coach');
    await pass(SECOND);
    expect(phases(rider, coach)).toEqual(['live', 'live']);
    await pass(2 * MINUTE);
    expect(rider.peers).toHaveLength(3);
  });

  test('is as quick for a rider who has walked off the Wi-Fi since the arena check opened', async () => {
    const coach = enter(room, 'coach');
    const rider = new Phone(room, 'camera');
    rider.call.prepare(NO_ICE);
    await pass(5 * SECOND);
    rider.network.address += 1;
    await pass(15 * SECOND);
    rider.call.join();
    await pass(400);
    expect(phases(coach, rider)).toEqual(['live', 'live']);
  });

  test('that is slow is not announced as a lost link', async () => {
    room.stop();
    const rider = enter(room, 'camera');
    await pass(3 * SECOND);
    room.start();
    await pass(5 * SECOND);
    expect(phases(rider)).toEqual(['waiting']);
    expect(rider.spoken).toEqual([]);
  });

  test('that is refused ends the call with the reason', async () => {
    room.refusal = 'room_not_open';
    const rider = enter(room, 'camera');
    await pass(SECOND);
    expect(rider.call.view).toMatchObject({ phase: 'ended', ending: 'early' });
  });

  test('goes on with a new token when the old one is refused', async () => {
    room.validToken = 'newer';
    const [coach, rider] = [enter(room, 'coach'), enter(room, 'camera')];
    await pass(2 * SECOND);
    expect(phases(coach, rider)).toEqual(['live', 'live']);
  });
});

describe('a broken link', () => {
  test.each(['rider', 'coach'] as const)(
    "is reconnected unnoticed when the %s's network changes",
    async (who) => {
      const phones = await lesson(room);
      const { coach, rider } = phones;
      phones[who].network.address += 1;
      await pass(10 * SECOND);
      expect(phases(coach, rider)).toEqual(['live', 'live']);
      expect(rider.spoken).toEqual([]);
      expect(rider.peers.map(({ offers }) => offers)).toEqual([2]);
    },
  );

  test('is rebuilt when restarting ICE stalls', async () => {
    const { coach, rider } = await lesson(room);
    Object.assign(rider.network, { address: 1, restartsStall: true });
    await pass(6 * SECOND);
    expect(phases(coach, rider)).toEqual(['live', 'live']);
    expect(rider.spoken).toEqual(['linkLost', 'linkBack']);
    expect(rider.peers.map(({ closed }) => closed)).toEqual([true, false]);
    expect(coach.openPeers).toHaveLength(1);
  });

  test.each([25 * SECOND, REJOIN_WINDOW_MS - 3 * SECOND])(
    'comes back after an outage of %i ms',
    async (outage) => {
      const { coach, rider } = await lesson(room);
      rider.network.up = false;
      await pass(outage);
      expect(phases(coach, rider)).toEqual(['reconnecting', 'reconnecting']);
      Object.assign(rider.network, { up: true, address: 1 });
      await pass(2 * SECOND);
      expect(phases(coach, rider)).toEqual(['live', 'live']);
      expect(rider.spoken).toEqual(['linkLost', 'linkBack']);
    },
  );

  test('comes back within seconds while every ping goes down one dead pooled connection', async () => {
    const { coach, rider } = await lesson(room);
    Object.assign(rider.network, { pooledOn: 0, up: false });
    await pass(25 * SECOND);
    Object.assign(rider.network, { up: true, address: 1 });
    await pass(4 * SECOND);
    expect(phases(coach, rider)).toEqual(['live', 'live']);
  });

  test('comes back at once when the system says that there is a network again', async () => {
    const { coach, rider } = await lesson(room);
    Object.assign(rider.network, { pooledOn: 0, up: false });
    await pass(23 * SECOND);
    Object.assign(rider.network, { up: true, address: 1 });
    rider.call.networkChanged();
    await pass(600);
    expect(phases(coach, rider)).toEqual(['live', 'live']);
  });

  test('comes back over a link on which a socket takes longer to open than the next is waited for', async () => {
    const { coach, rider } = await lesson(room);
    Object.assign(rider.network, { address: 1, dialMs: 5 * SECOND });
    await pass(8 * SECOND);
    expect(phases(coach, rider)).toEqual(['live', 'live']);
  });

  test('ends the call after 2 minutes, aloud, and the coach is still there for Rejoin', async () => {
    const voiceLog = new VoiceLog();
    const { coach, rider } = await lesson(room, { voiceLog });
    rider.network.up = false;
    await pass(REJOIN_WINDOW_MS - SECOND);
    expect(phases(rider)).toEqual(['reconnecting']);
    await pass(3 * SECOND);
    expect(rider.call.view.ending).toBe('lost');
    expect(rider.spoken).toEqual(['linkLost', 'callLost']);
    expect(phases(coach)).toEqual(['waiting']);
    expect([rider.openPeers, coach.peers[0]?.closed]).toEqual([[], true]);

    expect(room.voice.camera).toEqual([]);
    const again = enter(room, 'camera', { voiceLog });
    await pass(SECOND);
    expect(phases(coach, again)).toEqual(['live', 'live']);
    expect(coveredMs(room.voice.camera)).toBeGreaterThan(2 * SECOND);
  });

  test("keeps the rider in the saddle when it is the coach's that stays down", async () => {
    const { coach, rider } = await lesson(room);
    coach.network.up = false;
    await pass(3 * MINUTE);
    expect(phases(coach, rider)).toEqual(['ended', 'waiting']);
    enter(room, 'coach');
    await pass(SECOND);
    expect(rider.spoken).toEqual(['linkLost', 'coachLeft', 'coachJoined']);
  });

  test('ends for both when signals pass and media never does', async () => {
    const [coach, rider] = [enter(room, 'coach'), enter(room, 'camera')];
    rider.network.blocksMedia = true;
    await pass(REJOIN_WINDOW_MS + 2 * SECOND);
    expect(rider.call.view.ending ?? coach.call.view.ending).toBe('lost');
    expect(rider.peers.length).toBeLessThan(15);
  });

  test('is not what a moment of crowding is taken for', async () => {
    const { rider } = await lesson(room);
    rider.network.loss = 1;
    await pass(2 * SECOND);
    rider.network.loss = 0;
    await pass(5 * SECOND);
    expect(rider.peers.map(({ offers }) => offers)).toEqual([1]);
  });

  test('is not what loss alone is taken for', async () => {
    const { rider } = await lesson(room);
    const { socketsOpened } = room;
    rider.network.loss = 0.25;
    await pass(MINUTE);
    expect(rider.peers.map(({ offers }) => offers)).toEqual([1]);
    expect(room.socketsOpened).toBe(socketsOpened);
    expect(rider.call.view).toMatchObject({ phase: 'live', picture: 'full' });
  });

  test.each(['coach', 'camera'] as const)('follows a reload in the %s seat', async (seat) => {
    const { coach, rider } = await lesson(room);
    const [gone, stayed] = seat === 'coach' ? [coach, rider] : [rider, coach];
    gone.network.up = false;
    await pass(SECOND);
    const reloaded = enter(room, seat);
    await pass(SECOND);
    expect(phases(stayed, reloaded)).toEqual(['live', 'live']);
    expect(stayed.openPeers).toHaveLength(1);
  });
});

test('a call outlasts its server, controls and all, and its voice is logged afterwards', async () => {
  const { coach, rider } = await lesson(room);
  room.stop();
  rider.call.setMuted(true);
  await pass(3 * MINUTE);
  expect(coach.call.view).toMatchObject({ phase: 'live', camera: { muted: true } });
  room.start();
  await pass(10 * SECOND);
  expect(coveredMs(room.voice.camera)).toBeGreaterThan(3 * MINUTE);
  expect(rider.peers.map(({ offers }) => offers)).toEqual([1]);
  expect(rider.spoken).toEqual(['muted']);
});

test("a weakening link gives up the coach's picture, then the rider's detail, then all but voice", async () => {
  const { coach, rider } = await lesson(room);
  const sending = (phone: Phone): unknown => phone.peers[0]?.picture.encodings[0];
  const directions = (): unknown[] =>
    [coach, rider].map(({ peers }) => /a=send\w+/.exec(peers[0]?.remoteSdp ?? '')?.[0]);
  async function thinTo(uplinkKbps: number): Promise<void> {
    rider.network.uplinkKbps = uplinkKbps;
    await pass(2 * SECOND);
  }
  await thinTo(500);
  expect(sending(coach)).toMatchObject({ active: false });
  expect(sending(rider)).toMatchObject({ active: true, scaleResolutionDownBy: 1 });
  expect(rider.call.view.remote).toBeNull();
  await thinTo(300);
  expect(sending(rider)).toMatchObject({
    active: true,
    scaleResolutionDownBy: 1.5,
    maxFramerate: 30,
  });
  await thinTo(100);
  expect(sending(rider)).toMatchObject({ active: false });
  expect(directions()).toEqual(['a=sendonly', 'a=sendonly']);
  expect(coach.call.view).toMatchObject({ voiceOnly: true, camera: { signal: 'weak' } });

  rider.network.uplinkKbps = 3000;
  await pass(MINUTE);
  expect([sending(coach), sending(rider)]).toMatchObject([
    { active: true },
    { scaleResolutionDownBy: 1 },
  ]);
  expect(directions()).toEqual(['a=sendrecv', 'a=sendrecv']);
  expect(rider.spoken).toEqual(['voiceOnly', 'pictureBack']);
});

test("the coach's picture is not blamed for the time in which it was held back", async () => {
  const { coach, rider } = await lesson(room);
  rider.network.uplinkKbps = 300;
  await pass(3 * SECOND);
  coach.network.uplinkKbps = 80;
  await pass(5 * MINUTE);
  rider.network.uplinkKbps = coach.network.uplinkKbps = 3000;
  await pass(15 * SECOND);
  expect(coach.call.view.picture).toBe('full');
});

test('a link that stays thin is called voice only once, however often the picture is tried', async () => {
  const { rider } = await lesson(room);
  rider.network.uplinkKbps = 100;
  await pass(5 * MINUTE);
  expect(rider.spoken).toEqual(['voiceOnly']);
});

test.each([
  ['coach', 0],
  ['rider', 20],
] as const)("20 s of the %s's phone call count as %i s of talk", async (who, seconds) => {
  const phones = await lesson(room);
  const talked = (): number => coveredMs(room.talked('camera'));
  phones[who].call.set({ interrupted: true });
  await pass(10 * SECOND);
  const before = talked();
  await pass(20 * SECOND);
  expect(Math.round((talked() - before) / (10 * SECOND)) * 10).toBe(seconds);
  expect(phones.coach.call.view.camera?.interrupted).toBe(who === 'rider');
  expect(phones.rider.call.view.coach?.interrupted).toBe(who === 'coach');
});

describe('the pocket phone', () => {
  test('takes the voice both ways, leaves the stand to film, and speaks for it', async () => {
    const { coach, rider, pocket } = await withPocket(room);
    expect([rider.microphoneOn, ...rider.hears]).toEqual([false, false]);
    expect([pocket.microphoneOn, ...pocket.hears]).toEqual([true, true]);
    expect(coach.hears).toEqual([false, true]);
    expect(coach.call.view.remote).not.toBeNull();

    rider.call.set({ battery: 0.1 });
    coach.call.flipRiderCamera();
    await pass(SECOND);
    expect(pocket.spoken.sort()).toEqual(['cameraFlipped', 'standBatteryLow']);
    expect(rider.spoken).toEqual([]);
  });

  test('hands the voice back when it drops, and takes it again when it returns', async () => {
    const { coach, rider, pocket } = await withPocket(room);
    pocket.network.up = false;
    await pass(2 * SECOND);
    expect([rider.microphoneOn, ...rider.hears, ...coach.hears]).toEqual([true, true, true, false]);
    expect(rider.spoken).toEqual(['voiceOnStand']);
    pocket.network.up = true;
    await pass(4 * SECOND);
    expect(coach.call.view).toMatchObject({ phase: 'live', voiceSeat: 'pocket' });
    expect(rider.hears).toEqual([false]);
  });

  test('keeps the lesson going when the stand drops', async () => {
    const { coach, rider, pocket } = await withPocket(room);
    rider.network.up = false;
    await pass(3 * MINUTE);
    expect(phases(coach, pocket)).toEqual(['live', 'live']);
    expect(coach.call.view.camera).toBeNull();
  });

  test('is not waited for once the stand has ended the lesson', async () => {
    const { coach, rider, pocket } = await withPocket(room);
    pocket.network.up = false;
    await pass(5 * SECOND);
    rider.call.hangUp();
    await pass(SECOND);
    expect(coach.call.view).toMatchObject({ phase: 'waiting', otherFinished: true });
  });

  test('ends the lesson for the stand too', async () => {
    const { coach, rider, pocket } = await withPocket(room);
    pocket.call.hangUp();
    await pass(SECOND);
    expect(rider.call.view.ending).toBe('finished');
    expect(coach.call.view).toMatchObject({ phase: 'waiting', otherFinished: true });
  });
});

test("the coach flips the rider's camera once a press, and the rider is told", async () => {
  const { coach, rider } = await lesson(room);
  coach.call.flipRiderCamera();
  await pass(10 * SECOND);
  expect(rider.call.view.facing).toBe('user');
  expect(rider.spoken).toEqual(['cameraFlipped']);
});

test('a rider hears of a low battery and the last five minutes once, and the room closes itself', async () => {
  const { coach, rider } = await lesson(room);
  for (const battery of [0.14, 0.15, 0.13]) rider.call.set({ battery });
  await pass(35 * MINUTE);
  expect(rider.spoken).toEqual(['batteryLow', 'fiveMinutes', 'lessonOver']);
  expect(coach.spoken).toEqual([]);
  expect(vi.getTimerCount()).toBe(0);
});
