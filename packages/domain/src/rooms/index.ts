export * from './api.ts';
export * from './arena.ts';
export * from './signals.ts';
export * from './mute.ts';
export * from './standing.ts';
