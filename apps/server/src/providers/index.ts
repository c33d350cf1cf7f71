export { assertActiveProvider } from './profiles.ts';
export { bookableProvider, isListed, listedProvider } from './search.ts';
