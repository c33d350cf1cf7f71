import { MIB } from '@railside/domain/core';
import type { AudioCodec, InputAudioTrack, InputVideoTrack, VideoCodec } from 'mediabunny';
import { CustomSource, FORMATS, Input, IsobmffInputFormat, Mp4OutputFormat } from './mediabunny';
import type { ByteSource, FileFacts } from './types';

export interface Tracks {
  picture: { track: InputVideoTrack; codec: VideoCodec };
  sound?: { track: InputAudioTrack; codec: AudioCodec };
}

export async function withInput<T>(
  file: ByteSource,
  work: (input: Input) => Promise<T>,
): Promise<T> {
  const source = new CustomSource({
    getSize: () => file.sizeBytes,
    read: (start, end) => file.read(start, end),
    // This one reads further ahead as it goes, and each read is a trip out of JavaScript.
    prefetchProfile: 'network',
    // More than it reads ahead, or it would drop bytes before they were used.
    maxCacheSize: 32 * MIB,
  });
  const input = new Input({ formats: FORMATS, source });
  try {
    return await work(input);
  } finally {
    input.dispose();
  }
}

/** The picture, and the first sound that an MP4 can hold. Null if a copy would lose either. */
export async function copyableTracks(input: Input): Promise<Tracks | null> {
  if (!((await input.getFormat()) instanceof IsobmffInputFormat)) return null;
  const supported = new Mp4OutputFormat().getSupportedCodecs();
  const video = await input.getPrimaryVideoTrack();
  const videoCodec = await video?.getCodec();
  if (!video || !videoCodec || !supported.includes(videoCodec)) return null;
  const picture = { track: video, codec: videoCodec };
  const sounds = await input.getAudioTracks();
  // An iPhone also writes a spatial track, beside its plain one.
  for (const track of sounds) {
    const codec = await track.getCodec();
    if (codec && supported.includes(codec)) return { picture, sound: { track, codec } };
  }
  return sounds.length === 0 ? { picture } : null;
}

/** Rejects for a file that has no index that Mediabunny can read. */
export function readFacts(file: ByteSource): Promise<FileFacts> {
  return withInput(file, async (input) => {
    const picture = await input.getPrimaryVideoTrack();
    if (!picture) throw new Error('The file has no picture.');
    const { bestGuessFrameRate, probedPacketCount } = await picture.computeFrameRateMetrics();
    return {
      durationSec:
        (await picture.computeDuration()) - Math.max(0, await picture.getFirstTimestamp()),
      fps: probedPacketCount > 1 ? Number(bestGuessFrameRate.toFixed(3)) : null,
      cuttable: !!(await copyableTracks(input)),
    };
  });
}
