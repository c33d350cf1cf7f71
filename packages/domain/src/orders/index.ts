export * from './api.ts';
export * from './price.ts';
export * from './reference.ts';
export * from './schemas.ts';
