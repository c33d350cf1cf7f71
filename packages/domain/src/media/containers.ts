/** The containers that cameras write, by the names of ffmpeg's demuxers. None can name another file. */
export const VIDEO_CONTAINERS = ['mov', 'matroska', 'avi', 'mpegts'] as const;
export type VideoContainer = (typeof VIDEO_CONTAINERS)[number];

/** How much of a file's start `containerOf` needs. */
export const CONTAINER_HEAD_BYTES = 512;

const QUICKTIME_BOXES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];
/** Photos that share MP4's framing. */
const PHOTO_BRANDS = ['heic', 'heix', 'mif1', 'avif'];
const MPEG_TS_SYNC = 0x47;

export function containerOf(head: Uint8Array): VideoContainer | null {
  const tag = (at: number): string => String.fromCharCode(...head.subarray(at, at + 4));
  const packetsRepeat = (first: number, size: number): boolean =>
    [0, 1, 2].every((packet) => head[first + packet * size] === MPEG_TS_SYNC);

  if (QUICKTIME_BOXES.includes(tag(4))) return PHOTO_BRANDS.includes(tag(8)) ? null : 'mov';
  if (tag(0) === '\x1a\x45\xdf\xa3') return 'matroska';
  if (tag(0) === 'RIFF' && tag(8) === 'AVI ') return 'avi';
  // Camcorders put a four-byte timestamp before each packet.
  if (packetsRepeat(0, 188) || packetsRepeat(4, 192)) return 'mpegts';
  return null;
}
