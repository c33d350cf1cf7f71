import { buffer } from 'node:stream/consumers';
import {
  openTracks,
  readPiece,
  startTracks,
  type Footage,
  type ReadFootage,
} from '@railside/domain/pieces';
import { placePieces, REPLAY_FORMAT, timelineSec } from '@railside/domain/replays';
import { FilePathSource, FilePathTarget, Input, MP4, Mp4OutputFormat, Output } from 'mediabunny';
import { pMapIterable } from 'p-map';
import { media } from '../media/tables.ts';
import type { VideoFacts } from '../media/video/facts.ts';
import type { Context } from '../platform/context.ts';
import { isAnyOf } from '../records/store.ts';
import { fileKeysOf, type Piece } from './rows.ts';

/** Enough to hide the wait for a store that is on another machine. */
const READ_AHEAD = 4;

/** The SPS and PPS of an `avcC` record, each with its length in front as a frame's units have. */
function parameterSets(description: Uint8Array): Buffer {
  const record = Buffer.from(description);
  const units: Buffer[] = [];
  let at = 5;
  for (const countMask of [0x1f, 0xff]) {
    for (let left = (record[at++] ?? 0) & countMask; left > 0 && at + 2 <= record.length; left--) {
      const end = at + 2 + record.readUInt16BE(at);
      units.push(Buffer.alloc(2), record.subarray(at, end));
      at = end;
    }
  }
  return Buffer.concat(units);
}

/** Puts the encoder's settings before each keyframe, so that ffmpeg can follow a change of them. */
function selfDescribed(footage: Footage): Footage {
  const sets = parameterSets(footage.format.description);
  const frames = footage.frames.map((frame) =>
    frame.key ? { ...frame, data: Buffer.concat([sets, frame.data]) } : frame,
  );
  return { ...footage, frames };
}

/** Lends a reader of the video that was made earlier, if there is one. */
function withEarlier<T>(
  ctx: Context,
  videoKey: string | null,
  use: (read?: ReadFootage) => Promise<T>,
): Promise<T> {
  if (!videoKey) return use();
  return ctx.blobs.withLocalFile(videoKey, async (path) => {
    using input = new Input({ formats: [MP4], source: new FilePathSource(path) });
    return await use(await openTracks(input));
  });
}

export interface Joining {
  pieces: Piece[];
  /** The earlier video, which holds the pieces that no longer have a file of their own. */
  videoKey: string | null;
  path: string;
  signal: AbortSignal;
}

/** Writes pieces end to end as one MP4, without decoding them. */
export async function joinPieces(ctx: Context, job: Joining): Promise<VideoFacts> {
  const { pieces, videoKey, path, signal } = job;
  const files = await ctx.db
    .select()
    .from(media)
    .where(isAnyOf(media.key, fileKeysOf(pieces)));
  const blobKeys = new Map<string | null, string>(files.map(({ key, blobKey }) => [key, blobKey]));
  // A coach who changes browsers changes encoders. That video has to be transcoded.
  const plainVideo = new Set(pieces.map(({ encoding }) => encoding)).size === 1;
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new FilePathTarget(path),
  });
  const counted = { width: 0, height: 0, packets: 0 };

  await withEarlier(ctx, videoKey, async (readEarlier) => {
    async function footageOf({ mediaKey, firstPacket, packets }: Piece): Promise<Footage> {
      const blobKey = blobKeys.get(mediaKey);
      if (blobKey) return readPiece(await buffer(await ctx.blobs.read(blobKey)));
      if (readEarlier && firstPacket !== null) return readEarlier(firstPacket, packets);
      throw new Error('A piece was deleted while its replay was being made.');
    }
    try {
      const add = await startTracks(output);
      let firstPacket = 0;
      for await (const footage of pMapIterable(pieces, footageOf, { concurrency: READ_AHEAD })) {
        signal.throwIfAborted();
        await add(plainVideo ? footage : selfDescribed(footage), firstPacket);
        firstPacket += footage.sound.length;
        counted.width ||= footage.format.codedWidth;
        counted.height ||= footage.format.codedHeight;
        counted.packets += footage.frames.length + footage.sound.length;
      }
      await output.finalize();
    } catch (error) {
      await output.cancel();
      throw error;
    }
  });

  return {
    ...{ ...counted, fps: REPLAY_FORMAT.fps, durationSec: timelineSec(placePieces(pieces)) },
    ...{ videoStream: 0, audioStream: 1, plainAudio: true, plainVideo },
    // A browser's encoder knows of no location to write into a frame.
    ...{ wideColour: false, interlaced: false, bareFrames: true },
  };
}
