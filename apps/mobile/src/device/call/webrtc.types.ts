import type { ViewProps } from 'react-native';
import type { Facing, Stream } from '../../lib/call/ports';

export interface LiveVideoProps {
  stream: Stream;
  /** What a screen reader calls the picture. */
  label: string;
  mirror?: boolean;
  /** It is drawn over another picture. */
  inset?: boolean;
  style?: ViewProps['style'];
}

/** The person, or the system, has refused the camera or the microphone. */
export class CaptureDenied extends Error {}

/** Always passed whole: react-native-webrtc resets whatever a change leaves out. */
export function cameraConstraints(facingMode: Facing): {
  facingMode: Facing;
  width: number;
  height: number;
  frameRate: number;
} {
  return { facingMode, width: 1280, height: 720, frameRate: 30 };
}

export function opposite(facing: Facing): Facing {
  return facing === 'user' ? 'environment' : 'user';
}
