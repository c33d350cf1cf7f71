/** Every AAC frame holds this many samples. */
export const AAC_FRAME_SAMPLES = 1024;

const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];

export interface AdtsFrame {
  start: number;
  /** Where its header ends. */
  soundStart: number;
  end: number;
}

export interface AdtsStream {
  frames: AdtsFrame[];
  sampleRate: number;
  channels: number;
  durationSec: number;
  /** The profile, rate and channels, as the two bytes that an MP4 file keeps them in. */
  decoderConfig: number;
}

/**
 * Reads ADTS: AAC frames end to end, each under a header of its own. It has no index, so a file that
 * was cut off is sound up to its last whole frame. Null if there is not one.
 */
export function readAdts(bytes: Uint8Array): AdtsStream | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const frames: AdtsFrame[] = [];
  let start = 0;
  while (start + HEADER_BYTES <= bytes.length && (view.getUint16(start) & 0xfff6) === 0xfff0) {
    const checked = (view.getUint8(start + 1) & 1) === 0;
    const soundStart = start + HEADER_BYTES + (checked ? CHECKSUM_BYTES : 0);
    const end = start + ((view.getUint32(start + 2) >>> 5) & 0x1fff);
    if (end <= soundStart || end > bytes.length) break;
    frames.push({ start, soundStart, end });
    start = end;
  }
  if (frames.length === 0) return null;

  const format = view.getUint16(2);
  const [profile, rateIndex, channels] = [format >> 14, (format >> 10) & 0xf, (format >> 6) & 7];
  const sampleRate = SAMPLE_RATES[rateIndex];
  if (!sampleRate) return null;
  return {
    frames,
    sampleRate,
    channels,
    durationSec: (frames.length * AAC_FRAME_SAMPLES) / sampleRate,
    decoderConfig: ((profile + 1) << 11) | (rateIndex << 7) | (channels << 3),
  };
}
