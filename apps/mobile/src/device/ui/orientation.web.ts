/** A page can't turn the screen, so its layouts follow the window. */
export function useLandscape(_active = true): void {}
