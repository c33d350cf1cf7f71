import { Store, type Readable } from '@railside/client/state';

/** How the app can be put on the home screen: at a tap, from Safari's Share menu, or not from here. */
export type InstallOffer = (() => unknown) | 'shareMenu' | null;

export const installing: Readable<{ offer: InstallOffer }> = new Store({ offer: null });
