/** A browser caches by address, and every link has a new one. */
export const cachedImage = (): Promise<string | null> => Promise.resolve(null);
