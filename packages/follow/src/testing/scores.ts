import { median, shows, type Box, type View } from '../geometry.ts';

export interface Score {
  /** How many frames have the horse in the picture. */
  frames: number;
  /** Its median height in them, as a share of the whole picture's. */
  height: number;
  /** The share of them in which the view cuts part of it off. */
  miss: number;
  /** The horse's median height on screen, as a multiple of its height in the whole picture. */
  size: number;
}

const FPS = 30;

/** Every frame's time, from `from` up to `to` seconds. */
export function frameTimes(from: number, to: number): number[] {
  return Array.from({ length: Math.round((to - from) * FPS) }, (_, frame) => from + frame / FPS);
}

/** Scores views against where the horse really was. */
export function score(
  times: number[],
  viewAt: (t: number) => View,
  horseAt: (t: number) => Box | null,
): Score {
  const frames = times.flatMap((t) => {
    const horse = horseAt(t);
    return horse && horse.x < 1 && horse.x + horse.w > 0 ? [{ horse, view: viewAt(t) }] : [];
  });
  const height = median(frames.map(({ horse }) => horse.h));
  return {
    frames: frames.length,
    height,
    miss: frames.filter(({ horse, view }) => !shows(view, horse)).length / frames.length,
    size: median(frames.map(({ horse, view }) => horse.h / view.h)) / height,
  };
}
