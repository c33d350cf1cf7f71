import type { MediaDevice } from './ports.ts';

/** A browser's own element as a device. Expo's web players don't say when a seek or a stall ends. */
export function deviceOver(element: HTMLMediaElement): MediaDevice {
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
