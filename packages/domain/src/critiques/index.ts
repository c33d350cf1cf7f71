export * from './adts.ts';
export * from './api.ts';
export * from './narration.ts';
export * from './schemas.ts';
export * from './status.ts';
export * from './strokes.ts';
export * from './zoom.ts';
