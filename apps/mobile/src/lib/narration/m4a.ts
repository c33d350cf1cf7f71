import { AAC_FRAME_SAMPLES, type AdtsStream } from '@railside/domain/critiques';

type Bytes = number[];

const u16 = (value: number): Bytes => [(value >>> 8) & 0xff, value & 0xff];
const u32 = (value: number): Bytes => [...u16(value >>> 16), ...u16(value)];
const words = (...values: number[]): Bytes => values.flatMap(u32);
const zeros = (count: number): Bytes => Array<number>(count).fill(0);
const letters = (text: string): Bytes => [...text].map((letter) => letter.charCodeAt(0));

const BOX_HEADER_BYTES = 8;
/** Opens most boxes: version 0, and no flags. */
const PLAIN = u32(0);
/** 1.0 in 16.16 fixed point, and in 8.8. */
const [ONE, FULL_VOLUME] = [0x10000, 0x100];
const IDENTITY_MATRIX = words(ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000);
const NO_LANGUAGE = 0x55c4;
const [MPEG4_AUDIO, AUDIO_STREAM] = [0x40, 0x15];

function box(type: string, ...parts: Bytes[]): Bytes {
  const body = parts.flat();
  return [u32(BOX_HEADER_BYTES + body.length), letters(type), body].flat();
}

function descriptor(tag: number, ...parts: Bytes[]): Bytes {
  const body = parts.flat();
  return [tag, body.length, ...body];
}

function soundFormat({ channels, sampleRate, decoderConfig }: AdtsStream): Bytes {
  const codec = [MPEG4_AUDIO, AUDIO_STREAM, ...zeros(11)];
  const decoder = descriptor(4, codec, descriptor(5, u16(decoderConfig)));
  const esds = box('esds', PLAIN, descriptor(3, zeros(3), decoder, descriptor(6, [2])));
  const sound = [u16(channels), u16(16), zeros(4), u32(sampleRate * ONE)];
  return box('mp4a', zeros(6), u16(1), zeros(8), ...sound, esds);
}

/** The index of one sound track, whose frames lie end to end from `offset` in the file. */
function movie(stream: AdtsStream, sizes: number[], offset: number): Bytes {
  const { length: count } = sizes;
  const samples = count * AAC_FRAME_SAMPLES;
  const clock = words(0, 0, stream.sampleRate, samples);
  const table = box(
    'stbl',
    box('stsd', PLAIN, u32(1), soundFormat(stream)),
    box('stts', PLAIN, words(1, count, AAC_FRAME_SAMPLES)),
    box('stsc', PLAIN, words(1, 1, count, 1)),
    box('stsz', PLAIN, words(0, count), sizes.flatMap(u32)),
    box('stco', PLAIN, words(1, offset)),
  );
  const inThisFile = box('dinf', box('dref', PLAIN, u32(1), box('url ', u32(1))));
  const media = box(
    'mdia',
    box('mdhd', PLAIN, clock, u16(NO_LANGUAGE), zeros(2)),
    box('hdlr', PLAIN, zeros(4), letters('soun'), zeros(13)),
    box('minf', box('smhd', PLAIN, zeros(4)), inThisFile, table),
  );
  const enabled = u32(3);
  const track = [words(0, 0, 1, 0, samples), zeros(12), u16(FULL_VOLUME), zeros(2)];
  const pace = [u32(ONE), u16(FULL_VOLUME), zeros(10)];
  return box(
    'moov',
    box('mvhd', PLAIN, clock, ...pace, IDENTITY_MATRIX, zeros(24), u32(2)),
    box('trak', box('tkhd', enabled, ...track, IDENTITY_MATRIX, zeros(8)), media),
  );
}

/** Puts ADTS frames, unchanged, into an M4A file (ISO 14496-12). Android can't seek in bare ADTS. */
export function wrapAsM4a(adts: Uint8Array, stream: AdtsStream): Uint8Array {
  const sizes = stream.frames.map(({ soundStart, end }) => end - soundStart);
  const soundBytes = sizes.reduce((sum, size) => sum + size, 0);
  const head = [
    ...box('ftyp', letters('M4A '), u32(0), letters('M4A mp42isom')),
    ...u32(BOX_HEADER_BYTES + soundBytes),
    ...letters('mdat'),
  ];
  const index = movie(stream, sizes, head.length);
  const file = new Uint8Array(head.length + soundBytes + index.length);
  file.set(head);
  let at = head.length;
  for (const { soundStart, end } of stream.frames) {
    file.set(adts.subarray(soundStart, end), at);
    at += end - soundStart;
  }
  file.set(index, at);
  return file;
}
