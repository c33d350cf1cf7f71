import { createListeners } from '@railside/client/state';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { mediaDevices, permissions, type MediaStream } from 'react-native-webrtc';
import { i18n } from '../../i18n';
import {
  FOLLOW_EARBUDS,
  LOUDSPEAKER,
  NO_CHOICE,
  type DeviceKind,
  type Slot,
  type Slots,
} from '../../lib/call/devices';
import type { Facing } from '../../lib/call/ports';
import {
  cameraConstraints,
  CaptureDenied,
  opposite,
  type CaptureRequest,
  type DeviceCapture,
} from './capture.types';

/** react-native-webrtc can send only a real camera's picture. */
export const hasDemoCamera: boolean = false;

type Named = Facing | typeof FOLLOW_EARBUDS | typeof LOUDSPEAKER;

function slotOf(ids: Named[], current: Named): Slot {
  const options = ids.map((id) => ({ id, label: i18n.t(`call.devices.names.${id}`) }));
  return { ...NO_CHOICE, options, current };
}

const facingOf = (id: string): Facing => (id === 'environment' ? id : 'user');
const cameras = (facing: Facing): Slot => slotOf(['user', 'environment'], facing);
const speakers = (id?: string): Slot =>
  slotOf([FOLLOW_EARBUDS, LOUDSPEAKER], id === LOUDSPEAKER ? id : FOLLOW_EARBUDS);

/**
 * react-native-webrtc takes no choice of microphone: the system uses the one that goes with the
 * sound's route. So a phone offers its two cameras, and a headset or the loudspeaker.
 */
class PhoneCapture implements DeviceCapture {
  readonly stream: MediaStream;
  facing: Facing;
  slots: Slots;
  private sharp = false;
  private readonly changes = createListeners();
  private readonly oneAtATime = pLimit(1);
  // The library never reopens a camera that Android has taken, unless its track is enabled anew.
  private readonly sight = AppState.addEventListener('change', (state) => {
    for (const camera of this.stream.getVideoTracks()) camera.enabled = state !== 'background';
  });

  constructor(stream: MediaStream, facing: Facing, slots: Slots) {
    this.stream = stream;
    this.facing = facing;
    this.slots = slots;
  }

  readonly subscribe = this.changes.add;

  flip(): Promise<void> {
    return this.oneAtATime(() => this.film(opposite(this.facing), this.sharp));
  }

  sharpen(): Promise<void> {
    return this.oneAtATime(() => this.film(this.facing, true));
  }

  async choose(kind: DeviceKind, id: string): Promise<void> {
    if (kind === 'camera') await this.oneAtATime(() => this.film(facingOf(id), this.sharp));
    if (kind === 'speaker') this.show({ speaker: speakers(id) });
  }

  release(): void {
    this.sight.remove();
    for (const track of this.stream.getTracks()) track.stop();
    this.stream.release();
  }

  private async film(facing: Facing, sharp: boolean): Promise<void> {
    const [camera] = this.stream.getVideoTracks();
    if (!camera) return;
    await camera.applyConstraints(cameraConstraints(facing, sharp));
    this.facing = facing;
    this.sharp = sharp;
    this.show({ camera: cameras(facing) });
  }

  private show(change: Partial<Slots>): void {
    this.slots = { ...this.slots, ...change };
    this.changes.emit();
  }
}

export async function openCapture(request: CaptureRequest): Promise<DeviceCapture> {
  const { choices, needsCamera } = request;
  // Left to itself, getUserMedia quietly goes ahead with whichever one was allowed.
  if (!(await permissions.request({ name: 'microphone' }))) throw new CaptureDenied('microphone');
  const films = request.facing !== null && !!(await permissions.request({ name: 'camera' }));
  if (needsCamera && !films) throw new CaptureDenied('camera');

  const facing = facingOf(choices.camera ?? request.facing ?? 'user');
  const video = films && cameraConstraints(facing, false);
  const stream = await mediaDevices.getUserMedia({ audio: true, video });
  const trouble = request.facing && (films ? 'absent' : 'denied');
  return new PhoneCapture(stream, facing, {
    microphone: NO_CHOICE,
    speaker: speakers(choices.speaker),
    camera: stream.getVideoTracks().length > 0 ? cameras(facing) : { ...NO_CHOICE, trouble },
  });
}
