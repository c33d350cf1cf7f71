export * from './api.ts';
export * from './arena.ts';
export * from './signals.ts';
