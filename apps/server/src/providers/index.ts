export { assertActiveProvider } from './profiles.ts';
export { bookableProvider, listedProvider } from './search.ts';
