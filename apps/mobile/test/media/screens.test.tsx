import { GIB, MIB } from '@railside/domain/core';
import { mediaApi } from '@railside/domain/media';
import { recordsApi, type RideFields } from '@railside/domain/records';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform } from 'react-native';
import { sessions } from '../../src/api/client';
import { RideVideoField, UploadsSection } from '../../src/components/media';
import type { LocalVideo } from '../../src/lib/uploads/types';
import { JournalProvider } from '../../src/services/journal/JournalProvider';
import { uploadsOf } from '../../src/services/uploads/riderUploads';
import { UploadUpkeep } from '../../src/services/uploads/hooks';
import { RecordRideScreen } from '../../src/screens/media/RecordRideScreen';
import { RidePlayerScreen } from '../../src/screens/media/RidePlayerScreen';
import { RideFormScreen } from '../../src/screens/records/RideFormScreen';
import { RideScreen } from '../../src/screens/records/RideScreen';
import { capture } from '../fakes/capture';
import { disk } from '../fakes/fileSystem';
import { videoFiles, videoPlayers } from '../fakes/video';
import { setNetwork } from '../fakes/network';
import { fakeServer, renderScreen, SERVER_URL } from '../render';
import { longVideo } from './longVideo';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const rideId = '00000000-0000-4000-8000-0000000000a1';
const params = { rideId };

function wrapper({ children }: PropsWithChildren): ReactElement {
  return (
    <JournalProvider>
      <UploadUpkeep />
      {children}
    </JournalProvider>
  );
}

function serveRide(fields: Partial<RideFields> = {}): void {
  const ride = { kind: 'ride', recordId: rideId, version: 1, deleted: false } as const;
  const items = [{ ...ride, fields: { rideDate: '2026-05-04', ...fields } }];
  fakeServer.on(recordsApi.pull, { items, nextCursor: '1', more: false });
}

function videoInCache(megabytes = 1, name = 'ride.mov'): string {
  const bytes = Buffer.alloc(megabytes * MIB);
  bytes.write('ftypqt  ', 4);
  return disk.addToCache(name, bytes);
}

async function press(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

afterEach(async () => {
  await act(() => sessions.set(null));
  capture.reset();
  disk.reset();
  videoFiles.durationSec = 60;
});

describe("a ride's page", () => {
  async function choose(): Promise<void> {
    serveRide();
    await renderScreen(RideScreen, { name: 'Ride', params, wrapper });
    await press('Choose video');
  }

  test('moves a picked video out of the cache, and pauses and cancels it with no signal', async () => {
    capture.next = videoInCache();
    await choose();
    await screen.findByText(/^Waiting for signal/);
    expect([...disk.files.keys()]).toEqual([expect.stringMatching(/^file:...documents.*\.mov$/)]);
    await screen.findByRole('button', { name: /^Play the ride/ });

    await press('Delete ride');
    await screen.findByText(/^Its video and bookmarks go too/);
    await press('Cancel');

    await press('Pause');
    await screen.findByRole('button', { name: 'Resume' });
    await press('Cancel upload');
    await press('Remove video');
    await screen.findByText('Add a video');
    expect(disk.files.size).toBe(0);
  });

  test('holds a video that is too long until it is trimmed, and keeps only the part', async () => {
    capture.next = disk.addToCache('long.mov', await longVideo(1500));
    const wholeBytes = disk.files.get(capture.next)?.length ?? 0;
    videoFiles.durationSec = 1500;
    await choose();
    await screen.findByRole('button', { name: 'Trim video' });

    const { queue, trimmer } = uploadsOf(sessions.current()?.user.id ?? '');
    const queued = () => queue.get().uploads[0]?.video as LocalVideo;
    const watched = { signal: new AbortController().signal, onProgress() {} };
    videoFiles.durationSec = 150;
    await act(() => trimmer.trim(queued(), { startSec: 700, endSec: 850 }, watched));
    await screen.findByText(/^Waiting for signal/);
    expect([...disk.files.keys()]).toEqual([expect.stringMatching(/^file:...documents.*\.mp4$/)]);
    const { sizeBytes, shape } = queued();
    expect(sizeBytes / wholeBytes).toBeCloseTo(0.1, 1);
    expect(shape?.fps).toBe(1);

    // Android's other app reads a shared file later, so the last one stays.
    for (const copy of [/^Original/, /^Video/]) {
      await press('Save or share video');
      await press(copy);
      await waitFor(() => expect(screen.queryByRole('button', { name: 'Close' })).toBeNull());
      expect(disk.files.size).toBe(Platform.OS === 'ios' ? 1 : 2);
    }
    expect(jest.mocked(shareAsync).mock.calls).toEqual(
      Array(2).fill([expect.stringMatching(/2026-05-04 .*\.mp4$/), { mimeType: 'video/mp4' }]),
    );
  });

  test('says how much space is lacking: a second copy on iOS, five chunks on Android', async () => {
    capture.next = videoInCache(48);
    disk.capacity = GIB / 8;
    await choose();
    await screen.findByText(Platform.OS === 'ios' ? /Free up 68 MB/ : /Free up 60 MB/);
  });

  test('explains a denied library, and links to Settings', async () => {
    capture.allowed.library = false;
    await choose();
    await screen.findByText('Railside needs your photo library');
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

test('a ride that is saved while its video is still being copied gets the video', async () => {
  const { user } = await renderScreen(RideVideoField, { wrapper });
  let finishCopying = (): void => undefined;
  capture.next = videoInCache();
  capture.copying = new Promise((resolve) => (finishCopying = resolve));
  await press('Choose video');
  const uploads = uploadsOf(user.id);
  const added = jest.spyOn(uploads.queue, 'add');
  await act(async () => {
    const saving = uploads.attach(async () => rideId);
    finishCopying();
    await saving;
  });
  expect(added).toHaveBeenCalledWith(rideId, expect.objectContaining({ sizeBytes: MIB }));
});

test('a ride that is saved before its video is turned down says why it has none', async () => {
  serveRide();
  await renderScreen(RideFormScreen, { name: 'RideForm', params: {}, wrapper });
  let finishCopying = (): void => undefined;
  capture.next = disk.addToCache('notes.mov', Buffer.from('Hay'));
  capture.copying = new Promise((resolve) => (finishCopying = resolve));
  await press('Choose video');
  await press('Save ride');
  await act(async () => finishCopying());
  expect(await screen.findAllByText(/isn't a video/)).toHaveLength(2);
  expect(screen.queryByText('Ride saved')).toBeNull();
});

describe('recording', () => {
  test.each([
    ['camera', 'Railside needs the camera'],
    ['microphone', 'Railside needs the microphone'],
  ] as const)('explains a denied %s, and carries on once it is allowed', async (name, title) => {
    capture.allowed[name] = false;
    await renderScreen(RecordRideScreen, { name: 'RecordRide', wrapper });
    await screen.findByText(title);
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    capture.allowed[name] = true;
    await press('Retry');
    await screen.findByRole('button', { name: 'Start recording' });
  });

  test('stops at ten minutes, and keeps a video that has no ride yet over a restart', async () => {
    capture.next = videoInCache();
    const { navigated } = await renderScreen(RecordRideScreen, { name: 'RecordRide', wrapper });
    await press('Start recording');
    expect(capture.recording).toEqual({
      maxDuration: 600,
      maxFileSize: 2 ** 31 - 1,
      codec: 'avc1',
    });
    await press('Stop recording');
    await waitFor(() => expect(navigated).toEqual([['GO_BACK', undefined]]));

    screen.unmount();
    await sessions.set(null);
    await renderScreen(UploadsSection, { wrapper });
    await screen.findByText('This video needs a ride');
  });

  test('says how little fits on a nearly full phone, and stops before it is full', async () => {
    disk.capacity = 100 * MIB;
    await renderScreen(RecordRideScreen, { name: 'RecordRide', wrapper });
    await press('Start recording');
    expect(screen.getByText(/^This phone is full/)).toBeOnTheScreen();
    expect(capture.recording).toBeNull();

    screen.unmount();
    disk.capacity = 200 * MIB;
    await renderScreen(RecordRideScreen, { name: 'RecordRide', wrapper });
    await screen.findByText('This phone has room for only 1:35 of video.');
    await press('Start recording');
    expect(screen.getByText('Stops at 1:35')).toBeOnTheScreen();
    expect(capture.recording).toMatchObject({ maxDuration: 95, maxFileSize: 100 * MIB });
  });

  test('keeps the footage of a recording that ends in an error, if it left any', async () => {
    const folder = new Directory(Paths.cache, 'Camera');
    folder.create();
    videoInCache(1, 'Camera/earlier.mp4');
    const { user, navigated } = await renderScreen(RecordRideScreen, {
      name: 'RecordRide',
      wrapper,
    });
    await press('Start recording');
    await act(async () => capture.failRecording());
    await screen.findByText(/^The recording couldn't be saved/);

    await press('Start recording');
    videoInCache(2, 'Camera/cut-short.mp4');
    await act(async () => capture.failRecording());
    await waitFor(() => expect(navigated).toEqual([['GO_BACK', undefined]]));
    expect(uploadsOf(user.id).tray.state.get().offered[0]).toMatchObject({ sizeBytes: 2 * MIB });
  });
});

test('a video picked while Android had closed the app is offered again', async () => {
  capture.pickedWhileAway = videoInCache();
  await renderScreen(UploadsSection, { wrapper });
  expect(await screen.findByText('This video needs a ride')).toBeOnTheScreen();
});

function servePlayableRide(): void {
  serveRide({ videoKey: rideId, playable: true });
  fakeServer.on(mediaApi.link, {
    url: 'http://behind-a-proxy.invalid/media/copy/file?token=1',
    expiresAt: '2027-01-01T00:00:00.000Z',
    video: { width: 1280, height: 720, fps: 30, durationSec: 60 },
  });
}

test('the player opens the link on our server, and keeps a bookmark with its note', async () => {
  servePlayableRide();
  await renderScreen(RidePlayerScreen, { name: 'RidePlayer', params, wrapper });
  await press('Bookmark');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Leans in');
  await press('Done');
  await screen.findByText('Leans in');
  expect(videoPlayers.at(-1)?.sources).toEqual([`${SERVER_URL}/media/copy/file?token=1`]);
});

test("the player keeps its place and a half-typed note when the server's copy takes over", async () => {
  serveRide();
  const { user } = await renderScreen(RidePlayerScreen, { name: 'RidePlayer', params, wrapper });
  await screen.findByText('No video to play');
  await act(() => uploadsOf(user.id).take({ uri: videoInCache() }, { recorded: false, rideId }));
  for (let frame = 0; frame < 3; frame++) await press('Next frame');
  await press('Bookmark');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Leans in');

  servePlayableRide();
  fakeServer.on(recordsApi.push, ({ body: { changes } }) => ({
    results: changes.map(({ id }) => ({ id, status: 'applied' as const })),
    records: changes.map(({ kind, recordId, fields = {} }) => {
      return { kind, recordId, fields, version: 1, deleted: false };
    }),
  }));
  await act(async () => setNetwork('CELLULAR'));
  await waitFor(() => expect(videoPlayers.at(-1)?.sources[0]).toMatch(SERVER_URL));
  await waitFor(() => expect(videoPlayers.at(-1)?.frame).toBe(3));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Leans in');
});
