import { Platform } from 'react-native';
import { FakePlayback } from './playback';

export class FakeVideoPlayer extends FakePlayback {
  status: 'idle' | 'readyToPlay' | 'error' = 'idle';
  muted = false;
  audioMixingMode = 'auto';
  scrubbingModeOptions = { scrubbingModeEnabled: false };
  readonly sources: string[] = [];

  get playbackRate(): number {
    return this.rate;
  }

  /** On iOS, setting a rate also starts the player. */
  set playbackRate(rate: number) {
    this.change({ rate, playing: this.playing || Platform.OS === 'ios' });
  }

  async replaceAsync({ uri }: { uri: string }): Promise<void> {
    this.sources.push(uri);
    this.currentTime = 0;
    this.status = 'readyToPlay';
  }
}

/** Every player made so far, oldest first. */
export const videoPlayers: FakeVideoPlayer[] = [];

export function createVideoPlayer(): FakeVideoPlayer {
  const player = new FakeVideoPlayer();
  videoPlayers.push(player);
  return player;
}

export const VideoView = 'VideoView';
