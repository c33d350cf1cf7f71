import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';
import { SILENT_DB, type DraftAddress, type VoiceRecorder } from '../../lib/narration/ports';
import { setAudioUse } from './audioMode';
import { VOICE_EXTENSION, voiceFileName } from '../storage/draftFiles';

/**
 * ADTS, which is written frame by frame and so outlives a killed app. An M4A is unreadable until it
 * is finished. iOS picks the container by the file's extension.
 */
const OPTIONS: RecordingOptions = {
  directory: 'document',
  extension: VOICE_EXTENSION,
  sampleRate: 48_000,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

export function createVoiceRecorder({ critiqueId }: DraftAddress): VoiceRecorder {
  let recorder: AudioRecorder | null = null;

  async function open(segmentId: string): Promise<void> {
    // Expo's hook flattens the platform's options like this, and its constructor expects it.
    const own: object = Platform.OS === 'ios' ? OPTIONS.ios : OPTIONS.android;
    recorder ??= new AudioModule.AudioRecorder({ ...OPTIONS, ...own });
    await recorder.prepareToRecordAsync({
      ...OPTIONS,
      fileName: voiceFileName(critiqueId, segmentId),
    });
    recorder.record();
  }

  function discard(): void {
    recorder?.release();
    recorder = null;
  }

  return {
    async start(segmentId) {
      if (!(await requestRecordingPermissionsAsync()).granted) return false;
      // One that failed half-prepared refuses to be prepared again.
      discard();
      await setAudioUse('narrating');
      await open(segmentId);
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
    async split(nextId) {
      await recorder?.stop();
      // `status` will show that the next segment never began.
      await open(nextId).catch(discard);
    },
    stop: async () => recorder?.stop(),
    release() {
      discard();
      setAudioUse('listening').catch(console.warn);
    },
  };
}
