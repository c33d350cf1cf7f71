import type { DeviceChoices, DeviceKind } from '../../lib/call/devices';
import type { Capture, Facing } from '../../lib/call/ports';

export interface CaptureRequest {
  /** Null opens no camera. */
  facing: Facing | null;
  /** Without it, a camera that won't open is only noted in `slots`. */
  needsCamera: boolean;
  choices: DeviceChoices;
}

export interface DeviceCapture extends Capture {
  /** Changes to one of a slot's options. If that won't start, the default device takes its place. */
  choose(kind: DeviceKind, id: string): Promise<void>;
}

/** The person, or the system, has refused the camera or the microphone. */
export class CaptureDenied extends Error {}

/** Always passed whole: react-native-webrtc resets whatever a change leaves out. */
export function cameraConstraints(
  facingMode: Facing,
  sharp: boolean,
): { facingMode: Facing; width: number; height: number; frameRate: number } {
  const [width, height] = sharp ? [1920, 1080] : [1280, 720];
  return { facingMode, width, height, frameRate: 30 };
}

export function opposite(facing: Facing): Facing {
  return facing === 'user' ? 'environment' : 'user';
}
