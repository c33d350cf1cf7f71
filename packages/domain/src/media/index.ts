export * from './api.ts';
export * from './chunks.ts';
export * from './clips.ts';
export * from './containers.ts';
export * from './follow.ts';
export * from './limits.ts';
export * from './schemas.ts';
export * from './storage.ts';
