import type { MediaDevice } from '@railside/client/player';
import { createAudioPlayer } from 'expo-audio';
import { createVideoPlayer, VideoView } from 'expo-video';
import { Platform, StyleSheet } from 'react-native';
import { setAudioUse } from './audioMode';
import type { VideoDevice, VideoOptions } from './media.types';

export function createVideoDevice({ muted, fps }: VideoOptions): VideoDevice {
  // After a seek, Android shows the first frame that starts later, not the one that spans the time.
  const seekEarlyBy = Platform.OS === 'android' ? 1 / fps : 0;
  const player = createVideoPlayer(null);
  player.muted = muted;
  // In any other mode the ride would take the audio session from the microphone or the voice.
  if (muted) player.audioMixingMode = 'mixWithOthers';
  let source: 'opening' | 'open' | 'failed' = 'opening';
  let ended = false;
  const ending = player.addListener('playToEnd', () => (ended = true));

  return {
    load(uri) {
      source = 'opening';
      ended = false;
      player.pause();
      player.replaceAsync({ uri }).then(
        () => (source = 'open'),
        () => (source = 'failed'),
      );
    },
    play: () => player.play(),
    pause: () => player.pause(),
    seek(sec) {
      ended = false;
      player.currentTime = Math.max(0, sec - seekEarlyBy);
    },
    setRate: (rate) => (player.playbackRate = rate),
    // Android plays nothing in this mode, so it lasts only as long as the drag.
    setScrubbing: (on) => (player.scrubbingModeOptions = { scrubbingModeEnabled: on }),
    position: () => player.currentTime,
    state() {
      if (source === 'opening') return 'loading';
      if (source === 'failed' || player.status === 'error') return 'failed';
      if (ended) return 'ended';
      return player.status === 'readyToPlay' ? 'ready' : 'loading';
    },
    release() {
      ending.remove();
      player.pause();
      player.release();
    },
    Picture: () => (
      <VideoView
        player={player}
        style={StyleSheet.absoluteFill}
        contentFit="contain"
        surfaceType="textureView"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
      />
    ),
  };
}

export function createVoiceDevice(): MediaDevice {
  // Left to itself, a voice that pauses gives up the audio session, and the ride stops with it.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  let outcome: 'ended' | 'failed' | null = null;
  let seeks = 0;
  let wanted = false;
  const updates = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) outcome = 'failed';
    else if (status.didJustFinish) outcome = 'ended';
    // After a lock or a call, iOS resumes the voice even though it has been paused since.
    else if (status.playing && !wanted) player.pause();
  });

  function pause(): void {
    wanted = false;
    player.pause();
  }

  return {
    load(uri) {
      outcome = null;
      setAudioUse('listening').catch(console.warn);
      pause();
      player.replace({ uri });
    },
    play() {
      wanted = true;
      player.play();
    },
    pause,
    seek(sec) {
      if (outcome === 'ended') outcome = null;
      seeks += 1;
      void player
        .seekTo(sec, 0, 0)
        .catch(() => (outcome = 'failed'))
        .finally(() => (seeks -= 1));
    },
    setRate: (rate) => player.setPlaybackRate(rate),
    position: () => player.currentTime,
    state() {
      if (outcome) return outcome;
      if (seeks > 0 || player.isBuffering) return 'loading';
      if (player.isLoaded) return 'ready';
      // At the very end of a file, Android no longer calls it loaded.
      return player.duration > 0 && player.currentTime >= player.duration ? 'ended' : 'loading';
    },
    release() {
      updates.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
