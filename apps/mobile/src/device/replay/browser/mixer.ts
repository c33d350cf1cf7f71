import { REPLAY_FORMAT } from '@railside/domain/replays';
import type { Track } from '../../../lib/call/ports';

const { sampleRate, samplesPerPacket } = REPLAY_FORMAT;
/** It is in `public/`, because the page's policy lets a worklet load only from the server. */
const TAP_SCRIPT = `${process.env.EXPO_BASE_URL ?? ''}/replay-tap.js`;

export interface Block {
  samples: Float32Array<ArrayBuffer>;
  /** When it began, on the mixer's clock. */
  sec: number;
}

/** Mixes voices into one channel, and hands it over a packet's worth at a time, also in a hidden tab. */
export class Mixer {
  private readonly context = new AudioContext({ sampleRate });
  private readonly bus = new GainNode(this.context, {
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  private readonly inputs = new Map<Track, AudioNode>();

  get sec(): number {
    return this.context.currentTime;
  }

  async start(onBlock: (block: Block) => void): Promise<void> {
    const { context } = this;
    await context.audioWorklet.addModule(TAP_SCRIPT);
    if (context.state === 'closed') return;
    const tap = new AudioWorkletNode(context, 'replay-tap', {
      processorOptions: { samplesPerPacket },
    });
    tap.port.onmessage = ({ data }: MessageEvent<Block>) => onBlock(data);
    // The tap is silent. It is connected because a browser only runs what leads to the speaker.
    this.bus.connect(tap).connect(context.destination);
    await context.resume();
  }

  /** Mixes these tracks from now on, and no others. */
  listenTo(tracks: Track[]): void {
    for (const [track, input] of this.inputs) {
      if (tracks.includes(track)) continue;
      input.disconnect();
      this.inputs.delete(track);
    }
    for (const track of tracks.filter((each) => !this.inputs.has(each))) {
      const input = this.context.createMediaStreamSource(
        new MediaStream([track as MediaStreamTrack]),
      );
      input.connect(this.bus);
      this.inputs.set(track, input);
    }
  }

  close(): Promise<void> {
    return this.context.close();
  }
}
