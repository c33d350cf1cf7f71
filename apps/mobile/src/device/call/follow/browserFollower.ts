import { SECOND } from '@railside/domain/core';
import {
  LiveCamera,
  LOOKS_PER_SECOND,
  zoomLimit,
  type Sighting,
  type View,
} from '@railside/follow';
import type { Stream } from '../../../lib/call/ports';
import type { RunningFollower } from './follower';
import type { Look } from './watcher.worker';

/** After this long with no new frame, the horse could be anywhere. */
const STALE_AFTER_SEC = 2;

const now = (): number => performance.now() / SECOND;

/** The page only hands frames over and moves the camera. A worker does the looking. */
export class BrowserFollower extends LiveCamera implements RunningFollower {
  private readonly worker = new Worker(new URL('./watcher.worker', window.location.href));
  /** Its own player, so that it does not matter which picture the room shows large. */
  private readonly video = document.createElement('video');
  private readonly timer: ReturnType<typeof setInterval>;
  private looking = false;
  private lookedAt: number | undefined;
  private latest: Sighting | undefined;

  constructor(onFault: (error: unknown) => void) {
    super();
    Object.assign(this.video, { muted: true, playsInline: true });
    this.worker.onerror = onFault;
    this.worker.onmessage = ({ data }: MessageEvent<Sighting>) => {
      this.looking = false;
      this.latest = data;
      this.aim(data);
    };
    this.timer = setInterval(() => {
      try {
        this.look();
      } catch (error) {
        onFault(error);
      }
    }, SECOND / LOOKS_PER_SECOND);
  }

  watch(stream: Stream | null): void {
    this.video.srcObject = stream && new MediaStream((stream as MediaStream).getVideoTracks());
    // It is refused only when another stream takes this one's place first.
    if (stream) this.video.play().catch(() => undefined);
  }

  view(): View {
    const t = now();
    if (this.latest && t - this.latest.t > STALE_AFTER_SEC) {
      this.aim({ ...this.latest, t, movers: [] });
      this.latest = undefined;
    }
    return this.viewAt(t);
  }

  stop(): void {
    clearInterval(this.timer);
    this.worker.terminate();
    this.watch(null);
  }

  /** A slow computer looks less often. It never builds up a queue of frames. */
  private look(): void {
    const { video } = this;
    if (this.looking || document.hidden || video.readyState < video.HAVE_CURRENT_DATA) return;
    const frame = new VideoFrame(video);
    const frozen = frame.timestamp === this.lookedAt;
    this.lookedAt = frame.timestamp;
    if (frozen) return frame.close();
    this.looking = true;
    this.maxZoom = zoomLimit(Math.min(video.videoWidth, video.videoHeight));
    this.worker.postMessage({ frame, t: now() } satisfies Look, [frame]);
  }
}
