import { SECOND } from '@railside/domain/core';
import { Platform } from 'react-native';
import { startCallAudio, type CallAudio } from '../../src/device/call/callAudio';
import { say } from '../../src/device/call/speech';
import { setAudioUse } from '../../src/device/media/audioMode';
import { setAppState } from '../fakes/appState';
import { answerAndroidPrompts, hardware } from '../fakes/callHardware';
import { otherSound } from '../fakes/inCallManager';
import { destroyActivity } from '../fakes/speech';

let audio: CallAudio;
const pass = (milliseconds = 0): Promise<void> => jest.advanceTimersByTimeAsync(milliseconds);
const interrupted = (): boolean => audio.state.get().interrupted;

async function startLesson(): Promise<void> {
  audio = await startCallAudio({ keepScreenOn: false });
  await pass();
}

beforeEach(() => {
  jest.useFakeTimers();
  hardware.reset();
  answerAndroidPrompts();
  setAppState('active');
});
afterEach(async () => {
  audio.stop();
  await pass();
  jest.useRealTimers();
  expect([hardware.audioSession, otherSound.heldOff]).toEqual([null, false]);
});

describe('a phone call', () => {
  test('interrupts the lesson, whose sound then comes back as it was', async () => {
    await startLesson();
    audio.route(true);
    otherSound.startPhoneCall();
    await pass(60 * SECOND);
    expect(interrupted()).toBe(true);

    hardware.routes = [];
    otherSound.endPhoneCall();
    await pass();
    expect(interrupted()).toBe(false);
    expect(hardware).toMatchObject({ audioSession: 'video', routes: [1], keepScreenOn: false });
  });

  test('that was under way when the lesson began is waited out', async () => {
    otherSound.startPhoneCall();
    await startLesson();
    expect(interrupted()).toBe(true);
    otherSound.endPhoneCall({ appHears: false });
    await pass(2 * SECOND);
    expect([interrupted(), hardware.audioSession]).toEqual([false, 'video']);
  });

  test('whose end goes unreported is over once the rider is back in the app', async () => {
    await startLesson();
    otherSound.startPhoneCall();
    setAppState('active');
    await pass();
    expect(interrupted()).toBe(true);
    otherSound.endPhoneCall({ appHears: false });
    setAppState('active');
    await pass();
    expect([interrupted(), hardware.audioSession]).toEqual([false, 'video']);
  });
});

if (Platform.OS === 'android') {
  test('music that starts by accident does not play over the coach', async () => {
    await startLesson();
    otherSound.startMusic();
    await pass();
    expect([otherSound.heldOff, interrupted()]).toEqual([true, false]);
  });
}

test('a critique that is opened over the lesson leaves its audio session alone', async () => {
  await startLesson();
  await setAudioUse('listening');
  expect(hardware.audioSession).toBe('video');
});

describe('a cue is heard', () => {
  test('with the media volume at zero', async () => {
    hardware.mediaVolume = 0;
    await startLesson();
    void say('Your coach has joined.', 'en');
    expect(hardware.spoken).toEqual(['Your coach has joined.']);
  });

  test('in an app that was swiped away and opened again', async () => {
    destroyActivity();
    await startLesson();
    void say('Your coach has joined.', 'en');
    expect(hardware.spoken).toEqual(['Your coach has joined.']);
  });
});
