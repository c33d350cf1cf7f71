import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';
import { SILENT_DB, type VoiceRecorder } from '../lib/narration/ports';
import { setAudioUse } from './audioMode';

const OPTIONS: RecordingOptions = {
  directory: 'document',
  extension: '.m4a',
  sampleRate: 48_000,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

export function createVoiceRecorder(): VoiceRecorder {
  let recorder: AudioRecorder | null = null;
  let segments = 0;

  async function open(): Promise<void> {
    // Expo's hook flattens the platform's options like this, and its constructor expects it.
    const own: object = Platform.OS === 'ios' ? OPTIONS.ios : OPTIONS.android;
    recorder ??= new AudioModule.AudioRecorder({ ...OPTIONS, ...own });
    // Two names take turns, so a crash leaves no pile of unfinished files.
    await recorder.prepareToRecordAsync({ ...OPTIONS, fileName: `narration-${segments++ % 2}` });
    recorder.record();
  }

  async function finish(): Promise<string> {
    const uri = recorder?.uri;
    await recorder?.stop();
    if (!uri) throw new Error('The recorder made no file.');
    return uri;
  }

  function discard(): void {
    recorder?.release();
    recorder = null;
  }

  return {
    async start() {
      if (!(await requestRecordingPermissionsAsync()).granted) return false;
      // One that failed half-prepared refuses to be prepared again.
      discard();
      await setAudioUse('narrating');
      await open();
      return true;
    },
    status() {
      const state = recorder?.getStatus();
      return {
        recording: state?.isRecording ?? false,
        elapsedSec: (state?.durationMillis ?? 0) / 1000,
        levelDb: state?.metering ?? SILENT_DB,
      };
    },
    async split() {
      const uri = await finish();
      // The finished segment is safe either way, and `status` will show that the next never began.
      await open().catch(discard);
      return uri;
    },
    stop: finish,
    release() {
      discard();
      setAudioUse('listening').catch(console.warn);
    },
  };
}
