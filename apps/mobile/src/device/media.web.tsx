import type { MediaDevice } from '../lib/player/ports';
import type { VideoDevice, VideoOptions } from './media.types';

/** The element itself, since Expo's web players don't say when a seek or a stall has ended. */
function deviceOver(element: HTMLMediaElement): MediaDevice {
  element.preload = 'auto';
  return {
    load: (url) => (element.src = url),
    // A refusal leaves the element paused, and a fault sets its error. The engines watch for both.
    play: () => void element.play().catch(() => undefined),
    pause: () => element.pause(),
    seek: (sec) => (element.currentTime = sec),
    setRate: (rate) => (element.playbackRate = rate),
    position: () => element.currentTime,
    state() {
      if (element.error) return 'failed';
      if (element.seeking) return 'loading';
      if (element.ended) return 'ended';
      const needed = element.paused ? element.HAVE_CURRENT_DATA : element.HAVE_FUTURE_DATA;
      return element.readyState >= needed ? 'ready' : 'loading';
    },
    release() {
      element.removeAttribute('src');
      element.load();
      element.remove();
    },
  };
}

const FILL = { position: 'absolute', inset: '0', width: '100%', height: '100%' } as const;

export function createVideoDevice({ muted }: VideoOptions): VideoDevice {
  const video = document.createElement('video');
  Object.assign(video, { muted, playsInline: true, disablePictureInPicture: true });
  Object.assign(video.style, FILL);

  // A video that leaves the page is paused, so between layouts it waits out of sight.
  function adopt(holder: HTMLDivElement): () => void {
    video.hidden = false;
    holder.append(video);
    return () => {
      if (video.parentElement !== holder) return;
      video.hidden = true;
      document.body.append(video);
    };
  }

  return { ...deviceOver(video), Picture: () => <div ref={adopt} style={FILL} /> };
}

export function createVoiceDevice(): MediaDevice {
  return deviceOver(document.body.appendChild(document.createElement('audio')));
}
