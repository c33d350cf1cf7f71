import { PermissionsAndroid, Platform } from 'react-native';

/** What the phone's own hardware and system would show of a call. */
export const hardware = {
  denied: new Set<string>(),
  /** Permissions asked for and audio sessions started, in order. */
  steps: [] as string[],
  audioSession: null as string | null,
  /** 1 forces the loudspeaker, 0 leaves it to the system, and -1 forces the earpiece. */
  routes: [] as number[],
  keepScreenOn: false,
  orientation: 'any',
  battery: 0.78,
  spoken: [] as string[],
  reset(): void {
    Object.assign(this, { denied: new Set(), steps: [], routes: [], spoken: [], battery: 0.78 });
  },
};

export async function askPermission(name: string): Promise<boolean> {
  hardware.steps.push(name);
  return !hardware.denied.has(name);
}

/** Gives Android's permission prompts the same answers as iOS's, on Android 14. */
export function answerAndroidPrompts(): void {
  if (Platform.OS !== 'android') return;
  const names: Record<string, string> = {
    CAMERA: 'camera',
    RECORD_AUDIO: 'microphone',
    BLUETOOTH_CONNECT: 'bluetooth',
  };
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async (permission) => {
    const granted = await askPermission(
      names[permission.replace('android.permission.', '')] ?? permission,
    );
    return granted ? 'granted' : 'denied';
  });
}

/** The native half of react-native-incall-manager. */
export const InCallManager = {
  start(media: string): void {
    hardware.steps.push('audio session');
    hardware.audioSession = media;
    const holdScreen = (): void => void (hardware.keepScreenOn = true);
    if (Platform.OS === 'android') void Promise.resolve().then(holdScreen);
    else holdScreen();
  },
  stop: (): void => void Object.assign(hardware, { audioSession: null, keepScreenOn: false }),
  setKeepScreenOn: (on: boolean): void => void (hardware.keepScreenOn = on),
  setForceSpeakerphoneOn: (flag: number): void => void hardware.routes.push(flag),
  addListener(): void {},
  removeListeners(): void {},
};

export const expoSpeech = {
  speak(text: string, { onDone }: { onDone: () => void }): void {
    hardware.spoken.push(text);
    onDone();
  },
};

export const expoBattery = {
  BatteryState: { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3 },
  getBatteryLevelAsync: async (): Promise<number> => hardware.battery,
  getBatteryStateAsync: async (): Promise<number> => 1,
};

export const expoScreenOrientation = {
  OrientationLock: { LANDSCAPE: 'landscape' },
  lockAsync: async (lock: string): Promise<void> => void (hardware.orientation = lock),
  unlockAsync: async (): Promise<void> => void (hardware.orientation = 'any'),
};
