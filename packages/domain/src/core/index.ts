export * from './clamp.ts';
export * from './names.ts';
export * from './refusal.ts';
export * from './route.ts';
export * from './schemas.ts';
export * from './socket.ts';
export * from './units.ts';
