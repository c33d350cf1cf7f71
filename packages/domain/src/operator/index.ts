export * from './api.ts';
export * from './overview.ts';
export * from './schemas.ts';
