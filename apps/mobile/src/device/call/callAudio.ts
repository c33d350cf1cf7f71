import { NativeEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

export interface CallAudio {
  /** False where the system alone chooses the output. */
  canForceSpeaker: boolean;
  /** Sound follows earbuds and falls back to the loudspeaker, unless the loudspeaker is forced. */
  route(forceSpeaker: boolean): void;
  stop(): void;
}

const ANDROID_12 = 31;

/** Null means "choose for me", which the library's types leave out. False would be the earpiece. */
const routing: { setForceSpeakerphoneOn(force: boolean | null): void } = InCallManager;

/** The library has one session, and a call may start before the screen under it has let go. */
let holders = 0;

export async function startCallAudio({
  keepScreenOn,
}: {
  keepScreenOn: boolean;
}): Promise<CallAudio> {
  // Earbuds are only seen if this was granted before the start. Without it there is the loudspeaker.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12) {
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  }
  // In `audio` mode the fallback would be the earpiece, which nobody hears from a horse.
  holders += 1;
  InCallManager.start({ media: 'video' });

  let forced = false;
  function apply(): void {
    routing.setForceSpeakerphoneOn(forced || null);
    // Android's start holds the screen on from another thread, after anything said straight away.
    InCallManager.setKeepScreenOn(keepScreenOn);
  }
  // iOS sends this when any earbuds go, wireless ones too, and may then pick the earpiece.
  const earbuds =
    Platform.OS === 'ios'
      ? new NativeEventEmitter(NativeModules.InCallManager).addListener('WiredHeadset', apply)
      : null;

  return {
    canForceSpeaker: true,
    route(forceSpeaker) {
      forced = forceSpeaker;
      apply();
    },
    stop() {
      earbuds?.remove();
      holders -= 1;
      if (holders === 0) InCallManager.stop();
    },
  };
}
