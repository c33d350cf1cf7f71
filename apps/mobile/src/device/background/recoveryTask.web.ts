/** A closed tab cannot be woken. Its uploads carry on when the app is next opened. */
export const wantRecovery = (): Promise<void> => Promise.resolve();
