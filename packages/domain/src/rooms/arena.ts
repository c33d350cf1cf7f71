/** What a connection test measured. */
export interface ConnectionReading {
  roundTripMs: number;
  uplinkKbps: number;
  /** The share of voice packets lost, where the test was a real call. */
  loss: number;
}

export type ConnectionGrade = 'good' | 'weak' | 'voiceOnly' | 'unusable';

/** The least uplink, in kbit/s and with the voice included, that keeps each picture moving. */
export const PICTURE_FLOOR_KBPS = { full: 650, sharp: 450, soft: 230, small: 130, off: 0 } as const;

const VOICE_FLOOR_KBPS = 50;

export function gradeConnection({
  roundTripMs,
  uplinkKbps,
  loss,
}: ConnectionReading): ConnectionGrade {
  if (uplinkKbps < VOICE_FLOOR_KBPS || roundTripMs > 1500 || loss > 0.35) return 'unusable';
  if (uplinkKbps < PICTURE_FLOOR_KBPS.small) return 'voiceOnly';
  if (uplinkKbps < PICTURE_FLOOR_KBPS.sharp || roundTripMs > 400 || loss > 0.08) return 'weak';
  return 'good';
}

export interface Battery {
  /** From 0 to 1, where the device tells. */
  battery: number | null;
  charging: boolean;
}

/** Below this, a 45-minute video call may not last. */
export const BATTERY_FOR_LESSON = 0.3;
/** Below this, a lesson in progress warns aloud. */
export const BATTERY_LOW = 0.15;

export function isBatteryBelow({ battery, charging }: Battery, level: number): boolean {
  return battery !== null && !charging && battery < level;
}
