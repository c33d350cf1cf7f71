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

const FILE_TYPES = {
  mp4: 'video/mp4',
  mov: 'video/quicktime',
  webm: 'video/webm',
  mkv: 'video/x-matroska',
  avi: 'video/x-msvideo',
  mts: 'video/mp2t',
};

function extensionOf(head: Uint8Array): keyof typeof FILE_TYPES {
  const text = String.fromCharCode(...head.subarray(0, 64));
  switch (containerOf(head)) {
    case 'matroska':
      return text.includes('webm') ? 'webm' : 'mkv';
    case 'avi':
      return 'avi';
    case 'mpegts':
      return 'mts';
    default:
      return text.startsWith('ftyp', 4) && !text.startsWith('qt', 8) ? 'mp4' : 'mov';
  }
}

/** What to call a video that starts with these bytes, so that other apps will open it. */
export function fileTypeOf(head: Uint8Array): { extension: string; mimeType: string } {
  const extension = extensionOf(head);
  return { extension, mimeType: FILE_TYPES[extension] };
}
