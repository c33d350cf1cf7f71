export * from './api.ts';
export * from './options.ts';
export * from './report.ts';
