import type { Box } from '@railside/follow';
import { actorBox, drawFarClip, lap, type FarScene } from '../demo/farClip.ts';
import { cachedClip } from './clips.ts';

export interface FarClip {
  /** An MP4. It is cached: don't change it. */
  path: string;
  /** Where an actor is at `t` seconds, from 0 to 1. The first actor, unless told. */
  horseAt(t: number, actor?: number): Box;
}

/** A small horse seen from a stand. Unless told otherwise it rides one lap, so the clip loops. */
export async function farClip(options: Partial<FarScene> = {}): Promise<FarClip> {
  const { seconds = 12, actors = [{ look: 'bay', at: lap(seconds, 0.11, 0.14) }] } = options;
  const scene: FarScene = { width: 1280, height: 720, ...options, seconds, actors };
  const places = actors.map(({ at }) => Array.from({ length: seconds * 4 }, (_, n) => at(n / 4)));
  return {
    path: await cachedClip([scene, places], 'mp4', (folder) => drawFarClip(folder, scene)),
    horseAt: (t, actor = 0) => actorBox(scene, actors[actor]!, t),
  };
}
