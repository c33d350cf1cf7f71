import { analysisSize, Watcher } from '@railside/follow';

/** A frame of the rider's picture, at `t` seconds. It is answered with a `Sighting`. */
export interface Look {
  frame: VideoFrame;
  t: number;
}

const watcher = new Watcher();
const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true });

self.onmessage = ({ data: { frame, t } }: MessageEvent<Look>) => {
  if (!context) throw new Error('This browser cannot draw in a worker.');
  const size = analysisSize({ width: frame.displayWidth, height: frame.displayHeight });
  const { width, height } = size;
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, size);
  // The default skips pixels, and the sand's grain then seems to move.
  context.imageSmoothingQuality = 'medium';
  context.drawImage(frame, 0, 0, width, height);
  frame.close();
  self.postMessage(watcher.see(context.getImageData(0, 0, width, height), t));
};
