/** A page cannot reach the browser's cache. The server's answer to a sign-out empties it. */
export const eraseCaches = (): Promise<void> => Promise.resolve();

/** A page's blobs end with it. */
export const eraseTemporaryFiles = (): void => undefined;
