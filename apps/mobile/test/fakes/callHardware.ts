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
  /** What the rider could hear the phone say. */
  spoken: [] as string[],
  mediaVolume: 1,
  reset(): void {
    Object.assign(this, {
      denied: new Set(),
      steps: [],
      routes: [],
      spoken: [],
      battery: 0.78,
      mediaVolume: 1,
    });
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
