import { readFileSync } from 'node:fs';
import { MINUTE } from '@railside/domain/core';
import { CHUNK_BYTES } from '@railside/domain/media';
import { Platform } from 'react-native';
import { sessions } from '../../src/api/client';
import '../../src/backgroundTasks';
import { journalOf } from '../../src/services/journal/JournalProvider';
import { uploadsOf } from '../../src/services/uploads/riderUploads';
import { releaseForeground } from '../../src/device/background/foregroundService';
import { wantRecovery } from '../../src/device/background/recoveryTask';
import { serverAddress } from '../../src/device/system/serverAddress';
import { stageAndSend, transport } from '../../src/device/background/uploadTransport';
import { keptVideos } from '../../src/lib/uploads/kept';
import { sendInLanes } from '../../src/lib/uploads/senders';
import type { UploadPhase } from '../../src/lib/uploads/types';
import { backgroundService } from '../fakes/backgroundService';
import { scheduledTasks } from '../fakes/capture';
import { disk } from '../fakes/fileSystem';
import { setNetwork } from '../fakes/network';
import { notificationCentre } from '../fakes/notifications';
import { phoneSystem } from '../fakes/phoneSystem';
import { cuttingLink } from './cuttingLink';
import { startRealServer, type RealServer } from './realServer';

const CHUNKS = 5;
const onIos = Platform.OS === 'ios';
let server: RealServer;

beforeAll(async () => {
  server = await startRealServer((CHUNKS - 1) * CHUNK_BYTES + 1000);
  await serverAddress.set(server.url);
}, 120_000);
afterAll(() => server.stop());

beforeEach(() => sessions.set(server.session));
afterEach(async () => {
  await phoneSystem.unlock();
  for (const { rideId } of keptVideos(uploads().queue.get())) await uploads().queue.cancel(rideId);
  await uploads().queue.setWifiOnly(false);
  await phoneSystem.carry();
  await sessions.set(null);
  notificationCentre.reset();
  phoneSystem.sent = [];
  phoneSystem.sentOnMobileData = [];
  disk.reset();
  setNetwork('WIFI');
});

const uploads = () => uploadsOf(server.session.user.id);
const phase = (): UploadPhase | undefined => uploads().queue.get().uploads[0]?.phase;
const alerts = () => notificationCentre.shown.map(({ content }) => content.title);
const notices = () =>
  [...notificationCentre.scheduled.values()].map(({ content }) => content.title);
const chunksSent = () => phoneSystem.sent.map((url) => Number(url.split('/').at(-1))).sort();

/** Logs a ride and picks its video, as the form does, and waits until the app is idle. */
async function startUpload(meanwhile = (): void => undefined): Promise<string> {
  const journal = journalOf(server.session.user.id);
  await journal.open();
  const rideId = await journal.create('ride', { rideDate: '2026-05-04' });
  await journal.sync();
  journal.close();
  const uri = disk.addToCache('ride.mov', readFileSync(server.video.path));
  meanwhile();
  await uploads().take({ uri }, { recorded: false, rideId });
  await phoneSystem.carry(0);
  return rideId;
}

async function expectArrived(rideId: string): Promise<void> {
  expect(alerts()).toEqual(['Your ride is in']);
  expect(notices()).toEqual([]);
  expect(chunksSent()).toEqual([0, 1, 2, 3, 4]);
  expect(await server.storedHash(rideId)).toBe(server.video.sha256);
}

test('check 3: the upload completes behind a locked screen, and "Your ride is in" arrives', async () => {
  const rideId = await startUpload();
  expect(phase()?.name).toBe('uploading');
  expect(phoneSystem.transfers.size).toBe(onIos ? CHUNKS : 2);

  await phoneSystem.lockFor(10 * MINUTE);
  await expectArrived(rideId);

  await phoneSystem.unlock();
  expect(alerts()).toHaveLength(1);
  // Its slices have gone. The video itself stays until the ride is seen to play.
  expect([...disk.files.keys()]).toEqual([expect.stringMatching(/\.videos\/[\w-]+\.mov$/)]);
  expect(backgroundService.running).toBeNull();
  expect(scheduledTasks.registered.size).toBe(0);
});

test('the same lock stops an uploader that sends one chunk after another, on iOS only', async () => {
  const chaining = jest
    .spyOn(transport, 'send')
    .mockImplementation((transfer) => sendInLanes({ ...transfer, lanes: () => 1 }, stageAndSend));
  await startUpload();
  await phoneSystem.lockFor(10 * MINUTE);
  chaining.mockRestore();

  expect(chunksSent().length < CHUNKS).toBe(onIos);
  expect(alerts()).toEqual(onIos ? [] : ['Your ride is in']);
});

test('check 4: after airplane mode it resumes from the last chunk', async () => {
  const rideId = await startUpload();
  await phoneSystem.carry(2);
  setNetwork('NONE');
  await phoneSystem.carry(0);
  expect(phase()).toEqual({ name: 'waiting', on: 'signal' });

  setNetwork('CELLULAR');
  await phoneSystem.lockFor(10 * MINUTE);
  await expectArrived(rideId);
});

test('a locked phone finishes on a link that never carries a whole chunk', async () => {
  const link = jest.spyOn(phoneSystem, 'link').mockImplementation(cuttingLink);
  const rideId = await startUpload();
  await phoneSystem.lockFor(10 * MINUTE);
  const tails = link.mock.calls.flatMap(([{ headers }]) => headers['Content-Range'] ?? []);
  expect(link.mock.calls[0]?.[0].headers['Max-Restarts']).toBe(onIos ? '2' : '0');
  link.mockRestore();

  expect(tails).toEqual(Array(CHUNKS - 1).fill('bytes 6291456-8388607/8388608'));
  expect(alerts()).toEqual(['Your ride is in']);
  expect(await server.storedHash(rideId)).toBe(server.video.sha256);
});

test('a chunk that is refused does not show as sent', async () => {
  const link = jest.spyOn(phoneSystem, 'link').mockResolvedValueOnce({ status: 502, body: '' });
  await startUpload();
  await phoneSystem.carry(2);
  link.mockRestore();
  expect(uploads().queue.get().uploads[0]?.sentBytes).toBe(CHUNK_BYTES);
});

test('after the app is killed, the recovery task sends what is missing', async () => {
  const rideId = await startUpload();
  await phoneSystem.carry(2);
  phoneSystem.forceQuit();
  await sessions.set(null);
  await phoneSystem.carry(0);
  await sessions.set(server.session);

  await phoneSystem.runInBackground(() => scheduledTasks.run());
  await phoneSystem.lockFor(10 * MINUTE);
  await expectArrived(rideId);
});

test.each([
  ['knew that it had no signal', true],
  ['had a network that led nowhere', false],
])('the recovery task sends the video of a sleeping app that %s', async (_, appHears) => {
  const rideId = await startUpload(() => setNetwork('NONE', { appHears }));
  expect(phase()).toEqual({ name: 'waiting', on: 'signal' });
  // Android's service has ended its wait by the time that the task runs.
  await releaseForeground('upload');
  setNetwork('CELLULAR', { appHears: false });

  await phoneSystem.runInBackground(() => scheduledTasks.run());
  expect(onIos ? phoneSystem.transfers.size : chunksSent().length).toBe(CHUNKS);
  await phoneSystem.lockFor(10 * MINUTE);
  await expectArrived(rideId);
});

test('two rides both go behind one lock, and neither waits for the app', async () => {
  const rides = [await startUpload(), await startUpload()];
  expect(phoneSystem.transfers.size > CHUNKS).toBe(onIos);
  await phoneSystem.lockFor(MINUTE);

  expect(alerts()).toEqual(['Your ride is in', 'Your ride is in']);
  for (const id of rides) expect(await server.storedHash(id)).toBe(server.video.sha256);
});

describe('with "Upload on Wi-Fi only"', () => {
  /** A sleeping iPhone app hears nothing. Android's service keeps it awake. */
  async function carryLockedInto(network: 'WIFI' | 'CELLULAR'): Promise<void> {
    await phoneSystem.lock();
    setNetwork(network, { appHears: !onIos });
    await phoneSystem.lockFor(10 * MINUTE);
  }

  test.each(['before', 'during'])(
    'turned on %s the upload, a locked phone that leaves Wi-Fi sends nothing until it is back',
    async (when) => {
      await uploads().queue.setWifiOnly(when === 'before');
      const rideId = await startUpload();
      await phoneSystem.carry(2);
      await uploads().queue.setWifiOnly(true);
      await carryLockedInto('CELLULAR');
      expect(phoneSystem.sentOnMobileData).toEqual([]);
      await carryLockedInto('WIFI');
      await expectArrived(rideId);
    },
  );

  test('a ride added on mobile data goes once the locked phone reaches Wi-Fi', async () => {
    await uploads().queue.setWifiOnly(true);
    const rideId = await startUpload(() => setNetwork('CELLULAR'));
    await phoneSystem.carry();
    expect([phase(), chunksSent()]).toEqual([{ name: 'waiting', on: 'wifi' }, []]);
    await carryLockedInto('WIFI');
    await expectArrived(rideId);
  });

  test('"Allow mobile data" sends a ride that was waiting', async () => {
    await uploads().queue.setWifiOnly(true);
    const rideId = await startUpload(() => setNetwork('CELLULAR'));
    await uploads().queue.setWifiOnly(false);
    await phoneSystem.lockFor(10 * MINUTE);
    await expectArrived(rideId);
  });
});

test('a task that is dropped and wanted again at once stays registered', async () => {
  await wantRecovery(true);
  await Promise.all([
    wantRecovery(false),
    wantRecovery(true),
    wantRecovery(false),
    wantRecovery(true),
  ]);
  expect(scheduledTasks.registered.size).toBe(1);
  await wantRecovery(false);
  await Promise.all([wantRecovery(true), wantRecovery(false)]);
  expect(scheduledTasks.registered.size).toBe(0);
});

if (onIos) {
  test('space that iOS can purge counts as free', async () => {
    disk.purgeable = disk.capacity;
    const rideId = await startUpload();
    await phoneSystem.lockFor(10 * MINUTE);
    await expectArrived(rideId);
  });

  describe('once iOS has ended the app', () => {
    /** Signing out and in stands for the launch: it makes a new queue from storage. */
    async function openAgain(): Promise<void> {
      await phoneSystem.unlock();
      await sessions.set(null);
      await sessions.set(server.session);
      await uploads().opened;
    }

    test('a ride that had no signal asks for the app, which then sends it', async () => {
      const rideId = await startUpload(() => setNetwork('NONE'));
      expect(notices()).toEqual([]);
      await phoneSystem.lock();
      phoneSystem.endApp();
      setNetwork('CELLULAR', { appHears: false });
      await phoneSystem.runInBackground(() => scheduledTasks.run());
      expect([phoneSystem.transfers.size, notices()]).toEqual([0, ['Open Railside to finish']]);
      expect([...notificationCentre.scheduled.values()][0]?.content.data).toEqual({
        kind: 'ride',
        id: rideId,
      });

      await openAgain();
      setNetwork('CELLULAR');
      await phoneSystem.lockFor(10 * MINUTE);
      await expectArrived(rideId);
    });

    test('its transfers go on, and the next launch sends none of them twice', async () => {
      const rideId = await startUpload();
      await phoneSystem.lock();
      phoneSystem.endApp();
      await phoneSystem.carry(2);
      expect([chunksSent(), notices()]).toEqual([[0, 1], ['Open Railside to finish']]);

      await openAgain();
      await phoneSystem.lockFor(10 * MINUTE);
      await expectArrived(rideId);
    });
  });
}
