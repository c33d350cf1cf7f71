import type { Area } from './routes';

/** Each folder of `screens/` lists its own screens; this gathers them. */
export const areas: Area[] = [];
