export * from './api.ts';
export * from './rules.ts';
export * from './schemas.ts';
