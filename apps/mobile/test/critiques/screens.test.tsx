import { Refusal } from '@railside/domain/core';
import { critiquesApi, type CritiqueDetail } from '@railside/domain/critiques';
import { providersApi } from '@railside/domain/providers';
import { recordsApi } from '@railside/domain/records';
import { walletApi } from '@railside/domain/wallet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { invalidate } from '../../src/api/queryClient';
import { JournalProvider } from '../../src/services/journal/JournalProvider';
import { CritiqueScreen } from '../../src/screens/critiques/CritiqueScreen';
import { QueueScreen } from '../../src/screens/critiques/QueueScreen';
import { RequestCritiqueScreen } from '../../src/screens/critiques/RequestCritiqueScreen';
import { audio } from '../fakes/audio';
import { videoPlayers } from '../fakes/video';
import { listed, profile } from '../providers/fixtures';
import { fakeServer, renderScreen } from '../render';
import { CRITIQUE_ID, layOutPicture, pass, press, testCritique, withFreshPhone } from './data';

withFreshPhone();

function openCritique(
  role: 'rider' | 'provider',
  change: Partial<CritiqueDetail>,
): ReturnType<typeof renderScreen> {
  fakeServer.on(critiquesApi.get, testCritique(change));
  return renderScreen(CritiqueScreen, {
    name: 'Critique',
    params: { critiqueId: CRITIQUE_ID },
    role,
  });
}

it('leads a rider short of credits to buy more, and keeps their questions', async () => {
  const { rideId, rideDate, questions } = testCritique();
  const fields = { rideDate, uploadState: 'uploaded' } as const;
  fakeServer.on(recordsApi.pull, {
    items: [{ kind: 'ride', recordId: String(rideId), fields, version: 1, deleted: false }],
    nextCursor: '1',
    more: false,
  });
  fakeServer.on(providersApi.get, listed);
  fakeServer.on(critiquesApi.list, { items: [], nextCursor: null });
  fakeServer.on(walletApi.wallet, { balance: 5, held: 0, available: 5 });
  fakeServer.on(critiquesApi.request, () =>
    Promise.reject(new Refusal(402, 'not_enough_credits', '')),
  );
  const { navigated } = await renderScreen(RequestCritiqueScreen, {
    name: 'RequestCritique',
    params: { providerId: listed.id },
    wrapper: JournalProvider,
  });
  await pass(500);
  fireEvent.changeText(screen.getByLabelText('Your questions'), questions);
  await press('Send request');
  expect(screen.getByText('Not enough credits')).toBeOnTheScreen();
  expect(screen.getByText(/You need 15 more/)).toBeOnTheScreen();
  await press('Buy credits');
  expect(navigated).toEqual([['BuyCredits', undefined]]);

  fakeServer.on(walletApi.wallet, { balance: 55, held: 0, available: 55 });
  await act(() => invalidate('wallet'));
  await press('Send request');
  expect(fakeServer.calls(critiquesApi.request)[1]?.body).toMatchObject({ rideId, questions });
});

it('offers the other rides when the one chosen has since been deleted', async () => {
  const fields = { rideDate: '2026-05-04', uploadState: 'uploaded' } as const;
  const recordId = String(testCritique().rideId);
  fakeServer.on(recordsApi.pull, {
    items: [{ kind: 'ride', recordId, fields, version: 1, deleted: false }],
    nextCursor: '1',
    more: false,
  });
  fakeServer.on(providersApi.get, listed);
  fakeServer.on(critiquesApi.list, { items: [], nextCursor: null });
  fakeServer.on(critiquesApi.request, testCritique());
  await renderScreen(RequestCritiqueScreen, {
    name: 'RequestCritique',
    params: { providerId: listed.id, rideId: CRITIQUE_ID },
    wrapper: JournalProvider,
  });
  await pass(500);
  await press('Choose a ride');
  fireEvent.press(await screen.findByText(/May 4/));
  await pass(1000);
  await press('Send request');
  expect(fakeServer.calls(critiquesApi.request)).toMatchObject([{ body: { rideId: recordId } }]);
});

it('tells a suspended provider why their queue is empty', async () => {
  fakeServer.on(critiquesApi.queue, { items: [], nextCursor: null });
  fakeServer.on(providersApi.mine, {
    profile: { ...profile, status: 'suspended', statusReason: 'Your licence has lapsed.' },
  });
  await renderScreen(QueueScreen, { name: 'Queue', role: 'provider' });
  expect(await screen.findByText('Your licence has lapsed.')).toBeOnTheScreen();
  expect(screen.queryByText('Your queue is clear')).toBeNull();
});

it('lists the queue with each request’s questions and time left', async () => {
  fakeServer.on(critiquesApi.queue, { items: [testCritique()], nextCursor: null });
  await renderScreen(QueueScreen, { name: 'Queue', role: 'provider' });
  expect(await screen.findByTestId('critique-row')).toHaveTextContent(
    /Test Rider.*leaning forward.*30 h left/,
  );
  jest.setSystemTime(Date.now() + 3_600_000);
  await pass(1000);
  expect(screen.getByText('29 h left')).toBeOnTheScreen();
});

it('declines only with a reason', async () => {
  fakeServer.on(critiquesApi.decline, testCritique({ status: 'declined', expiresAt: null }));
  await openCritique('provider', {});
  await press('Decline');
  await press('Decline request');
  expect(screen.getByText('This is needed.')).toBeOnTheScreen();
  await press('No time');
  await press('Decline request');
  expect(fakeServer.calls(critiquesApi.decline)).toMatchObject([
    { body: { reason: "I'm fully booked this week." } },
  ]);
});

it('shows a rider why they were declined, and offers the ride to someone else', async () => {
  const { navigated } = await openCritique('rider', {
    status: 'declined',
    expiresAt: null,
    declineReason: 'Away.',
  });
  await press('Ask someone else');
  expect(screen.getByText('Away.')).toBeOnTheScreen();
  expect(navigated).toEqual([
    ['RequestCritique', { rideId: testCritique().rideId, insteadOf: CRITIQUE_ID }],
  ]);
});

it.each([
  ['unanswered', 'Expired', "Test Trainer didn't answer in time"],
  ['withdrawn', 'Withdrawn', 'You withdrew this request'],
  ['handed_back', 'Handed back', 'Test Trainer handed this ride back'],
  ['suspended', 'Cancelled', 'Test Trainer is no longer available'],
  ['provider_left', 'Cancelled', 'The provider closed their account'],
  ['blocked', 'Cancelled', 'You and Test Trainer can no longer work together'],
] as const)('tells a rider the true cause of an expiry: %s', async (expiryCause, pill, words) => {
  await openCritique('rider', { status: 'expired', expiresAt: null, expiryCause });
  expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(screen.getByText(pill)).toBeOnTheScreen();
  expect(screen.queryByText('Withdraw request')).toBeNull();
});

it('says so when the studio is opened just before a withdrawal', async () => {
  fakeServer.on(critiquesApi.withdraw, () =>
    Promise.reject(new Refusal(409, 'critique_started', '')),
  );
  await openCritique('rider', { status: 'accepted' });
  await press('Withdraw request');
  fakeServer.on(critiquesApi.get, testCritique({ status: 'in_review' }));
  await press('Withdraw');
  expect(screen.getByText(/The provider has started on it/)).toBeOnTheScreen();
  expect(screen.queryByText('Withdraw request')).toBeNull();
});

it('plays a critique on the phone’s players, led by the voice, through an expired link', async () => {
  fakeServer.on(critiquesApi.narration, {
    requestId: CRITIQUE_ID,
    audioKey: 'voice',
    durationSec: 10,
    playback: [
      { t: 0, rideSec: 11, rate: 0.5 },
      { t: 2, rideSec: 12.017, rate: 0 },
    ],
    annotations: [
      {
        tStart: 3,
        tEnd: 9,
        pausedAtSec: 12.017,
        shape: 'line',
        color: '#FF005E',
        points: [
          [0, 0],
          [1, 1],
        ],
      },
    ],
  });
  await openCritique('rider', {
    status: 'delivered',
    expiresAt: null,
    deliveredAt: new Date().toISOString(),
  });
  await layOutPicture();
  const [video] = videoPlayers;
  const drawn = (): unknown[] =>
    screen.UNSAFE_queryAllByProps({ color: '#FF005E' }).map(({ props }) => props.path);
  expect(audio.players[0]?.options).toEqual({ keepAudioSessionActive: true });

  await press('Play');
  await pass(950);
  expect([video?.playing, video?.currentTime, drawn()]).toEqual([
    true,
    expect.closeTo(11.5, 1),
    [],
  ]);

  Object.assign(video ?? {}, { status: 'error' });
  await pass(3000);
  expect(new Set(video?.sources).size).toBe(2);
  expect([video?.playing, video?.frame]).toEqual([false, 360]);
  expect(drawn()).toEqual(['M0.0 0.0L320.0 180.0']);

  Object.assign(video ?? {}, { status: 'loading' });
  await pass(500);
  expect(drawn()).toEqual([]);
  expect(screen.getByText('Loading the video')).toBeOnTheScreen();

  // As iOS does on being unlocked.
  const [voice] = audio.players;
  await press('Pause');
  voice?.play();
  voice?.emit('playbackStatusUpdate', { playing: true });
  expect(voice?.playing).toBe(false);
});
