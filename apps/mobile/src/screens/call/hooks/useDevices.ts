import type { Seat } from '@railside/domain/lessons';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useAccountStorage } from '../../../context/session';
import { startCallAudio, type CallAudio } from '../../../device/call/callAudio';
import { openCapture } from '../../../device/call/capture';
import type { DeviceCapture } from '../../../device/call/capture.types';
import type { Slots } from '../../../lib/call/devices';
import type { Capture, Facing } from '../../../lib/call/ports';
import { loadPreferences, type PreferenceStore } from '../../../lib/call/preferences';

export interface Devices {
  capture: DeviceCapture;
  audio: CallAudio;
  preferences: PreferenceStore;
  /** Lets go of everything and asks for it again. */
  reopen: () => void;
}

/** The stand phone films with its better camera; the pocket phone films nothing. */
const FACING: Record<Seat, Facing | null> = { coach: 'user', camera: 'environment', pocket: null };

async function openDevices(
  seat: Seat,
  preferences: PreferenceStore,
): Promise<Omit<Devices, 'reopen'>> {
  const capture = await openCapture({
    facing: FACING[seat],
    // A coach can teach unseen.
    needsCamera: seat === 'camera',
    choices: preferences.value.devices,
  });
  try {
    const audio = await startCallAudio({ keepScreenOn: seat !== 'pocket' });
    return { capture, audio, preferences };
  } catch (error) {
    capture.release();
    throw error;
  }
}

function closeDevices({ capture, audio }: Omit<Devices, 'reopen'>): void {
  capture.release();
  audio.stop();
}

interface DevicesState {
  devices?: Devices;
  error?: unknown;
  preferences?: PreferenceStore;
  retry: () => void;
}

/** Holds the camera, the microphone and the call's audio session for as long as it is mounted. */
export function useDevices(seat: Seat): DevicesState {
  const storage = useAccountStorage();
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<Omit<DevicesState, 'retry'>>({});
  useEffect(() => {
    let mounted = true;
    const reopen = (): void => setAttempt(attempt + 1);
    let preferences: PreferenceStore | undefined;
    const opening = loadPreferences(storage).then((kept) =>
      openDevices(seat, (preferences = kept)),
    );
    opening.then(
      (devices) => mounted && setState({ devices: { ...devices, reopen } }),
      (error: unknown) => mounted && setState({ error, preferences }),
    );
    return () => {
      mounted = false;
      setState({});
      opening.then(closeDevices, () => undefined);
    };
  }, [seat, storage, attempt]);
  return { ...state, retry: () => setAttempt(attempt + 1) };
}

/** Renders again whenever a device is chosen, plugged in or unplugged. */
export function useSlots(capture: Capture): Slots {
  return useSyncExternalStore(capture.subscribe, () => capture.slots);
}
