import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

/** A well-formed MP4 of one blank packet a second. It can be indexed and cut, but not decoded. */
export async function longVideo(seconds: number): Promise<Uint8Array> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const picture = new EncodedVideoPacketSource('vp8');
  const decoderConfig = { codec: 'vp8', codedWidth: 320, codedHeight: 180 };
  output.addVideoTrack(picture);
  await output.start();
  for (let second = 0; second < seconds; second += 1) {
    await picture.add(new EncodedPacket(new Uint8Array(200), 'key', second, 1), { decoderConfig });
  }
  await output.finalize();
  return new Uint8Array(target.buffer ?? new ArrayBuffer(0));
}
