import type { Seat } from '@railside/domain/lessons';
import { useEffect, useState } from 'react';
import { startCallAudio, type CallAudio } from '../../../device/call/callAudio';
import { openCapture } from '../../../device/call/webrtc';
import type { Capture, Facing } from '../../../lib/call/ports';

export interface Devices {
  capture: Capture;
  audio: CallAudio;
}

/** The stand phone films with its better camera; the pocket phone films nothing. */
const FACING: Record<Seat, Facing | null> = { coach: 'user', camera: 'environment', pocket: null };

async function openDevices(seat: Seat): Promise<Devices> {
  const capture = await openCapture(FACING[seat]);
  try {
    return { capture, audio: await startCallAudio({ keepScreenOn: seat !== 'pocket' }) };
  } catch (error) {
    capture.release();
    throw error;
  }
}

function closeDevices({ capture, audio }: Devices): void {
  capture.release();
  audio.stop();
}

interface DevicesState {
  devices?: Devices;
  error?: unknown;
  retry: () => void;
}

/** Holds the camera, the microphone and the call's audio session for as long as it is mounted. */
export function useDevices(seat: Seat): DevicesState {
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<Omit<DevicesState, 'retry'>>({});
  useEffect(() => {
    let mounted = true;
    const opening = openDevices(seat);
    opening.then(
      (devices) => mounted && setState({ devices }),
      (error: unknown) => mounted && setState({ error }),
    );
    return () => {
      mounted = false;
      setState({});
      opening.then(closeDevices, () => undefined);
    };
  }, [seat, attempt]);
  return { ...state, retry: () => setAttempt(attempt + 1) };
}
