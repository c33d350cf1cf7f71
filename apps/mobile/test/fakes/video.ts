import { Platform } from 'react-native';
import { FakePlayback } from './playback';

/** What every file on the fake phone measures. */
export const videoFiles = { durationSec: 60 };

export class FakeVideoPlayer extends FakePlayback {
  status: 'idle' | 'loading' | 'readyToPlay' | 'error' = 'idle';
  muted = false;
  audioMixingMode = 'auto';
  scrubbingModeOptions = { scrubbingModeEnabled: false };
  readonly sources: string[] = [];
  readonly duration = videoFiles.durationSec;
  readonly videoTrack = { frameRate: 30 };

  get playbackRate(): number {
    return this.rate;
  }

  /** On iOS, setting a rate also starts the player. */
  set playbackRate(rate: number) {
    this.change({ rate, playing: this.playing || Platform.OS === 'ios' });
  }

  /** The paused frame. Android drops every frame that starts before the time sought. */
  get frame(): number {
    const round = Platform.OS === 'android' ? Math.ceil : Math.floor;
    return round(this.currentTime * this.videoTrack.frameRate);
  }

  async generateThumbnailsAsync(): Promise<object[]> {
    return [{ width: 640, height: 360 }];
  }

  async replaceAsync({ uri }: { uri: string }): Promise<void> {
    this.sources.push(uri);
    this.currentTime = 0;
    this.status = 'readyToPlay';
  }
}

/** Every player made so far, oldest first. */
export const videoPlayers: FakeVideoPlayer[] = [];

export function createVideoPlayer(uri: string | null): FakeVideoPlayer {
  const player = new FakeVideoPlayer();
  if (uri) void player.replaceAsync({ uri });
  videoPlayers.push(player);
  return player;
}

export const VideoView = 'VideoView';
