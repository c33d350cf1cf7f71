import { Store, type Readable } from '@railside/client/state';

/** The app's own code on this device. A phone's store looks after it, and a browser's worker. */
export interface AppFileKeeper {
  /** `outdated` once a newer release is on the device, which `restart` opens. */
  release: Readable<{ outdated: boolean }>;
  restart: () => void;
  /** Keeps what has been loaded so far, for a start with no signal. */
  keep: () => Promise<void>;
  /** Downloads the rest, and any newer release, whenever the network is not held. */
  fetchAhead: () => Promise<void>;
  /** Stops those downloads, in every tab. Call the result to let them go on. */
  holdNetwork: () => () => void;
}

export const appFiles: AppFileKeeper = {
  release: new Store({ outdated: false }),
  restart: () => undefined,
  keep: () => Promise.resolve(),
  fetchAhead: () => Promise.resolve(),
  holdNetwork: () => () => undefined,
};
