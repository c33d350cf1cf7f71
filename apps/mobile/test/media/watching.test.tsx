import { clipsApi, followApi, mediaApi, type CloseUp } from '@railside/domain/media';
import { recordsApi, type RideFields } from '@railside/domain/records';
import { replaysApi, type Replay } from '@railside/domain/replays';
import { fireEvent, screen } from '@testing-library/react-native';
import { CutRideScreen } from '../../src/screens/media/CutRideScreen';
import { ReplayScreen } from '../../src/screens/media/ReplayScreen';
import { RidePlayerScreen } from '../../src/screens/media/RidePlayerScreen';
import { JournalProvider } from '../../src/services/journal/JournalProvider';
import { layOutPicture, pass, press, withFreshPhone } from '../critiques/data';
import { videoFiles, videoPlayers } from '../fakes/video';
import { fakeServer, renderScreen } from '../render';

const id = (end: string) => `00000000-0000-4000-8000-0000000000${end}`;
const [rideId, lessonId, videoKey] = [id('a1'), id('a2'), id('a3')];
const HOUR = 3600;

const markAt = (atSec: number, end: string, text: string) => ({
  ...{ id: id(end), atSec, kind: 'fix' as const, text },
  video: { fromSec: atSec - 10, atSec, toSec: atSec + 5 },
});
const REPLAY: Replay = {
  ...{ asked: true, outlook: 'expected', agreedSince: null, state: 'ready' },
  video: {
    rideId,
    videoKey,
    thumbnailKey: null,
    durationSec: HOUR,
    coachUntil: '2030-01-01T12:00:00.000Z',
  },
  marks: [markAt(105, 'b1', 'Inside rein'), markAt(3000, 'b2', 'Eyes up')],
};

withFreshPhone();
beforeEach(() => (videoFiles.durationSec = HOUR));

function serveCloseUp(state: CloseUp['state'], more: Partial<CloseUp> = {}): void {
  fakeServer.on(followApi.closeUp, {
    state,
    views: [],
    key: null,
    reason: null,
    severalHorses: false,
    ...more,
  });
}

function serve(more: Partial<RideFields>): void {
  const fields = { rideDate: '2026-05-04', videoKey, playable: true, ...more };
  const items = [{ kind: 'ride' as const, recordId: rideId, version: 1, deleted: false, fields }];
  fakeServer.on(recordsApi.pull, { items, nextCursor: '1', more: false });
  fakeServer.on(replaysApi.get, REPLAY);
  fakeServer.on(mediaApi.link, ({ query }) => ({
    url: `/media/${query.copy ?? 'wide'}/file`,
    expiresAt: new Date().toISOString(),
    video: { width: 1280, height: 720, fps: 30, durationSec: HOUR },
  }));
}

async function openPlayer(fields: Partial<RideFields>, play?: string): Promise<void> {
  serve(fields);
  const params = { rideId, play };
  await renderScreen(RidePlayerScreen, { name: 'RidePlayer', params, wrapper: JournalProvider });
  await layOutPicture();
}

const copies = () => videoPlayers.at(-1)?.sources.map((url) => url.split('/').at(-2));

it('makes a close-up of an older ride only when asked, and moves to it without losing its place', async () => {
  await openPlayer({});
  await press('Speed 1×');
  await press('Play');
  await pass(4000);
  expect(fakeServer.calls(followApi.closeUp)).toEqual([]);
  serveCloseUp('pending');
  await press('Make a close-up');
  expect(screen.getByText(/^Looking for the horse/)).toBeOnTheScreen();

  serveCloseUp('ready');
  await pass(4000);
  expect(screen.getByRole('radio', { name: 'Close-up' })).toBeChecked();
  expect(copies()).toEqual(['wide', 'close']);
  expect(videoPlayers.at(-1)).toMatchObject({
    playing: true,
    playbackRate: 0.5,
    currentTime: expect.closeTo(4, 0),
  });
});

it('offers nothing on a ride that needs no close-up', async () => {
  serveCloseUp('none', { reason: 'not_needed' });
  await openPlayer({ closeUp: 'none' });
  expect(screen.queryByText(/close-up/i)).toBeNull();
});

it('opens on the close-up, and takes the tap on another horse from the wide view', async () => {
  serveCloseUp('ready', { severalHorses: true });
  await openPlayer({ closeUp: 'ready' });
  expect(copies()).toEqual(['close']);
  await press('Choose the horse to follow');
  await layOutPicture();
  expect(copies()).toEqual(['close', 'wide']);
  const nativeEvent = { locationX: 80, locationY: 135 };
  fireEvent(screen.getByRole('img', { name: 'Tap your horse' }), 'responderRelease', {
    nativeEvent,
  });
  fakeServer.on(followApi.choose, {
    state: 'pending',
    views: [],
    key: null,
    reason: null,
    severalHorses: true,
  });
  await press('Follow this horse');
  expect(fakeServer.calls(followApi.choose)).toMatchObject([{ body: { x: 0.25, y: 0.75 } }]);
  expect(screen.getByText(/^Looking for the horse/)).toBeOnTheScreen();
});

it('plays a mark of an hour’s replay from 10 s before it, and skips by seconds while playing', async () => {
  await openPlayer({ replay: true, lessonId }, id('b2'));
  expect(videoPlayers.at(-1)).toMatchObject({
    playing: true,
    currentTime: expect.closeTo(2990, 0),
  });
  expect(screen.getByTestId('mark-words')).toHaveTextContent(/To fix\s+Eyes up/);
  await press('Back 10 seconds');
  expect(videoPlayers.at(-1)?.currentTime).toBeCloseTo(2980, 0);
  expect(screen.queryByTestId('mark-words')).toBeNull();
});

it('plays the coach the highlights in turn', async () => {
  serve({});
  serveCloseUp('none', { reason: 'not_needed' });
  const params = { lessonId, play: 'highlights' };
  await renderScreen(ReplayScreen, { name: 'Replay', params, role: 'provider' });
  await layOutPicture();
  expect(screen.getByTestId('mark-words')).toHaveTextContent(/1 of 2.*Inside rein/);
  await press('Next highlight');
  expect(screen.getByTestId('mark-words')).toHaveTextContent(/2 of 2.*Eyes up/);
  await pass(16_000);
  expect(videoPlayers.at(-1)).toMatchObject({
    playing: false,
    currentTime: expect.closeTo(3005, 0),
  });
});

it('asks for the same clip again after a lost answer', async () => {
  serve({ replay: true, lessonId, coachName: 'A'.repeat(80) });
  fakeServer.on(clipsApi.cut, () => {
    throw new Error('The answer is lost');
  });
  const params = { rideId, atSec: 750 };
  await renderScreen(CutRideScreen, { name: 'CutRide', params, wrapper: JournalProvider });
  await press('End 5 seconds later');
  for (let tries = 0; tries < 2; tries += 1) {
    await press('Save as a ride');
    await pass(1000);
  }
  const [first, second] = fakeServer.calls(clipsApi.cut).map(({ body }) => body);
  expect(first).toMatchObject({
    startSec: 750,
    endSec: 875,
    title: expect.stringMatching(/^Lesson with A+ · 12:30–14:35$/),
  });
  expect(first?.title?.length).toBeLessThanOrEqual(80);
  expect(second).toEqual(first);
});
