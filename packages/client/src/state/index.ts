export * from './listeners.ts';
export * from './store.ts';
