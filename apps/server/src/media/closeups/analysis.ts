// The entry of the threads that watch a video for its horse.
import type { Readable } from 'node:stream';
import type { HorseChoice } from '@railside/domain/media';
import { analysisSize, RideFollower, zoomLimit, type CloseUpPlan } from '@railside/follow';
import type { VideoFacts } from '../video/facts.ts';
import { streamFfmpeg } from '../video/ffmpeg.ts';
import { transcodeTime } from '../video/recipes.ts';
import { analysisArgs } from './recipes.ts';

export interface Analysis {
  path: string;
  facts: VideoFacts;
  choice: HorseChoice | null;
  idle: boolean;
}

/** Cuts a stream into runs of one length. Each is overwritten by the next. */
export async function* runsOf(stream: Readable, length: number): AsyncGenerator<Uint8Array> {
  const run = Buffer.alloc(length);
  let filled = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    for (let used = 0; used < chunk.length;) {
      const copied = chunk.copy(run, filled, used);
      used += copied;
      filled = (filled + copied) % length;
      if (filled === 0) yield run;
    }
  }
}

/** Plans a video's close-up. It holds one small frame at a time, however long the video is. */
export default async function analyse({
  path,
  facts,
  choice,
  idle,
}: Analysis): Promise<CloseUpPlan> {
  const size = analysisSize(facts);
  const follower = new RideFollower();
  const timeoutMs = transcodeTime(facts);
  await streamFfmpeg(
    { inputs: [path], args: analysisArgs(facts), timeoutMs, idle },
    async (output) => {
      for await (const data of runsOf(output, size.width * size.height * 4)) {
        follower.see({ ...size, data });
      }
    },
  );
  return follower.plan({ maxZoom: zoomLimit(Math.min(facts.width, facts.height)), choice });
}
