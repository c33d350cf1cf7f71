export const player = {
  play: 'Play',
  pause: 'Pause',
  previousFrame: 'Previous frame',
  nextFrame: 'Next frame',
  speed: 'Speed {{speed}}',
  timeline: 'Timeline',
  position: '{{position}} of {{duration}}',
  fullScreen: 'Full screen',
  exitFullScreen: 'Exit full screen',
  loading: 'Loading the video',
  failed: "The video didn't load",
  errors: {},
};
