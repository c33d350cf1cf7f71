export { eitherHasBlocked, notBlocked } from './blocks.ts';
export { hasOpenReport } from './open.ts';
