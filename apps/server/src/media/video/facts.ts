import type { VideoContainer, VideoShape } from '@railside/domain/media';
import { z } from 'zod';

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  width: z.int().default(0),
  height: z.int().default(0),
  pix_fmt: z.string().optional(),
  color_range: z.string().optional(),
  color_space: z.string().optional(),
  color_transfer: z.string().optional(),
  color_primaries: z.string().optional(),
  field_order: z.string().optional(),
  sample_aspect_ratio: z.string().optional(),
  nal_length_size: z.coerce.number().optional(),
  channels: z.int().default(0),
  duration: z.coerce.number().optional(),
  nb_frames: z.coerce.number().optional(),
  disposition: z.object({ attached_pic: z.int() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
export type Stream = z.infer<typeof streamSchema>;

interface Packet {
  stream_index: number;
  pts_time?: string;
  dts_time?: string;
  pos?: string;
  flags: string;
}

export const probeSchema = z.object({
  streams: z.array(streamSchema).default([]),
  format: z.object({ duration: z.coerce.number().optional() }),
  // There can be 200,000, and checking each would hold up requests.
  packets: z.custom<Packet[]>(Array.isArray).default([]),
});
export type Probe = z.infer<typeof probeSchema>;

/** ffprobe's `-show_entries` for `probeSchema`. */
export const PROBE_ENTRIES = [
  `stream=${Object.keys(streamSchema.shape).join(',')}`,
  'stream_disposition=attached_pic',
  'stream_side_data=rotation',
  'format=duration',
  'packet=stream_index,pts_time,dts_time,pos,flags',
].join(':');

/** What the recipes need to know about an uploaded video. */
export interface VideoFacts extends VideoShape {
  videoStream: number;
  audioStream: number | null;
  /** The sound is AAC that every player takes as it is. */
  plainAudio: boolean;
  /** The picture is H.264 that every player shows correctly as it is. */
  plainVideo: boolean;
  /** Its transfer curve or gamut is not that of an ordinary screen. */
  wideColour: boolean;
  /** It is HLG, the HDR that phones record. Facts stored by 0.1.0 do not say. */
  hlg?: boolean;
  interlaced: boolean;
  /** No frame carries side information, so a remux has none to strip. */
  bareFrames: boolean;
  /** Of all streams. It bounds the size of an MP4's index. */
  packets: number;
}

const HLG_TRANSFER = 'arib-std-b67';
const HDR_TRANSFERS = ['smpte2084', HLG_TRANSFER];
const WIDE_PRIMARIES = ['bt2020', 'smpte431', 'smpte432'];
const INTERLACED_ORDERS = ['tt', 'bb', 'tb', 'bt'];
/** Cameras also write spatial-audio tracks, which ffmpeg lists and cannot decode. */
const DECODABLE_AUDIO = /^(aac|opus|vorbis|mp[23]|e?ac3|amr_[nw]b|alac|flac|(ad)?pcm_.+)$/;
const PLAIN_MAX_PIXELS = 3840 * 2160;
const PLAIN_MAX_FPS = 61;
/** A phone drops the odd frame. More time than this in long gaps would make frame stepping stall. */
const LONG_GAP = { frames: 2.5, shareOfTime: 0.05 };
const SINGLE_FRAME_SECONDS = 1 / 30;

export function pictureStream({ streams }: Probe): Stream | undefined {
  return streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
}

export function framesOf({ packets }: Probe, picture: Stream): Packet[] {
  return packets.filter((packet) => packet.stream_index === picture.index);
}

/** When each frame is shown, in order. An edit list hides the frames flagged D. */
function frameTimes(probe: Probe, picture: Stream): number[] {
  return framesOf(probe, picture)
    .filter((packet) => !packet.flags.includes('D'))
    .map((packet) => Number(packet.pts_time ?? packet.dts_time))
    .filter(Number.isFinite)
    .sort((a, b) => a - b);
}

function total(seconds: number[]): number {
  return seconds.reduce((sum, each) => sum + each, 0);
}

/** Measured from the frames, since a browser's recording states neither length nor rate. */
function timing(times: number[]): { durationSec: number; fps: number; steady: boolean } {
  const gaps = times.slice(1).map((time, at) => time - (times[at] ?? time));
  const span = total(gaps);
  gaps.sort((a, b) => a - b);
  const usual = gaps[Math.floor(gaps.length / 2)] || SINGLE_FRAME_SECONDS;
  const stalled = total(gaps.filter((gap) => gap > usual * LONG_GAP.frames));
  const steady = stalled < span * LONG_GAP.shareOfTime;
  const fps = steady ? gaps.length / span : 1 / usual;
  return { durationSec: times.length && span + 1 / fps, fps: Number(fps.toFixed(3)), steady };
}

function pixelAspect(stream: Stream): number {
  const [across = 0, down = 0] = (stream.sample_aspect_ratio ?? '').split(':').map(Number);
  return across > 0 && down > 0 ? across / down : 1;
}

export function videoFacts(probe: Probe, picture: Stream, container: VideoContainer): VideoFacts {
  const { durationSec, fps, steady } = timing(frameTimes(probe, picture));
  const sound = probe.streams.find((stream) => DECODABLE_AUDIO.test(stream.codec_name ?? ''));
  const rotation = picture.side_data_list.find((data) => data.rotation)?.rotation ?? 0;
  const sideways = Math.abs(Math.round(rotation / 90)) % 2 === 1;
  const across = Math.round(picture.width * pixelAspect(picture));
  const interlaced = INTERLACED_ORDERS.includes(picture.field_order ?? '');
  const wideColour =
    HDR_TRANSFERS.includes(picture.color_transfer ?? '') ||
    WIDE_PRIMARIES.includes(picture.color_primaries ?? '');

  return {
    width: sideways ? picture.height : across,
    height: sideways ? across : picture.height,
    fps,
    durationSec,
    videoStream: picture.index,
    audioStream: sound?.index ?? null,
    plainAudio: sound?.codec_name === 'aac' && sound.channels <= 2,
    plainVideo:
      container === 'mov' &&
      picture.codec_name === 'h264' &&
      picture.pix_fmt === 'yuv420p' &&
      picture.color_range !== 'pc' &&
      picture.width * picture.height <= PLAIN_MAX_PIXELS &&
      across === picture.width &&
      fps <= PLAIN_MAX_FPS &&
      steady &&
      !interlaced &&
      !wideColour,
    wideColour,
    hlg: picture.color_transfer === HLG_TRANSFER && picture.color_primaries === 'bt2020',
    interlaced,
    bareFrames: false,
    packets: probe.packets.length,
  };
}
