/** A page is not told how much room there is for downloads. */
export const freeSpace = (): number => Infinity;
