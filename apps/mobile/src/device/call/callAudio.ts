import { Store, type Readable } from '@railside/client/state';
import { NativeEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { requestAudioFocus, watchAudioFocus } from './audioFocus';

export interface CallAudio {
  /** False where the system alone chooses the output. */
  canForceSpeaker: boolean;
  /** A phone call or another app has taken the sound. It comes back by itself. */
  state: Readable<{ interrupted: boolean }>;
  /** Sound follows earbuds and falls back to the loudspeaker, unless the loudspeaker is forced. */
  route(forceSpeaker: boolean): void;
  stop(): void;
}

const ANDROID_12 = 31;

/** Null means "choose for me", which the library's types leave out. False would be the earpiece. */
const routing: { setForceSpeakerphoneOn(force: boolean | null): void } = InCallManager;

/** The library has one session, and a call may start before the screen under it has let go. */
let holders = 0;

export const callHoldsAudio = (): boolean => holders > 0;

/** In `audio` mode the fallback would be the earpiece, which nobody hears from a horse. */
const startSession = (): void => InCallManager.start({ media: 'video' });

/** A phone call resets Android's audio mode and earbuds, which the library sets only at a start. */
async function restartSession(): Promise<void> {
  if (Platform.OS !== 'android') return;
  InCallManager.stop();
  startSession();
  // This is answered after the start has run, so a route that is set next is not undone by it.
  await requestAudioFocus();
}

export async function startCallAudio({
  keepScreenOn,
}: {
  keepScreenOn: boolean;
}): Promise<CallAudio> {
  // Earbuds are only seen if this was granted before the start. Without it there is the loudspeaker.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12) {
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  }
  holders += 1;
  startSession();

  let forced = false;
  let stopped = false;
  function apply(): void {
    if (stopped) return;
    routing.setForceSpeakerphoneOn(forced || null);
    // Android's start holds the screen on from another thread, after anything said straight away.
    InCallManager.setKeepScreenOn(keepScreenOn);
  }
  // iOS sends this when any earbuds go, wireless ones too, and may then pick the earpiece.
  const earbuds =
    Platform.OS === 'ios'
      ? new NativeEventEmitter(NativeModules.InCallManager).addListener('WiredHeadset', apply)
      : null;

  const state = new Store({ interrupted: false });
  const stopWatching = watchAudioFocus((held) => {
    state.patch({ interrupted: !held });
    if (held) restartSession().then(apply, console.warn);
  });

  return {
    canForceSpeaker: true,
    state,
    route(forceSpeaker) {
      forced = forceSpeaker;
      apply();
    },
    stop() {
      stopped = true;
      stopWatching();
      earbuds?.remove();
      holders -= 1;
      if (holders > 0) return;
      InCallManager.stop();
      // Focus that was asked for by name outlasts the session, and would keep music paused.
      if (Platform.OS === 'android') InCallManager.abandonAudioFocus().catch(console.warn);
    },
  };
}
