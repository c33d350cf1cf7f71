import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { POSTER_WIDTH, PROBE_TIMEOUT, USUAL_FPS, type ProbedVideo } from './videoProbe.types';

function loaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => onStatus('error'), PROBE_TIMEOUT);
    const changes = player.addListener('statusChange', ({ status }) => onStatus(status));
    function onStatus(status: VideoPlayer['status']): void {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      changes.remove();
      if (status === 'error') reject(new Error('The video did not load.'));
      else resolve();
    }
    onStatus(player.status);
  });
}

/** Measures a file on the phone, and takes a frame from it. Null if the phone cannot decode it. */
export async function probeVideo(uri: string): Promise<ProbedVideo | null> {
  const player = createVideoPlayer(uri);
  try {
    await loaded(player);
    const durationSec = player.duration;
    const [poster] = await player.generateThumbnailsAsync(durationSec / 3, {
      maxWidth: POSTER_WIDTH,
    });
    if (!poster || !durationSec) return null;
    // A track's size ignores rotation, and a frame's does not.
    const { width, height } = poster;
    const fps = player.videoTrack?.frameRate || USUAL_FPS;
    return { shape: { width, height, fps, durationSec }, poster };
  } catch {
    return null;
  } finally {
    player.release();
  }
}
