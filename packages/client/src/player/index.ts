export * from './frames.ts';
export * from './linkedMedia.ts';
export * from './mediaElement.ts';
export * from './ports.ts';
export * from './replay.ts';
export * from './ticker.ts';
export * from './voiceTrack.ts';
