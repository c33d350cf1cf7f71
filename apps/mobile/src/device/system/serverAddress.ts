import { storage } from '../storage/storage';

const KEY = 'serverAddress';

let address = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export interface ServerAddress {
  /** A web build always talks to the server that served it. */
  editable: boolean;
  /** The origin, with no slash at the end. Empty until a build or its user names one. */
  get: () => string;
  restore: () => Promise<void>;
  set: (origin: string) => Promise<void>;
}

export const serverAddress: ServerAddress = {
  editable: true,
  get: () => address,
  async restore() {
    address = (await storage.get(KEY)) ?? address;
  },
  async set(origin) {
    await storage.set(KEY, origin);
    address = origin;
  },
};
