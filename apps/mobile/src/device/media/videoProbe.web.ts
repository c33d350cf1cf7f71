import { POSTER_WIDTH, PROBE_TIMEOUT, USUAL_FPS, type ProbedVideo } from './videoProbe.types';

function next(video: HTMLVideoElement, event: 'loadedmetadata' | 'seeked'): Promise<void> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error('The video did not load.'));
    video.addEventListener(event, () => resolve(), { once: true });
    video.addEventListener('error', fail, { once: true });
    setTimeout(fail, PROBE_TIMEOUT);
  });
}

async function seek(video: HTMLVideoElement, sec: number): Promise<void> {
  video.currentTime = sec;
  await next(video, 'seeked');
}

export async function probeVideo(uri: string): Promise<ProbedVideo | null> {
  const video = Object.assign(document.createElement('video'), { muted: true, src: uri });
  try {
    await next(video, 'loadedmetadata');
    // Chromium reports HEVC as ready, with no picture.
    if (video.videoWidth === 0) return null;
    // A browser's own recording states no length until its end has been found.
    if (video.duration === Infinity) await seek(video, Number.MAX_SAFE_INTEGER);
    const { videoWidth: width, videoHeight: height, duration: durationSec } = video;
    await seek(video, durationSec / 3);
    const canvas = document.createElement('canvas');
    canvas.width = POSTER_WIDTH;
    canvas.height = (POSTER_WIDTH * height) / width;
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    const poster = canvas.toDataURL('image/jpeg');
    return { shape: { width, height, fps: USUAL_FPS, durationSec }, poster };
  } catch {
    return null;
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
