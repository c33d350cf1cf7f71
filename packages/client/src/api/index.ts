export * from './apiClient.ts';
export * from './apiError.ts';
export * from './repeatSafely.ts';
export * from './sessionStore.ts';
