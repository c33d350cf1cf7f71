export * from './api.ts';
export * from './consent.ts';
export * from './pieces.ts';
export * from './timeline.ts';
