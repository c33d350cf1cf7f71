export * from './api.ts';
export * from './schemas.ts';
export * from './status.ts';
