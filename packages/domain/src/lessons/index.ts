export * from './access.ts';
export * from './api.ts';
export * from './attendance.ts';
export * from './availability.ts';
export * from './schemas.ts';
export * from './settlement.ts';
export * from './spans.ts';
export * from './timing.ts';
