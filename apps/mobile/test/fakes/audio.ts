import type { AudioMode, RecorderState, RecordingOptions } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { hardware } from './callHardware';
import { disk } from './fileSystem';
import { phoneRuns } from './nativeSource';
import { FakePlayback } from './playback';

export const IOSOutputFormat = { MPEG4AAC: 'aac ' };
export const AudioQuality = { HIGH: 0x60 };

class FakeAudioPlayer extends FakePlayback {
  isLoaded = false;
  isBuffering = false;
  uri = '';
  readonly options: object;

  constructor(options: object) {
    super();
    this.options = options;
  }

  replace({ uri }: { uri: string }): void {
    Object.assign(this, { uri, isLoaded: true, currentTime: 0 });
  }

  async seekTo(sec: number): Promise<void> {
    this.currentTime = sec;
  }

  setPlaybackRate(rate: number): void {
    this.change({ rate });
  }

  remove(): void {
    this.pause();
  }
}

const resetKeepsFile = phoneRuns(
  'expo-audio',
  'ios/AudioRecorder.swift',
  'options.fileName == nil',
);

const FRAMES_PER_MS = 48 / 1024;
/** One byte of sound under an ADTS header: AAC-LC, 48 kHz, mono. */
const FRAME = Buffer.from([0xff, 0xf1, 0x4c, 0x40, 0x01, 0x1f, 0xfc, 0x00]);

/** As on a phone: ADTS reaches its file as it is recorded, and stopping resets its length. */
class FakeRecorder {
  uri: string | null = null;
  options: Partial<RecordingOptions> = {};
  private state: 'idle' | 'prepared' | 'recording' | 'paused' = 'idle';
  private since = 0;
  private before = 0;

  constructor({ outputFormat }: { outputFormat?: string }) {
    const own = Platform.OS === 'ios' ? IOSOutputFormat.MPEG4AAC : 'aac_adts';
    if (outputFormat !== own) throw new Error(`${Platform.OS} has no format ${outputFormat}`);
    audio.recorder = this;
  }

  async prepareToRecordAsync(options: RecordingOptions): Promise<void> {
    if (this.state !== 'idle' && Platform.OS === 'android') throw new Error('Already prepared');
    const folder = new Directory(
      options.directory === 'document' ? Paths.document : Paths.cache,
      Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio',
    );
    folder.create({ idempotent: true });
    const file = new File(folder, `${options.fileName}${options.extension}`);
    await file.write('');
    Object.assign(this, { options, uri: file.uri, state: 'prepared' });
  }

  record(): void {
    if (Platform.OS === 'ios' && !audio.mode.allowsRecording) throw new Error('Recording is off');
    if (this.state === 'idle') return;
    this.state = 'recording';
    this.since = Date.now();
  }

  /** What a phone call does. No event tells the app. */
  pauseForSystem(): void {
    this.before = this.getStatus().durationMillis;
    this.state = 'paused';
  }

  /** iOS restarts its audio daemon. Unpatched, the library then prepares the last file again. */
  async resetMediaServices(): Promise<void> {
    await this.stop();
    if (this.uri && !resetKeepsFile) disk.files.set(this.uri, Buffer.alloc(0));
  }

  async stop(): Promise<void> {
    this.getStatus();
    Object.assign(this, { state: 'idle', before: 0 });
  }

  getStatus(): Pick<RecorderState, 'isRecording' | 'durationMillis' | 'metering'> {
    const isRecording = this.state === 'recording';
    const durationMillis = this.before + (isRecording ? Date.now() - this.since : 0);
    if (this.uri && durationMillis > 0 && !audio.diskFull) {
      const frames = Math.round(durationMillis * FRAMES_PER_MS);
      disk.files.set(this.uri, Buffer.alloc(frames * FRAME.length, FRAME));
    }
    return { isRecording, durationMillis, metering: audio.levelDb };
  }

  release(): void {
    this.state = 'idle';
  }
}

function fresh() {
  return {
    granted: true,
    diskFull: false,
    levelDb: -15,
    mode: {} as Partial<AudioMode>,
    recorder: null as FakeRecorder | null,
    players: [] as FakeAudioPlayer[],
  };
}

/** The microphone and the audio session, for a test to set and read. */
export const audio = { ...fresh(), reset: (): void => void Object.assign(audio, fresh()) };

export const AudioModule = { AudioRecorder: FakeRecorder };

export async function requestRecordingPermissionsAsync(): Promise<{ granted: boolean }> {
  return { granted: audio.granted };
}

/** Fields that are left out are reset, not kept. */
export async function setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
  if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error('Impossible audio mode');
  audio.mode = mode;
  // It sets Android's normal mode, and iOS's category, whoever else is using the sound.
  hardware.audioSession = null;
}

export function createAudioPlayer(_source: null, options: object): FakeAudioPlayer {
  const player = new FakeAudioPlayer(options);
  audio.players.push(player);
  return player;
}
