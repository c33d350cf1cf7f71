export const DEVICE_KINDS = ['microphone', 'speaker', 'camera'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

export interface DeviceOption {
  id: string;
  label: string;
}

/** One kind of device: what there is to choose from, and how the one in use is doing. */
export interface Slot {
  options: readonly DeviceOption[];
  /** The id of the option in use, where the system tells. */
  current: string | null;
  /** Why there is none: it was refused, none is plugged in, or it would not start. */
  trouble: 'denied' | 'absent' | 'failed' | null;
  /** The one in use stands in for the chosen one, which is unplugged or would not start. */
  substitute: boolean;
}

export type Slots = Record<DeviceKind, Slot>;

/** The ids of the devices that a person prefers. One that is not there gives way to the default. */
export type DeviceChoices = Partial<Record<DeviceKind, string>>;

export const NO_CHOICE: Slot = { options: [], current: null, trouble: null, substitute: false };

/** A phone's two ways of playing a call. */
export const FOLLOW_EARBUDS = 'earbuds';
export const LOUDSPEAKER = 'loudspeaker';

/** The demo's drawn horse, which a browser can send in place of a camera. */
export const DEMO_CAMERA = 'railside-demo';

export function labelOf({ options, current }: Slot): string | undefined {
  return options.find(({ id }) => id === current)?.label;
}
