export { LiveCamera, type LiveStatus } from './camera/live.ts';
export { zoomLimit } from './camera/operator.ts';
export { RideFollower, type CloseUpOptions, type CloseUpPlan } from './camera/recording.ts';
export { analysisSize, LOOKS_PER_SECOND, type Frame } from './frames.ts';
export {
  shows,
  viewAt,
  WHOLE,
  type Box,
  type Point,
  type Size,
  type TimedView,
  type View,
} from './geometry.ts';
export { Watcher, type Mover, type Sighting } from './seeing/watcher.ts';
