import type { Page } from '@playwright/test';
import type { Box, Point, Size } from '@railside/follow';

/** What the coach's screen shows at one moment. */
export interface Glance {
  /** The middle of the bay horse's coat in the whole picture, which tells which frame is showing. */
  coat: Point;
  /** The part of the picture that is on the screen, from 0 to 1. */
  view: Box;
  /** The part that the inset of the whole arena marks as being in view. */
  marked: Box | null;
}

declare global {
  /** The size at which the clip is filmed. With null the picture freezes. */
  var horseCameraSize: Size | null;
}

const CLIP_PATH = '/horse-camera.mp4';

function install({ path, size }: { path: string; size: Size }): void {
  if (location.protocol !== 'http:') return;
  globalThis.horseCameraSize = size;
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async () => {
    const src = URL.createObjectURL(await (await fetch(path)).blob());
    const video = Object.assign(document.createElement('video'), { src, loop: true, muted: true });
    const canvas = Object.assign(document.createElement('canvas'), size);
    const context = canvas.getContext('2d')!;
    await video.play();
    setInterval(() => {
      if (!horseCameraSize) return;
      const { width, height } = horseCameraSize;
      if (canvas.width !== width) Object.assign(canvas, horseCameraSize);
      context.drawImage(video, 0, 0, width, height);
    }, 1000 / 15);
    const stream = await getUserMedia({ audio: true });
    for (const track of canvas.captureStream().getTracks()) stream.addTrack(track);
    return stream;
  };
}

/** Makes a looping clip the page's camera. */
export async function installHorseCamera(page: Page, clip: string, size: Size): Promise<void> {
  await page.route(`**${CLIP_PATH}`, (route) => route.fulfill({ path: clip }));
  await page.addInitScript(install, { path: CLIP_PATH, size });
}

/** Reads the coach's screen from outside the app: from the picture's pixels and its place on the page. */
export function glance(coach: Page): Promise<Glance> {
  return coach.getByLabel(/^Live picture/).evaluate((video: HTMLVideoElement) => {
    const { videoWidth, videoHeight } = video;
    const [columns, rows] = [320, 180];
    const context = new OffscreenCanvas(columns, rows).getContext('2d')!;
    context.drawImage(video, 0, 0, columns, rows);
    const { data } = context.getImageData(0, 0, columns, rows);
    const sum = { x: 0, y: 0, count: 0 };
    for (let pixel = 0; pixel < columns * rows; pixel += 1) {
      const [red, green] = [data[4 * pixel]!, data[4 * pixel + 1]!];
      if (red > 115 || red < green + 12) continue;
      sum.x += (pixel % columns) / columns;
      sum.y += pixel / columns / rows;
      sum.count += 1;
    }

    const within = (part: DOMRect, whole: DOMRect): Box => {
      const x = Math.max(0, (part.left - whole.left) / whole.width);
      const y = Math.max(0, (part.top - whole.top) / whole.height);
      const w = Math.min(1, (part.right - whole.left) / whole.width) - x;
      return { x, y, w, h: Math.min(1, (part.bottom - whole.top) / whole.height) - y };
    };
    const box = video.getBoundingClientRect();
    const fit = Math.min(box.width / videoWidth, box.height / videoHeight);
    const [width, height] = [videoWidth * fit, videoHeight * fit];
    const [left, top] = [box.x + (box.width - width) / 2, box.y + (box.height - height) / 2];
    const stage = video.parentElement!.parentElement!.getBoundingClientRect();
    const mark = document.querySelector('[data-testid="part-in-view"]');
    return {
      coat: { x: sum.x / sum.count, y: sum.y / sum.count },
      view: within(stage, new DOMRect(left, top, width, height)),
      marked:
        mark && within(mark.getBoundingClientRect(), mark.parentElement!.getBoundingClientRect()),
    };
  });
}
