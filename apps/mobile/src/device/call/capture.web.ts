import { createListeners } from '@railside/client/state';
import pLimit from 'p-limit';
import {
  DEMO_CAMERA,
  labelOf,
  NO_CHOICE,
  type DeviceChoices,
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
import { openDemoCamera } from './demoCamera.web';
import { listDevices, type ListedDevice } from './deviceList.web';
import { chooseSpeaker } from './speaker.web';
import { blankPicture, firstTrack, silence, type Source } from './standIns.web';

export { hasDemoCamera } from './demoCamera.web';

type Input = 'microphone' | 'camera';

interface Opened extends Source {
  /** The track is only a stand-in, for this reason. */
  trouble?: Slot['trouble'];
}

const TROUBLES: Record<string, Slot['trouble']> = {
  NotAllowedError: 'denied',
  NotFoundError: 'absent',
};

/** Keeps to the chosen devices while they are plugged in, and to the system's defaults while not. */
class BrowserCapture implements DeviceCapture {
  readonly stream = new MediaStream();
  facing: Facing;
  slots: Slots = { microphone: NO_CHOICE, speaker: NO_CHOICE, camera: NO_CHOICE };
  private readonly inputs: Input[];
  private readonly choices: DeviceChoices;
  private readonly opened = new Map<Input, Opened>();
  private listed: ListedDevice[] = [];
  private sharp = false;
  private readonly changes = createListeners();
  private readonly oneAtATime = pLimit(1);
  private readonly life = new AbortController();

  constructor({ facing, choices }: CaptureRequest) {
    this.facing = facing ?? 'user';
    this.inputs = facing ? ['microphone', 'camera'] : ['microphone'];
    this.choices = { ...choices };
  }

  readonly subscribe = this.changes.add;

  /** Both are asked for together, which takes one prompt, and apart only to learn which one failed. */
  async start(needsCamera: boolean): Promise<void> {
    if (this.choices.microphone ?? this.choices.camera) this.listed = await listDevices();
    const asked = this.inputs.map((input) => this.constraints(input, this.chosen(input)));
    const both = this.isDemo
      ? null
      : await navigator.mediaDevices
          .getUserMedia(Object.assign({}, ...asked) as MediaStreamConstraints)
          .catch(() => null);
    for (const track of both?.getTracks() ?? []) {
      this.use(track.kind === 'audio' ? 'microphone' : 'camera', { track });
    }
    for (const input of both ? [] : this.inputs) {
      const { trouble } = await this.open(input);
      if (!trouble || (input === 'camera' && !needsCamera)) continue;
      this.release();
      throw trouble === 'denied' ? new CaptureDenied(input) : new Error(`No ${input}: ${trouble}.`);
    }
    this.publish();
    navigator.mediaDevices.addEventListener('devicechange', this.onDeviceChange, this.life);
    this.onDeviceChange();
  }

  flip(): Promise<void> {
    return this.oneAtATime(async () => {
      if (this.isDemo) return;
      this.facing = opposite(this.facing);
      this.choices.camera = undefined;
      await this.open('camera');
      this.publish();
    });
  }

  sharpen(): Promise<void> {
    return this.oneAtATime(async () => {
      this.sharp = true;
      const { track, trouble } = this.opened.get('camera') ?? {};
      if (!trouble && !this.isDemo)
        await track?.applyConstraints(cameraConstraints(this.facing, true));
    });
  }

  choose(kind: DeviceKind, id: string): Promise<void> {
    this.choices[kind] = id;
    return this.oneAtATime(() => this.review());
  }

  release(): void {
    this.life.abort();
    for (const input of this.inputs) this.close(input);
    chooseSpeaker('');
  }

  private get isDemo(): boolean {
    return this.choices.camera === DEMO_CAMERA;
  }

  private readonly onDeviceChange = (): void =>
    void this.oneAtATime(() => this.review()).catch(console.warn);

  private async review(): Promise<void> {
    const before = this.slots;
    this.listed = await listDevices();
    if (this.life.signal.aborted) return;
    chooseSpeaker(this.chosen('speaker')?.deviceId ?? '');
    for (const input of this.inputs) {
      const { track, trouble } = this.opened.get(input) ?? {};
      const lost = track?.readyState !== 'live' || (trouble && trouble !== 'denied');
      const chosen = this.chosen(input);
      const [was, current] = [labelOf(before[input]), this.current(input)];
      // The default microphone is renamed when the system picks another, and an open track stays behind.
      const moved = was && current && was !== current.label;
      if (lost || moved || (chosen && chosen !== current)) await this.open(input);
    }
    this.publish();
  }

  private async open(input: Input): Promise<Opened> {
    const ask = async (device?: ListedDevice): Promise<Opened> => ({
      track: firstTrack(await navigator.mediaDevices.getUserMedia(this.constraints(input, device))),
    });
    const chosen = this.chosen(input);
    // A phone's browser can't hold two cameras open at once.
    this.close(input);
    const real = (): Promise<Opened> => (chosen ? ask(chosen).catch(() => ask()) : ask());
    const opening = input === 'camera' && this.isDemo ? openDemoCamera() : real();
    const opened = await opening.catch((error: Error) => ({
      ...(input === 'camera' ? blankPicture() : silence()),
      trouble: TROUBLES[error.name] ?? 'failed',
    }));
    this.use(input, opened);
    return opened;
  }

  private use(input: Input, opened: Opened): void {
    const old = this.opened.get(input)?.track;
    if (old) this.stream.removeTrack(old);
    // A muted microphone's successor is never open, even for a moment.
    opened.track.enabled = old?.enabled ?? true;
    opened.track.addEventListener('ended', this.onDeviceChange, this.life);
    this.stream.addTrack(opened.track);
    this.opened.set(input, opened);
    if (this.life.signal.aborted) this.close(input);
  }

  private close(input: Input): void {
    const opened = this.opened.get(input);
    if (!opened) return;
    opened.track.stop();
    opened.close?.();
    opened.close = undefined;
  }

  private constraints(input: Input, device?: ListedDevice): MediaStreamConstraints {
    const which = device ? { deviceId: { exact: device.deviceId } } : {};
    if (input === 'microphone') return { audio: which };
    return { video: { ...cameraConstraints(this.facing, this.sharp), ...which } };
  }

  private options(kind: DeviceKind): ListedDevice[] {
    return this.listed.filter((device) => device.kind === kind);
  }

  /** The chosen device, if it is plugged in. */
  private chosen(kind: DeviceKind): ListedDevice | undefined {
    return this.options(kind).find(({ id }) => id === this.choices[kind]);
  }

  private current(kind: DeviceKind): ListedDevice | undefined {
    if (kind === 'speaker') return this.chosen(kind) ?? this.options(kind)[0];
    const inUse = this.opened.get(kind)?.track.getSettings().deviceId;
    return this.options(kind).find(({ deviceId }) => deviceId === inUse);
  }

  private publish(): void {
    const slot = (kind: DeviceKind): Slot => {
      const [chosen, current] = [this.choices[kind], this.current(kind)?.id ?? null];
      return {
        options: this.options(kind),
        current,
        trouble: (kind !== 'speaker' && this.opened.get(kind)?.trouble) || null,
        substitute: !!chosen && !!current && chosen !== current,
      };
    };
    this.slots = {
      microphone: slot('microphone'),
      speaker: slot('speaker'),
      camera: slot('camera'),
    };
    this.changes.emit();
  }
}

export async function openCapture(request: CaptureRequest): Promise<DeviceCapture> {
  const capture = new BrowserCapture(request);
  await capture.start(request.needsCamera);
  return capture;
}
