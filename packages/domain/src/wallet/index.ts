export * from './api.ts';
export * from './ledger.ts';
