// The file format of a replay's pieces. It is apart from `replays`, because it brings in Mediabunny.
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MATROSKA,
  MkvOutputFormat,
  Output,
} from 'mediabunny';
import { Refusal } from '../core/index.ts';
import {
  FEWEST_PACKETS,
  PACKET_SEC,
  REPLAY_FORMAT,
  REPLAY_SIZES,
  slotAt,
} from '../replays/index.ts';

export interface Frame {
  data: Uint8Array;
  key: boolean;
  /** Its time in thirtieths of a second. A frame stays on screen through any slots that are empty. */
  slot: number;
}

/** What a decoder needs for the frames. `description` is H.264's `avcC` record. */
export interface PictureFormat {
  codec: string;
  codedWidth: number;
  codedHeight: number;
  description: Uint8Array;
}

/** Encoded picture and sound that start together. */
export interface Footage {
  format: PictureFormat;
  frames: Frame[];
  /** AAC packets, with no gaps. */
  sound: Uint8Array[];
}

/** AAC-LC, at 48 kHz, in one channel. */
const SOUND_FORMAT = {
  codec: 'mp4a.40.2',
  sampleRate: REPLAY_FORMAT.sampleRate,
  numberOfChannels: 1,
  description: new Uint8Array([0x11, 0x88]),
};

/** Adds footage to a file, starting this many packets of sound in. Footage must come in order. */
export type AddFootage = (footage: Footage, firstPacket: number) => Promise<void>;

/** Gives a file a replay's two tracks, and starts it. */
export async function startTracks(output: Output): Promise<AddFootage> {
  const { fps } = REPLAY_FORMAT;
  const picture = new EncodedVideoPacketSource('avc');
  const voice = new EncodedAudioPacketSource('aac');
  output.addVideoTrack(picture, { frameRate: fps });
  output.addAudioTrack(voice);
  await output.start();
  return async ({ format, frames, sound }, firstPacket) => {
    const [start, end] = [slotAt(firstPacket), slotAt(firstPacket + sound.length)];
    const shown = frames.filter(({ slot }) => start + slot < end);
    for (const [index, { data, key, slot }] of shown.entries()) {
      const slots = (shown[index + 1]?.slot ?? end - start) - slot;
      const frame = new EncodedPacket(
        data,
        key ? 'key' : 'delta',
        (start + slot) / fps,
        slots / fps,
      );
      await picture.add(frame, { decoderConfig: format });
    }
    for (const [index, data] of sound.entries()) {
      const packet = new EncodedPacket(data, 'key', (firstPacket + index) * PACKET_SEC, PACKET_SEC);
      await voice.add(packet, { decoderConfig: SOUND_FORMAT });
    }
  };
}

export async function writePiece(footage: Footage): Promise<Uint8Array<ArrayBuffer>> {
  const target = new BufferTarget();
  const output = new Output({ format: new MkvOutputFormat(), target });
  const add = await startTracks(output);
  await add(footage, 0);
  await output.finalize();
  return new Uint8Array(target.buffer ?? new ArrayBuffer(0));
}

export function badPiece(why: string): Refusal {
  return new Refusal(422, 'bad_piece', `That is not a piece of a replay: ${why}.`);
}

/** Reads the footage that starts at a packet of sound and lasts for so many packets at most. */
export type ReadFootage = (firstPacket: number, packets: number) => Promise<Footage>;

/** Opens a file's two tracks. It refuses any that a replay cannot have. */
export async function openTracks(input: Input): Promise<ReadFootage> {
  const { fps, sampleRate } = REPLAY_FORMAT;
  const [picture, voice] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  const config = await picture?.getDecoderConfig();
  if (picture?.codec !== 'avc' || !(config?.description instanceof Uint8Array)) {
    throw badPiece('its picture is not H.264');
  }
  const { codec, codedWidth = 0, codedHeight = 0, description } = config;
  if (!REPLAY_SIZES.some(({ width, height }) => width === codedWidth && height === codedHeight)) {
    throw badPiece('its picture is not 1280×720 or 1920×1080');
  }
  if (voice?.codec !== 'aac' || voice.sampleRate !== sampleRate || voice.numberOfChannels !== 1) {
    throw badPiece('its sound is not mono AAC at 48 kHz');
  }

  const [pictures, voices] = [new EncodedPacketSink(picture), new EncodedPacketSink(voice)];
  return async (firstPacket, packets) => {
    const [start, end] = [slotAt(firstPacket), slotAt(firstPacket + packets)];
    const footage: Footage = {
      format: { codec, codedWidth, codedHeight, description },
      frames: [],
      sound: [],
    };
    let frame = await pictures.getPacket((start + 0.5) / fps);
    for (; frame; frame = await pictures.getNextPacket(frame)) {
      const slot = Math.round(frame.timestamp * fps) - start;
      if (start + slot >= end) break;
      if (slot <= (footage.frames.at(-1)?.slot ?? -1))
        throw badPiece('its frames are out of order');
      footage.frames.push({ data: frame.data, key: frame.type === 'key', slot });
    }
    let packet = await voices.getPacket((firstPacket + 0.5) * PACKET_SEC);
    for (; packet && footage.sound.length < packets; packet = await voices.getNextPacket(packet)) {
      footage.sound.push(packet.data);
    }
    return footage;
  };
}

/**
 * Reads a piece that anyone may have made. Matroska spends bytes on every packet, whereas a few
 * bytes of MP4 can claim billions of them, so the work is bounded by the file's size.
 */
export async function readPiece(bytes: Uint8Array): Promise<Footage> {
  const { packetsPerPiece } = REPLAY_FORMAT;
  const footage = await openTracks(
    new Input({ formats: [MATROSKA], source: new BufferSource(bytes) }),
  )
    .then((read) => read(0, packetsPerPiece + 1))
    .catch((error: unknown) => {
      throw error instanceof Refusal ? error : badPiece('it cannot be read as Matroska');
    });
  const { frames, sound } = footage;
  if (sound.length < FEWEST_PACKETS || sound.length > packetsPerPiece) {
    throw badPiece('it is too short or too long');
  }
  if (!frames[0]?.key || frames[0].slot !== 0) throw badPiece('it does not start on a keyframe');
  if ([...sound, ...frames.map(({ data }) => data)].some((data) => data.length === 0)) {
    throw badPiece('it has an empty packet');
  }
  return footage;
}
