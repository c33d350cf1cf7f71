import { Refusal } from '@railside/domain/core';
import { critiquesApi, type HeldSegment } from '@railside/domain/critiques';
import { followApi } from '@railside/domain/media';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { queryClient, refetchFrom } from '../../src/api/queryClient';
import { CritiqueDraftsProvider } from '../../src/services/critiques/CritiqueDrafts';
import { draftedCritiques, draftFiles } from '../../src/device/storage/draftFiles';
import { NO_PEERS } from '../../src/lib/journal/peers';
import { Draft } from '../../src/lib/narration/draft';
import { navigationRef, Stack } from '../../src/shell/Navigation';
import { CritiqueScreen } from '../../src/screens/critiques/CritiqueScreen';
import { QueueScreen } from '../../src/screens/critiques/QueueScreen';
import { StudioScreen, StudioSendScreen } from '../../src/screens/critiques/studio/StudioScreen';
import { setAppState } from '../fakes/appState';
import { audio } from '../fakes/audio';
import { disk } from '../fakes/fileSystem';
import { phoneSystem } from '../fakes/phoneSystem';
import { videoPlayers } from '../fakes/video';
import { fakeServer, renderScreen, testSession } from '../render';
import { CRITIQUE_ID, layOutPicture, pass, press, testCritique, withFreshPhone } from './data';
import firstRelease from './draft-0.1.0.json';

const userId = testSession('provider').user.id;
const files = draftFiles(userId, CRITIQUE_ID);
const SUMMARY = 'Sit deeper into the stop, and keep your eyes up.';
const params = { critiqueId: CRITIQUE_ID };
const DELIVERED = testCritique({
  status: 'delivered',
  deliveredAt: new Date().toISOString(),
  expiresAt: null,
  summary: SUMMARY,
});

withFreshPhone();

/** The library's own helper sends no touch events, so a pinch calls these in a phone's order. */
type Touches = Record<
  'onTouchesDown' | 'onTouchesMove' | 'onBegin' | 'onFinalize',
  (event: object) => void
>;

function CritiqueAndStudio(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Critique" component={CritiqueScreen} initialParams={params} />
      <Stack.Screen name="Studio" component={StudioScreen} />
      <Stack.Screen name="StudioSend" component={StudioSendScreen} />
    </Stack.Navigator>
  );
}

function takeVoice(held: HeldSegment[] = []): void {
  fakeServer.on(critiquesApi.voice, () => ({ items: held, nextCursor: null }));
  fakeServer.on(critiquesApi.putVoice, ({ params: { segmentId: id }, query }) => {
    held.push({ id, durationSec: 1, recordedOn: query.recordedOn ?? null });
    return { id, durationSec: 1 };
  });
}

function refuseVoice(code: string): void {
  fakeServer.on(critiquesApi.voice, () => {
    throw new Refusal(409, code, code);
  });
}

function loseSignal(): void {
  fakeServer.on(critiquesApi.voice, () => {
    throw new Error('No signal');
  });
}

async function openCritique(held?: HeldSegment[]): Promise<void> {
  fakeServer.on(critiquesApi.get, testCritique({ status: 'in_review' }));
  takeVoice(held);
  await renderScreen(CritiqueAndStudio, { role: 'provider', wrapper: CritiqueDraftsProvider });
}

async function openStudio(): Promise<void> {
  await openCritique();
  await press('Continue in the studio');
  await layOutPicture();
}

/** Leaves the disk as it is at this moment, with none of the saving that a tidy exit does. */
async function killApp(): Promise<void> {
  const survivors = new Map(disk.files);
  screen.unmount();
  await pass(100);
  queryClient.clear();
  disk.files.clear();
  for (const [uri, bytes] of survivors) disk.files.set(uri, bytes);
}

/** The whole seconds of sound in each segment that the draft on disk names. */
async function savedVoice(): Promise<number[]> {
  const { segments } = (await Draft.open(files)).state.get().take;
  return Promise.all(segments.map(async ({ id }) => Math.floor(await files.voiceSec(id))));
}

async function sendWithNoSignal(): Promise<void> {
  await openStudio();
  await press('Record voice');
  await pass(2000);
  loseSignal();
  await press('Finish');
  fireEvent.changeText(
    await screen.findByLabelText('Summary'),
    'Sit deeper into the stpo, and so on.',
  );
  await press('Send critique');
  await screen.findByText('Waiting to send');
}

function draw(): void {
  act(() =>
    fireGestureHandler(getByGestureTestId('drawing'), [
      { x: 80, y: 45 },
      { x: 90, y: 50, translationX: 10 },
      { x: 160, y: 90, translationX: 80 },
      { x: 160, y: 90, translationX: 80 },
    ]),
  );
}

it('records AAC over a muted ride, ties drawings to the picture, and delivers after a lost answer', async () => {
  await openStudio();
  await press('Record voice');
  expect(audio.mode).toMatchObject({ allowsRecording: true, interruptionMode: 'mixWithOthers' });
  expect(audio.recorder?.options).toMatchObject({ extension: '.aac', directory: 'document' });
  expect(videoPlayers.at(-1)).toMatchObject({ muted: true, audioMixingMode: 'mixWithOthers' });

  await press('Speed 1×');
  expect(videoPlayers.at(-1)?.playing).toBe(false);
  await press('Play');
  await pass(2000);
  draw();
  await pass(1000);
  await press('Finish');

  fakeServer.on(critiquesApi.deliver, () => {
    fakeServer.on(critiquesApi.get, DELIVERED);
    refuseVoice('critique_status');
    throw new Error('The answer is lost');
  });
  fireEvent.changeText(await screen.findByLabelText('Summary'), SUMMARY);
  await press('Send critique');
  await pass(3500);
  expect(screen.getByText('Critique sent')).toBeOnTheScreen();
  await pass(5000);

  expect(fakeServer.calls(critiquesApi.deliver).map(({ body }) => body)).toMatchObject([
    {
      summary: SUMMARY,
      playback: [{ rate: 0 }, { rate: 0.5 }, { rate: 0 }],
      annotations: [
        {
          shape: 'arrow',
          pausedAtSec: expect.closeTo(1, 0),
          points: [
            [0.25, 0.25],
            [0.5, 0.5],
          ],
        },
      ],
    },
  ]);
  expect([await draftedCritiques(userId), disk.files.size]).toEqual([[], 0]);
  expect(navigationRef.getCurrentRoute()?.name).toBe('Critique');
  expect(audio.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
});

it('keeps the voice through a silence, a call, a lock and leaving the screen', async () => {
  await openStudio();
  await press('Record voice');
  await pass(20_000);
  audio.levelDb = -60;
  await pass(1500);
  expect(await savedVoice()).toEqual([20, 1]);

  audio.recorder?.pauseForSystem();
  await pass(100);
  expect(screen.getByText(/^Recording was interrupted/)).toBeOnTheScreen();

  await press('Resume voice');
  await pass(1000);
  act(() => setAppState('background'));
  await pass(100);
  await act(() => phoneSystem.unlock());
  expect(await savedVoice()).toHaveLength(3);

  await press('Resume voice');
  await pass(1000);
  screen.unmount();
  await pass(100);
  queryClient.clear();
  await openStudio();
  expect(screen.getByText('Paused 0:23')).toBeOnTheScreen();
  expect(await savedVoice()).toEqual([20, 1, 1, 1]);
});

it("keeps the voice through a reset of iOS's media services, while recording or paused", async () => {
  await openStudio();
  await press('Record voice');
  await pass(5500);
  await audio.recorder?.resetMediaServices();
  await pass(100);
  expect(screen.getByText(/^Recording was interrupted/)).toBeOnTheScreen();
  await audio.recorder?.resetMediaServices();
  expect(await savedVoice()).toEqual([5]);
});

it('keeps recording when the signal returns and everything else is fetched again', async () => {
  await openStudio();
  await press('Record voice');
  await pass(1000);
  await act(() => refetchFrom([]));
  await pass(1000);
  await press('Pause voice');
  expect(await savedVoice()).toEqual([2]);
});

it('leaves the draft alone while another tab holds it', async () => {
  jest.spyOn(NO_PEERS, 'exclusive').mockImplementationOnce(() => new Promise(() => undefined));
  await openCritique();
  await press('Continue in the studio');
  await pass(1100);
  expect(screen.getByText('This critique is open in another tab')).toBeOnTheScreen();
});

it('takes no drawing on a frame that has not arrived, and says that it is loading', async () => {
  await openStudio();
  Object.assign(videoPlayers.at(-1) ?? {}, { status: 'loading' });
  await press('Next frame');
  await pass(500);
  draw();
  expect(screen.getByText('Loading the video')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('stays to say so when Finish cannot save the last words', async () => {
  await openStudio();
  await press('Record voice');
  await pass(1000);
  audio.diskFull = true;
  await pass(3000);
  await press('Finish');
  expect(
    screen.getByText(/^Recording stopped.*saved up to 0:01. About 3 seconds were lost.$/),
  ).toBeOnTheScreen();
});

it('cannot submit without the microphone, says why, and links to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  audio.granted = false;
  await openStudio();
  await press('Record voice');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  await press('Finish');
  fireEvent.changeText(await screen.findByLabelText('Summary'), SUMMARY);
  await press('Send critique');
  expect(screen.getByText('Railside needs the microphone')).toBeOnTheScreen();
  expect(screen.getByText('Record your voice before sending.')).toBeOnTheScreen();
  expect((await Draft.open(files)).state.get()).toMatchObject({
    notes: { summary: SUMMARY },
    send: null,
  });
});

it('keeps 70 s of fluent speech and its drawing through a killed app, and previews it as M4A', async () => {
  await openStudio();
  await press('Record voice');
  for (let word = 0; word < 69; word += 1) {
    audio.levelDb = -40;
    await pass(200);
    audio.levelDb = -12;
    await pass(800);
  }
  draw();
  await pass(1000);
  await killApp();

  await openStudio();
  expect(screen.getByText('Paused 1:10')).toBeOnTheScreen();
  expect(
    screen.getByText(/^The studio closed.*up to 1:10. About a second was lost.$/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  await press('Finish');
  await pass(200);
  const played = disk.files.get(audio.players.at(-1)?.uri ?? '') ?? [];
  expect(Buffer.from(played).toString('latin1', 4, 12)).toBe('ftypM4A ');
  const sent = fakeServer.calls(critiquesApi.putVoice).map(({ query }) => query);
  expect(sent).toEqual([{ recordedOn: Platform.OS }]);
});

it('opens a draft from release 0.1.0 whole, and sends it', async () => {
  const folder = new Directory(Paths.document, 'critique-drafts', userId, CRITIQUE_ID);
  folder.create({ intermediates: true });
  for (const [name, content] of Object.entries(firstRelease)) {
    await new File(folder, name).write(
      typeof content === 'string' ? content : JSON.stringify(content),
    );
  }
  await openStudio();
  expect(screen.getByText('Paused 0:25')).toBeOnTheScreen();
  expect(screen.getByText('Draft saved on this device')).toBeOnTheScreen();
  expect(videoPlayers.at(-1)?.currentTime).toBeCloseTo(29.5, 1);

  fakeServer.on(critiquesApi.deliver, DELIVERED);
  await press('Finish');
  await press('Send critique');
  await screen.findByText('Critique sent');
  const { segments, playback, annotations } = firstRelease['take.json'];
  expect(fakeServer.calls(critiquesApi.deliver).map(({ body }) => body)).toEqual([
    { segments, playback, annotations, summary: SUMMARY, homework: ['Eyes up'] },
  ]);
  expect(fakeServer.calls(critiquesApi.putVoice)).toHaveLength(2);
});

it('goes back from the preview to the studio, and sends the corrected text from another screen', async () => {
  await sendWithNoSignal();
  fireEvent.changeText(screen.getByLabelText('Summary'), SUMMARY);
  await press('Add an item');
  await press('Add an item');
  fireEvent.changeText(await screen.findByLabelText('Item 2'), 'Eyes up');
  await press('Back');
  expect(screen.getByText(/^Waiting to send. If you record more/)).toBeOnTheScreen();
  // What Android's own button does.
  act(() => navigationRef.goBack());
  expect(navigationRef.getCurrentRoute()?.name).toBe('Critique');
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();

  takeVoice();
  fakeServer.on(critiquesApi.deliver, DELIVERED);
  await pass(60_000);
  expect(fakeServer.calls(critiquesApi.deliver).map(({ body }) => body)).toMatchObject([
    { summary: SUMMARY, homework: ['Eyes up'] },
  ]);
});

it('says in the queue, after a restart, that a send waits and then that its request expired', async () => {
  const page = { items: [testCritique({ status: 'in_review' })], nextCursor: null };
  fakeServer.on(critiquesApi.queue, page);
  await sendWithNoSignal();
  await killApp();
  fakeServer.on(critiquesApi.list, { items: [], nextCursor: null });
  await renderScreen(QueueScreen, {
    name: 'Queue',
    role: 'provider',
    wrapper: CritiqueDraftsProvider,
  });
  await screen.findByText('Waiting to send');

  fakeServer.on(critiquesApi.queue, { items: [], nextCursor: null });
  fakeServer.on(critiquesApi.get, testCritique({ status: 'expired', expiresAt: null }));
  refuseVoice('critique_expired');
  await pass(30_000);
  expect(
    screen.getByText('The request closed before this device could send it.'),
  ).toBeOnTheScreen();
  await press('Discard draft');
  await press('Discard');
  expect(await draftedCritiques(userId)).toEqual([]);
});

it('says on a second device where the draft is', async () => {
  await openCritique([{ id: CRITIQUE_ID, durationSec: 130, recordedOn: 'web' }]);
  await screen.findByText('Your draft is in a web browser');
  await press('Continue in the studio');
  await layOutPicture();
  expect(screen.getByText(/^It has at least 2:10 of voice/)).toBeOnTheScreen();
  expect(fakeServer.calls(critiquesApi.deleteVoice)).toEqual([]);
});

it.each([
  ['never typed in', [undefined], []],
  ['typed in and cleared', [''], []],
  ['of spaces', ['  '], []],
  ['after a full one', ['Eyes up', undefined], ['Eyes up']],
  ['among others', [undefined, undefined, 'Eyes up', undefined], ['Eyes up']],
])('sends with a homework line %s left out', async (_, lines, homework) => {
  await openStudio();
  await press('Record voice');
  await pass(2000);
  await press('Finish');
  for (const [index, line] of lines.entries()) {
    await press('Add an item');
    const field = screen.getByLabelText(`Item ${index + 1}`);
    if (line !== undefined) for (const text of ['E', line]) fireEvent.changeText(field, text);
    fireEvent(field, 'blur');
  }
  fireEvent.changeText(screen.getByLabelText('Summary'), SUMMARY);
  fakeServer.on(critiquesApi.deliver, DELIVERED);
  await press('Send critique');
  await pass(500);
  expect(fakeServer.calls(critiquesApi.deliver).map(({ body }) => body.homework)).toEqual([
    homework,
  ]);
});

it('records over the close-up and pinches without drawing, through a killed app', async () => {
  const closeUp = { key: CRITIQUE_ID, width: 1280, height: 720, fps: 30, durationSec: 60 };
  const ready = { state: 'ready', views: [], key: closeUp.key, reason: null, severalHorses: false };
  fakeServer.on(followApi.closeUp, { ...ready, state: 'ready' });
  fakeServer.on(critiquesApi.holdCloseUp, closeUp);
  await openStudio();
  await press('Make a close-up');
  fireEvent.press(await screen.findByRole('radio', { name: 'Close-up' }));
  await pass(100);
  await layOutPicture();
  await press('Record voice');
  expect(screen.queryByRole('radio', { name: 'Close-up' })).toBeNull();

  await press('Play');
  const pad = (getByGestureTestId('drawing') as unknown as { config: Touches }).config;
  const fingers = (...xs: number[]) => ({ allTouches: xs.map((x) => ({ x, y: 45 })) });
  act(() => {
    pad.onTouchesDown(fingers(70));
    pad.onBegin({ x: 70, y: 45 });
    pad.onTouchesDown(fingers(70, 90));
    pad.onTouchesMove(fingers(60, 100));
    pad.onFinalize({});
  });
  await pass(2000);
  expect(videoPlayers.at(-1)?.playing).toBe(true);
  draw();
  await pass(2000);
  await killApp();

  await openStudio();
  expect(screen.getByText('2×')).toBeOnTheScreen();
  expect(videoPlayers.at(-1)?.sources).toEqual([expect.stringContaining(closeUp.key)]);
  fakeServer.on(critiquesApi.deliver, DELIVERED);
  await press('Finish');
  fireEvent.changeText(await screen.findByLabelText('Summary'), SUMMARY);
  await press('Send critique');
  await screen.findByText('Critique sent');
  expect(fakeServer.calls(critiquesApi.deliver)[0]?.body).toMatchObject({
    videoKey: closeUp.key,
    zoom: [{ x: 0.375, y: 0.375, scale: 2 }],
    annotations: [
      {
        points: [
          [0.25, 0.25],
          [0.375, 0.375],
        ],
      },
    ],
  });
});
