import { MINUTE } from '@railside/domain/core';
import { lessonsApi, type Lesson, type Seat } from '@railside/domain/lessons';
import { replaysApi, type Replay } from '@railside/domain/replays';
import { NEVER_MUTED, roomsApi, UNDECIDED, type SeatStatus } from '@railside/domain/rooms';
import { accountsApi } from '@railside/domain/accounts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { LessonsProvider } from '../../src/services/lessons/LessonsProvider';
import * as keepAwake from '../../src/device/background/keepAwake';
import { CameraGovernor } from '../../src/lib/call/detail';
import { ArenaCheckScreen } from '../../src/screens/call/ArenaCheckScreen';
import { CallEnded } from '../../src/screens/call/room/CallEnded';
import { RoomScreen } from '../../src/screens/call/RoomScreen';
import { setAppState } from '../fakes/appState';
import { backgroundService } from '../fakes/backgroundService';
import { answerAndroidPrompts, hardware } from '../fakes/callHardware';
import { otherSound } from '../fakes/inCallManager';
import { SDP, webrtc } from '../fakes/webrtcModule';
import { FakeWebSocket } from '../fakes/webSocket';
import { fakeServer, renderScreen, testSession } from '../render';

// The library logs each of its steps.
jest.mock('react-native-webrtc/src/Logger');

const android = Platform.OS === 'android';
const now = Date.now();
const lesson = {
  id: '00000000-0000-4000-8000-0000000000aa',
  roomName: 'room',
  riderName: 'Test Rider',
  providerName: 'Test Trainer',
  startAt: new Date(now).toISOString(),
  durationMin: 30,
  reason: null,
} as Lesson;
const status: SeatStatus = {
  muted: false,
  muteSetAt: 0,
  riderMute: NEVER_MUTED,
  picture: 'full',
  voiceOnly: false,
  paused: false,
  interrupted: false,
  battery: 0.64,
  charging: false,
  signal: 'good',
  replay: { recorder: 'idle', stoppedAt: 0 },
  deaf: false,
  ear: 'camera',
  flips: 0,
  wantsDetail: false,
};

const track = (kind: string) => [...webrtc.tracks.values()].find((open) => open.kind === kind);
/** The lesson's own connection, and not an end of the phone's call to itself. */
const peer = () => [...webrtc.peers.values()].find(({ relayed }) => relayed);
const press = (name: string): void => fireEvent.press(screen.getByRole('button', { name }));

function socket(): FakeWebSocket {
  const last = FakeWebSocket.all.at(-1);
  if (!last) throw new Error('No socket has been opened.');
  return last;
}

function expectSent(message: object): Promise<void> {
  return waitFor(() =>
    expect(socket().sent).toEqual(expect.arrayContaining([expect.objectContaining(message)])),
  );
}

async function openRoom(seat: Seat): Promise<void> {
  const role = seat === 'coach' ? 'provider' : 'rider';
  fakeServer.on(accountsApi.refresh, { ...testSession(role), accessToken: 'access-2' });
  await renderScreen(RoomScreen, {
    name: 'Room',
    params: { lessonId: lesson.id, seat },
    role,
    wrapper: LessonsProvider,
  });
  await waitFor(socket);
}

/** Opens the room, lets the phone in, and plays the other end of its call. */
async function goLive(seat: Seat): Promise<void> {
  await openRoom(seat);
  const clock = { now, startAt: now, endAt: now + 30 * MINUTE, closesAt: now + 35 * MINUTE };
  const other = {
    from: seat === 'coach' ? 'camera' : 'coach',
    to: seat,
    session: 'other',
    negotiation: 1,
  };
  await act(async () => {
    socket().accept();
    socket().deliver({
      type: 'joined',
      seat,
      clock,
      mute: NEVER_MUTED,
      standing: UNDECIDED,
      ice: { iceServers: [], iceTransportPolicy: 'relay' },
    });
    socket().deliver({
      ...other,
      type: seat === 'coach' ? 'offer' : 'answer',
      connection: 1,
      sdp: SDP,
    });
    socket().deliver({ ...other, type: 'state', sequence: 1, status });
    Object.assign(peer() ?? {}, { hearing: true });
  });
  await screen.findByText(seat === 'coach' ? '64%' : 'Live');
}

beforeEach(() => {
  hardware.reset();
  answerAndroidPrompts();
  setAppState('active');
  fakeServer.on(lessonsApi.get, lesson);
  fakeServer.on(lessonsApi.reportAttendance, undefined);
});

test("the rider's phone films sideways with its rear camera, and lets go of everything on leaving", async () => {
  await goLive('camera');
  expect(hardware).toMatchObject({
    orientation: 'landscape',
    keepScreenOn: true,
    spoken: ['Your coach has joined.'],
  });
  expect(track('video')?.settings).toMatchObject({ facingMode: 'environment', frameRate: 30 });
  expect(peer()).toMatchObject({
    remoteSdp: expect.stringContaining('SAVPF 63 111'),
    pictureParameters: {
      degradationPreference: 'MAINTAIN_FRAMERATE',
      encodings: [{ active: true, maxFramerate: 30 }],
    },
  });
  expect(screen.getByLabelText('Live picture of Test Trainer')).toHaveProp(
    'streamURL',
    'remote-stream',
  );
  expect(screen.getByLabelText('Your picture')).toHaveProp('zOrder', 1);

  press('Flip camera');
  await waitFor(() =>
    expect(track('video')?.settings).toEqual({
      facingMode: 'user',
      width: 1280,
      height: 720,
      frameRate: 30,
    }),
  );
  press('Mute');
  expect(track('audio')?.enabled).toBe(false);
  expect(hardware.spoken.at(-1)).toBe('You are muted.');

  fireEvent(screen.getByRole('button', { name: 'Hold to end' }), 'longPress');
  await expectSent({ type: 'leave', ended: true });
  await waitFor(() => expect([webrtc.tracks.size, webrtc.peers.size]).toEqual([0, 0]));
  expect(hardware).toMatchObject({ orientation: 'any', audioSession: null });
  expect(backgroundService.running).toBeNull();
  await screen.findByRole('button', { name: 'Call again' });
  expect(fakeServer.calls(lessonsApi.reportAttendance)).toMatchObject([
    { body: { seat: 'camera', endedAt: expect.any(Number) } },
  ]);
});

test("the rider's camera goes to 1080 lines for a coach who zooms, and keeps them through a flip", async () => {
  const room = jest.spyOn(CameraGovernor.prototype, 'givesDetail').mockReturnValue(true);
  await goLive('camera');
  const sharp = { width: 1920, height: 1080, frameRate: 30 };
  await waitFor(() =>
    expect(track('video')?.settings).toEqual({ facingMode: 'environment', ...sharp }),
  );
  expect(peer()?.pictureParameters).toMatchObject({
    encodings: [{ maxBitrate: 2_500_000, scaleResolutionDownBy: 1 }],
  });
  press('Flip camera');
  await waitFor(() => expect(track('video')?.settings).toEqual({ facingMode: 'user', ...sharp }));
  room.mockRestore();
});

test('sound follows earbuds, falls back to the loudspeaker, and is never sent to the earpiece', async () => {
  await goLive('camera');
  expect(hardware.audioSession).toBe('video');
  expect(hardware.steps.slice(-2)).toEqual([android ? 'bluetooth' : 'camera', 'audio session']);
  expect(new Set(hardware.routes.splice(0))).toEqual(new Set([0]));

  DeviceEventEmitter.emit('WiredHeadset', { isPlugged: false });
  expect(hardware.routes.splice(0)).toEqual(android ? [] : [0]);
  press('Use the loudspeaker');
  press('Use earbuds');
  expect(hardware.routes).toEqual([1, 0]);
});

test('behind a locked screen the voice goes on, and the coach is told that the camera has paused', async () => {
  await goLive('camera');
  act(() => setAppState('background'));
  await expectSent({
    type: 'state',
    to: 'coach',
    status: expect.objectContaining({ paused: true, battery: 0.78 }),
  });
  expect(backgroundService.running?.foregroundServiceType).toEqual(
    android ? ['microphone'] : undefined,
  );
  expect([track('audio')?.enabled, hardware.audioSession]).toEqual([true, 'video']);

  expect(track('video')?.enabled).toBe(false);
  act(() => setAppState('active'));
  expect(track('video')?.enabled).toBe(true);
});

describe('a phone call', () => {
  /** The other end of the lesson reports a change. */
  function otherSays(seat: Seat, sequence: number, change: Partial<SeatStatus>): void {
    const ends = { from: seat === 'coach' ? 'camera' : 'coach', to: seat };
    const state = { type: 'state', session: 'other', negotiation: 1, sequence };
    act(() => socket().deliver({ ...ends, ...state, status: { ...status, ...change } }));
  }

  test('is reported to the other side, and so is its end', async () => {
    await goLive('camera');
    act(() => otherSound.startPhoneCall());
    await expectSent({ type: 'state', status: expect.objectContaining({ interrupted: true }) });
    socket().sent.length = 0;
    await act(async () => otherSound.endPhoneCall());
    await expectSent({ type: 'state', status: expect.objectContaining({ interrupted: false }) });
  });

  test("on the rider's phone tells the coach that they are not heard", async () => {
    await goLive('coach');
    otherSays('coach', 2, { interrupted: true, paused: true });
    await screen.findByText('Rider on a call');
    expect(screen.getByText(/They will hear you again when it ends/)).toBeOnTheScreen();
    otherSays('coach', 3, { paused: true });
    await screen.findByText(/They can still hear you/);
    expect(screen.queryByText('Rider on a call')).toBeNull();
  });

  test("on the coach's phone is said aloud to the rider", async () => {
    await goLive('camera');
    otherSays('camera', 2, { interrupted: true });
    await screen.findByText('Your coach has another call');
    otherSays('camera', 3, {});
    expect(hardware.spoken.slice(1)).toEqual([
      'Your coach has another call.',
      'Your coach is back.',
    ]);
  });
});

test('an iPhone that waits for the coach keeps its sound running, so that locking it is safe', async () => {
  await openRoom('pocket');
  const answered = () => [...webrtc.peers.values()].filter(({ remoteSdp }) => remoteSdp);
  await screen.findByRole('button', { name: 'Mute' });
  await waitFor(() => expect(answered()).toHaveLength(android ? 0 : 2));
});

test('the screen stays on for Rejoin', async () => {
  const stayAwake = jest.spyOn(keepAwake, 'useScreenAwake');
  const Lost = () => (
    <CallEnded
      {...{ lesson, onRejoin: jest.fn(), onLeave: jest.fn() }}
      seat="camera"
      device="stand"
      ending="lost"
      endingCost={false}
    />
  );
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  try {
    await renderScreen(Lost);
    expect(stayAwake).not.toHaveBeenCalled();
    act(() => jest.advanceTimersByTime(3000));
    expect(stayAwake).toHaveBeenCalled();
  } finally {
    jest.useRealTimers();
  }
});

test('a reconnect signs in with a token that was renewed beforehand', async () => {
  await goLive('camera');
  Object.assign(peer() ?? {}, { hearing: false });
  await waitFor(() => expect(FakeWebSocket.all).toHaveLength(2));
  act(() => socket().accept());
  expect(socket().sent.slice(0, 2)).toMatchObject([
    { type: 'auth', token: 'access-2' },
    { type: 'join', resume: true },
  ]);
  expect(fakeServer.calls(accountsApi.refresh)).toHaveLength(1);
});

test('the pocket phone opens no camera, and lets its screen lock', async () => {
  await goLive('pocket');
  expect(hardware.steps).not.toContain('camera');
  expect(hardware).toMatchObject({ keepScreenOn: false, orientation: 'any' });
  expect(backgroundService.running?.foregroundServiceType).toEqual(
    android ? ['microphone'] : undefined,
  );
});

test('the provider answers, pinches to zoom, and flips the far camera', async () => {
  fakeServer.on(lessonsApi.brief, { horse: null, goal: 'Slower spins', emergency: null });
  await goLive('coach');
  await expectSent({ type: 'answer', to: 'camera' });
  expect(screen.getByText('Slower spins')).toBeOnTheScreen();

  const picture = screen.getByLabelText('Live picture of Test Rider');
  const fingers = (...xs: number[]) => ({
    nativeEvent: { touches: xs.map((pageX) => ({ pageX, pageY: 100 })) },
  });
  fireEvent(picture, 'layout', { nativeEvent: { layout: { width: 400, height: 200 } } });
  fireEvent(picture, 'responderStart', fingers(180, 220));
  fireEvent(picture, 'responderMove', fingers(150, 250));
  expect(screen.getByText('2.5×')).toBeOnTheScreen();
  await expectSent({ type: 'state', status: expect.objectContaining({ wantsDetail: true }) });

  press("Flip the rider's camera");
  await expectSent({ type: 'state', to: 'camera', status: expect.objectContaining({ flips: 1 }) });
  expect(hardware.spoken).toEqual([]);
});

test('a late provider opens neither the camera nor a socket until they accept teaching unpaid', async () => {
  fakeServer.on(lessonsApi.get, { ...lesson, reason: 'provider_absent' });
  await renderScreen(RoomScreen, {
    name: 'Room',
    params: { lessonId: lesson.id },
    role: 'provider',
    wrapper: LessonsProvider,
  });
  await screen.findByText('This lesson is now unpaid');
  expect([webrtc.tracks.size, FakeWebSocket.all.length]).toEqual([0, 0]);
  press('Join unpaid');
  await waitFor(socket);
});

test('a phone that finds the stand taken offers the pocket, and takes over only when told to', async () => {
  fakeServer.on(roomsApi.seats, { taken: ['camera'] });
  await openRoom('camera');
  act(() => socket().accept());
  await expectSent({ type: 'join', takeOver: false });
  act(() => socket().deliver({ type: 'error', error: { code: 'seat_taken' } }));
  await screen.findByRole('button', { name: 'Use this as the pocket phone' });

  press('Film with this phone instead');
  press('Take over');
  await waitFor(() => expect(FakeWebSocket.all).toHaveLength(2));
  act(() => socket().accept());
  await expectSent({ type: 'join', takeOver: true });
});

test('the arena check hears the microphone, plays its voice and warns of the battery', async () => {
  hardware.battery = 0.22;
  fakeServer.on(roomsApi.testRelay, { ice: null });
  await renderScreen(ArenaCheckScreen, { name: 'ArenaCheck' });
  await screen.findByText('We can hear you');
  await screen.findByText('Plug it in: a lesson needs about 30%');
  await screen.findByText("You're offline");
  press('Play the test voice');
  expect(hardware.spoken).toEqual(['This is where you will hear your coach.']);
});

test('a denied camera is explained, leads to Settings, and opens nothing', async () => {
  hardware.denied.add('camera');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScreen(ArenaCheckScreen, { name: 'ArenaCheck' });
  fireEvent.press(await screen.findByRole('button', { name: /Settings/ }));
  expect(openSettings).toHaveBeenCalled();
  expect(webrtc.tracks.size).toBe(0);

  hardware.denied.clear();
  press('Retry');
  await screen.findByLabelText('Your picture');
});

describe("the coach's check", () => {
  const openCheck = () =>
    renderScreen(ArenaCheckScreen, {
      name: 'ArenaCheck',
      params: { lessonId: lesson.id },
      role: 'provider',
      wrapper: LessonsProvider,
    });
  const pick = (list: string, name: string): void => {
    press(list);
    fireEvent.press(screen.getByRole('radio', { name }));
  };

  test('offers what a phone can choose between, and remembers it', async () => {
    await openCheck();
    await screen.findByText('We can hear you');
    expect(screen.getByText(/^Follow .* from a browser/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Microphone:/ })).toBeNull();
    pick('Headset: Headset, if one is connected', 'Loudspeaker');
    pick('Camera: Front camera', 'Back camera');
    await screen.findByRole('button', { name: 'Camera: Back camera' });
    press('Play the test sound');
    expect(hardware.spoken).toEqual(['This is where you will hear your rider.']);
    expect(hardware.routes.at(-1)).toBe(1);

    await screen.unmountAsync();
    await waitFor(() => expect(webrtc.tracks.size).toBe(0));
    await openCheck();
    await screen.findByRole('button', { name: 'Headset: Loudspeaker' });
    expect(track('video')?.settings).toMatchObject({ facingMode: 'environment' });
  });

  test('is skipped by a coach who comes back, who is still warned of an unpaid lesson', async () => {
    await goLive('coach');
    await screen.unmountAsync();
    fakeServer.on(lessonsApi.get, { ...lesson, reason: 'provider_absent' });
    await openCheck();
    fireEvent.press(await screen.findByRole('button', { name: 'Join unpaid' }));
    await screen.findByRole('button', { name: 'Mute' });
  });

  test('lets a coach who refuses the camera teach by voice', async () => {
    hardware.denied.add('camera');
    await openCheck();
    await screen.findByText(/You can still teach/);
    press('Join lesson');
    await waitFor(socket);
    expect([...webrtc.tracks.values()].map(({ kind }) => kind)).toEqual(['audio']);
  });
});

const AGREED: Replay = {
  ...{ asked: true, outlook: 'expected', agreedSince: now - MINUTE },
  ...{ state: 'none', video: null, marks: [] },
};

const expectStatus = (replay: object): Promise<void> =>
  expectSent({ type: 'state', status: expect.objectContaining({ replay }) });

test('a rider stops the recording with the server out of reach, and the coach is told', async () => {
  fakeServer.on(replaysApi.get, AGREED);
  await goLive('camera');
  await expectSent({ type: 'join', replay: 'shows' });
  await screen.findByText('Replay on');
  press('Stop recording');
  await screen.findByText('Not recording');
  await expectStatus({ recorder: 'idle', stoppedAt: expect.closeTo(now, -6) });
});

test("a coach's phone says that it cannot record, to both of them", async () => {
  fakeServer.on(replaysApi.get, AGREED);
  await goLive('coach');
  await screen.findByText('No replay: this device can’t record');
  await expectStatus({ recorder: 'unable', stoppedAt: 0 });
});
