export * from './api.ts';
export * from './reports.ts';
