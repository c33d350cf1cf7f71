// Mediabunny's `Conversion` does this too, but brings its encoders and decoders into the bundle.
import { MIB } from '@railside/domain/core';
import type { Span } from '@railside/domain/media';
import type { EncodedPacket, InputTrack, StreamTargetChunk } from 'mediabunny';
import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
} from './mediabunny';
import { copyableTracks, withInput, type Tracks } from './tracks';
import type { ByteSink, ByteSource, Watched } from './types';

const WRITE_BYTES = 4 * MIB;
/** H.264 and HEVC store a frame at most this many places from where it is shown. */
const MOST_REORDERED = 16;

/** One track on its way from the input to the output. */
interface Lane {
  packet: EncodedPacket | null;
  /** Writes `packet`, and moves on to the next. */
  advance(): Promise<void>;
}

/** A frame that is shown after the end is still needed if an earlier one is stored after it. */
async function isNeeded(
  packets: EncodedPacketSink,
  packet: EncodedPacket,
  endSec: number,
): Promise<boolean> {
  let later: EncodedPacket | null = packet;
  for (let step = 0; later && step <= MOST_REORDERED; step += 1) {
    if (later.timestamp < endSec) return true;
    later = await packets.getNextPacket(later, { metadataOnly: true });
  }
  return false;
}

async function openLane(
  track: InputTrack,
  { startSec, endSec }: Span,
  add: (packet: EncodedPacket) => Promise<void>,
): Promise<Lane> {
  const packets = new EncodedPacketSink(track);
  const verified = { verifyKeyPackets: true };
  const key =
    (await packets.getKeyPacket(startSec, verified)) ?? (await packets.getFirstKeyPacket(verified));
  const lane: Lane = {
    packet: key && key.timestamp < endSec ? key : null,
    async advance() {
      const { packet } = lane;
      if (!packet || !key) return;
      // A frame that is shown before the first keyframe leans on frames that are left out.
      if (packet.timestamp >= key.timestamp) {
        await add(packet.clone({ timestamp: packet.timestamp - startSec }));
      }
      const next = await packets.getNextPacket(packet);
      lane.packet = next && (await isNeeded(packets, next, endSec)) ? next : null;
    },
  };
  return lane;
}

async function openLanes({ picture, sound }: Tracks, span: Span, output: Output): Promise<Lane[]> {
  const frames = new EncodedVideoPacketSource(picture.codec);
  const transformationMatrix = await picture.track.getTransformationMatrix();
  output.addVideoTrack(frames, { transformationMatrix });
  const seen = { decoderConfig: (await picture.track.getDecoderConfig()) ?? undefined };
  const lanes = [await openLane(picture.track, span, (packet) => frames.add(packet, seen))];
  if (!sound) return lanes;
  const samples = new EncodedAudioPacketSource(sound.codec);
  output.addAudioTrack(samples);
  const heard = { decoderConfig: (await sound.track.getDecoderConfig()) ?? undefined };
  return [...lanes, await openLane(sound.track, span, (packet) => samples.add(packet, heard))];
}

/**
 * Writes a span of a video as an MP4, without encoding again. The frames start at the keyframe
 * before the span, and an edit list hides those that come early. Tags and data tracks, which is
 * where a phone puts its location, are left out.
 */
export function copySpan(
  file: ByteSource,
  span: Span,
  sink: ByteSink,
  { signal, onProgress }: Watched,
): Promise<void> {
  return withInput(file, async (input) => {
    const tracks = await copyableTracks(input);
    if (!tracks) throw new Error('The video cannot be copied into an MP4.');
    const writable = new WritableStream<StreamTargetChunk>({
      write: ({ position, data }) => sink.write(position, data),
    });
    const output = new Output({
      // With the index at the end, no frame has to wait in memory.
      format: new Mp4OutputFormat({ fastStart: false }),
      target: new StreamTarget(writable, { chunked: true, chunkSize: WRITE_BYTES }),
    });
    const lanes = await openLanes(tracks, span, output);
    const reached = ({ packet }: Lane): number => packet?.timestamp ?? Infinity;
    await output.start();
    while (lanes.some(({ packet }) => packet)) {
      if (signal.aborted) throw new Error('The copy was cancelled.');
      const behind = lanes.reduce((a, b) => (reached(b) < reached(a) ? b : a));
      onProgress((reached(behind) - span.startSec) / (span.endSec - span.startSec));
      await behind.advance();
    }
    await output.finalize();
  });
}
