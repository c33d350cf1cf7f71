// All that the app takes from Mediabunny for video files. `metro.mediabunny.js` drops the rest.
import { MP4, QTFF, type InputFormat } from 'mediabunny';

export {
  CustomSource,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  IsobmffInputFormat,
  Mp4OutputFormat,
  Output,
  StreamTarget,
} from 'mediabunny';

/** What phones film in. */
export const FORMATS: InputFormat[] = [MP4, QTFF];
