// What the web app's pages and its service worker share. Two releases may be on either side.

/** Pages share this lock while they need the network, and say so on the channel of the same name. */
export const NETWORK_IN_USE = 'railside.network-in-use';

/** A page's request that the worker fetch the `later` files. */
export interface FetchAhead {
  /** Whether the page runs an earlier release than the worker's. */
  outdated: boolean;
}
