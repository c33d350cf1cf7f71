export { useEngineState, useKeptWaiting, useRidePlayer, type Pictured } from './hooks';
export { PlayerFrame, PlayerStage } from './PlayerFrame';
export { Timeline, type TimelineMark } from './Timeline';
export { FullScreenButton, Transport, TransportBar } from './Transport';
export { VideoSurface } from './VideoSurface';
