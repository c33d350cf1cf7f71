import type { ReplaySize } from '@railside/domain/replays';
import type { Stream } from '../../../lib/call/ports';

/** Draws the rider's picture at one size, whatever size it arrives in and whichever way up. */
export class Easel {
  readonly canvas: OffscreenCanvas;
  private readonly pen: OffscreenCanvasRenderingContext2D;
  private readonly video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
  });
  private readonly voiceOnlyText: string;
  private drawn: number | 'voiceOnly' | null = null;

  constructor({ width, height }: ReplaySize, voiceOnlyText: string) {
    this.canvas = new OffscreenCanvas(width, height);
    const pen = this.canvas.getContext('2d', { alpha: false });
    if (!pen) throw new Error('The browser has no canvas to spare.');
    this.pen = pen;
    this.voiceOnlyText = voiceOnlyText;
  }

  show(picture: Stream | null): void {
    if (this.video.srcObject === picture) return;
    this.video.srcObject = picture as MediaStream | null;
    // It rejects when the picture is replaced before its first frame.
    if (picture) this.video.play().catch(() => undefined);
  }

  /** There is something to draw that has not been drawn. */
  get changed(): boolean {
    return this.showing !== null && this.showing !== this.drawn;
  }

  /** Between two streams, the last frame stays. */
  draw(): void {
    const { pen, video, showing } = this;
    const { width, height } = this.canvas;
    if (!this.changed) return;
    this.drawn = showing;
    pen.fillStyle = 'black';
    pen.fillRect(0, 0, width, height);
    if (showing === 'voiceOnly') {
      Object.assign(pen, { fillStyle: 'silver', textAlign: 'center' });
      pen.font = `${height / 12}px sans-serif`;
      pen.fillText(this.voiceOnlyText, width / 2, height / 2);
      return;
    }
    const scale = Math.min(width / video.videoWidth, height / video.videoHeight);
    const [across, down] = [video.videoWidth * scale, video.videoHeight * scale];
    pen.drawImage(video, (width - across) / 2, (height - down) / 2, across, down);
  }

  private get showing(): number | 'voiceOnly' | null {
    const { srcObject, videoWidth, currentTime } = this.video;
    if (!srcObject) return 'voiceOnly';
    return videoWidth > 0 ? currentTime : null;
  }
}
