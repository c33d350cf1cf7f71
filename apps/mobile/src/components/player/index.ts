export { useEngineState, useKeptWaiting, useRidePlayer, type Pictured } from './hooks';
export { PlayerFrame, PlayerStage } from './PlayerFrame';
export { Timeline, type TimelineMark } from './Timeline';
export { FullScreenButton, skip, SKIP_SEC, Transport, TransportBar, type Steps } from './Transport';
export { VideoSurface } from './VideoSurface';
export { ViewPill, ViewSwitch } from './CloseUpControls';
export { SpanPicker } from './SpanPicker';
export { useCloseUp, useViewChoice, type KnownCloseUp, type RideViewChoice } from './useCloseUp';
