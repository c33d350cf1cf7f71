import type { ServerAddress } from './serverAddress';

export const serverAddress: ServerAddress = {
  editable: false,
  // Metro serves the page in development, so the server is then elsewhere.
  get: () => (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin,
  restore: () => Promise.resolve(),
  set: () => Promise.reject(new Error('The web app uses the server that serves it.')),
};
