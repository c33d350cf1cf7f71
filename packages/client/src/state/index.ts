export * from './listeners.ts';
export * from './store.ts';
export * from './turns.ts';
