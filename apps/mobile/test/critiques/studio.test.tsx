import { critiquesApi } from '@railside/domain/critiques';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { queryClient, refetchFrom } from '../../src/api/queryClient';
import { draftedCritiques, draftFiles } from '../../src/device/draftFiles';
import { NO_PEERS } from '../../src/lib/journal/peers';
import { Draft } from '../../src/lib/narration/draft';
import { StudioScreen } from '../../src/screens/critiques/studio/StudioScreen';
import { setAppState } from '../fakes/appState';
import { audio } from '../fakes/audio';
import { phoneSystem } from '../fakes/phoneSystem';
import { videoPlayers } from '../fakes/video';
import { fakeServer, renderScreen, testSession } from '../render';
import { CRITIQUE_ID, layOutPicture, pass, press, testCritique, withFreshPhone } from './data';

const userId = testSession('provider').user.id;
const files = draftFiles(userId, CRITIQUE_ID);
const SUMMARY = 'Sit deeper into the stop, and keep your eyes up.';

withFreshPhone();

async function openStudio(): Promise<void> {
  const held = new Set<string>();
  fakeServer.on(critiquesApi.get, testCritique({ status: 'in_review' }));
  fakeServer.on(critiquesApi.voice, () => ({
    items: [...held].map((id) => ({ id, durationSec: 1 })),
    nextCursor: null,
  }));
  fakeServer.on(critiquesApi.putVoice, ({ params: { segmentId: id } }) => {
    held.add(id);
    return { id, durationSec: 1 };
  });
  const params = { critiqueId: CRITIQUE_ID };
  await renderScreen(StudioScreen, { name: 'Studio', params, role: 'provider' });
  await layOutPicture();
}

/** What the recorder wrote into each segment that the draft on disk names. */
async function savedVoice(): Promise<string[]> {
  const { segments } = (await Draft.open(files)).state.get().take;
  return Promise.all(
    segments.map(async ({ id }) => Buffer.from(await files.voiceBytes(id)).toString()),
  );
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
  expect(audio.recorder?.options).toMatchObject({ extension: '.m4a', directory: 'document' });
  expect(videoPlayers[0]).toMatchObject({ muted: true, audioMixingMode: 'mixWithOthers' });

  await press('Speed 1×');
  expect(videoPlayers[0]?.playing).toBe(false);
  await press('Play');
  await pass(2000);
  draw();
  await pass(1000);
  await press('Finish');

  const delivered = testCritique({ status: 'delivered' });
  fakeServer.on(critiquesApi.deliver, () => {
    fakeServer.on(critiquesApi.get, delivered);
    throw new Error('The answer is lost');
  });
  fireEvent.changeText(await screen.findByLabelText('Summary'), SUMMARY);
  await press('Send critique');
  await screen.findByText('Critique sent');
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
  expect(await draftedCritiques(userId)).toEqual([]);
  expect(audio.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
});

it('keeps the voice through a silence, a call, a lock and leaving the screen', async () => {
  await openStudio();
  await press('Record voice');
  await pass(20_000);
  audio.levelDb = -60;
  await pass(1500);
  expect(await savedVoice()).toEqual([expect.stringMatching(/^voice of 20\d{3} ms$/)]);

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
  expect(await savedVoice()).toEqual(Array(4).fill(expect.stringMatching(/^voice of /)));
});

it('keeps recording when the signal returns and everything else is fetched again', async () => {
  await openStudio();
  await press('Record voice');
  await pass(1000);
  await act(() => refetchFrom([]));
  await pass(1000);
  await press('Pause voice');
  expect(await savedVoice()).toEqual([expect.stringMatching(/^voice of 2\d{3} ms$/)]);
});

it('leaves the draft alone while another tab holds it', async () => {
  jest.spyOn(NO_PEERS, 'exclusive').mockImplementationOnce(() => new Promise(() => undefined));
  fakeServer.on(critiquesApi.get, testCritique({ status: 'in_review' }));
  const params = { critiqueId: CRITIQUE_ID };
  await renderScreen(StudioScreen, { name: 'Studio', params, role: 'provider' });
  await pass(1100);
  expect(screen.getByText('This critique is open in another tab')).toBeOnTheScreen();
});

it('takes no drawing on a frame that has not arrived, and says that it is loading', async () => {
  await openStudio();
  Object.assign(videoPlayers[0] ?? {}, { status: 'loading' });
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
  Object.assign(audio.recorder ?? {}, { stop: () => Promise.reject(new Error('No space')) });
  await press('Finish');
  expect(screen.getByText(/^The microphone stopped working/)).toBeOnTheScreen();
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
  expect(fakeServer.calls(critiquesApi.voice)).toEqual([]);
  expect((await Draft.open(files)).state.get().notes.summary).toBe(SUMMARY);
});
