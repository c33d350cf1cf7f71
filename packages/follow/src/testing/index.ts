export * from './arena.ts';
export * from './scores.ts';
