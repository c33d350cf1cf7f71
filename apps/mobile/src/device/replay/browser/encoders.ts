import { registerAacEncoder } from '@mediabunny/aac-encoder';
import type { Frame, PictureFormat } from '@railside/domain/pieces';
import { PACKET_SEC, REPLAY_FORMAT, type ReplaySize } from '@railside/domain/replays';
import { AdtsOutputFormat, AudioSample, AudioSampleSource, NullTarget, Output } from 'mediabunny';
import type { Shot } from '../../../lib/replay/cutter';
import { encoderConfig } from '../encoderConfig';

const { fps, sampleRate } = REPLAY_FORMAT;
const MICROSECONDS_A_SLOT = 1_000_000 / fps;
const VOICE_BITS_PER_SECOND = 64_000;
/** With more frames than this waiting, the processor has no time for all of them. */
const MOST_WAITING = 2;
/** A fifth of a second. Sound is never skipped, so the picture gives way until it has caught up. */
const MOST_BLOCKS_WAITING = 10;

// Firefox, and Chrome on Linux, cannot encode AAC. One encoder everywhere also has one known delay.
registerAacEncoder();

export class PictureEncoder {
  format: PictureFormat | undefined;
  private readonly encoder: VideoEncoder;

  constructor(
    size: ReplaySize,
    onFrame: (frame: Frame) => void,
    onFault: (error: unknown) => void,
  ) {
    const config = encoderConfig(size);
    this.encoder = new VideoEncoder({
      output: (chunk, { decoderConfig } = {}) => {
        if (decoderConfig?.description) {
          const description = new Uint8Array(decoderConfig.description as ArrayBuffer);
          const { codec } = decoderConfig;
          this.format = { codec, codedWidth: size.width, codedHeight: size.height, description };
        }
        const data = new Uint8Array(chunk.byteLength);
        chunk.copyTo(data);
        const slot = Math.round(chunk.timestamp / MICROSECONDS_A_SLOT);
        onFrame({ data, slot, key: chunk.type === 'key' });
      },
      error: onFault,
    });
    this.encoder.configure(config);
  }

  get busy(): boolean {
    return this.encoder.encodeQueueSize > MOST_WAITING;
  }

  encode(canvas: OffscreenCanvas, { slot, key }: Shot): void {
    const frame = new VideoFrame(canvas, { timestamp: Math.round(slot * MICROSECONDS_A_SLOT) });
    try {
      this.encoder.encode(frame, { keyFrame: key });
    } finally {
      frame.close();
    }
  }

  async finish(): Promise<void> {
    if (this.encoder.state === 'closed') return;
    await this.encoder.flush();
    this.encoder.close();
  }
}

export class VoiceEncoder {
  private readonly output = new Output({
    format: new AdtsOutputFormat(),
    target: new NullTarget(),
  });
  private readonly source: AudioSampleSource;
  private blocks = 0;
  private packets = 0;
  private encoded: Promise<void>;

  constructor(onPacket: (packet: Uint8Array) => void) {
    this.source = new AudioSampleSource({
      codec: 'aac',
      bitrate: VOICE_BITS_PER_SECOND,
      onEncodedPacket: ({ data }) => {
        // The first packet holds only the encoder's delay.
        if (this.packets++ > 0) onPacket(data);
      },
    });
    this.output.addAudioTrack(this.source);
    this.encoded = this.output.start();
  }

  get busy(): boolean {
    return this.blocks - this.packets > MOST_BLOCKS_WAITING;
  }

  /** Takes one packet's worth of samples. */
  encode(data: Float32Array<ArrayBuffer>): Promise<void> {
    const timestamp = this.blocks++ * PACKET_SEC;
    const sample = new AudioSample({
      data,
      timestamp,
      sampleRate,
      format: 'f32',
      numberOfChannels: 1,
    });
    this.encoded = this.encoded.then(() => this.source.add(sample)).finally(() => sample.close());
    return this.encoded;
  }

  finish(): Promise<void> {
    const cancel = (): Promise<void> => this.output.cancel();
    return this.encoded.then(() => (this.blocks > 0 ? this.output.finalize() : cancel()), cancel);
  }
}
