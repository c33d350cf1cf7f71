/** A browser's window can be zoomed out, or moved to a screen of any size. */
export function useLargestWindow(): { width: number; height: number } {
  return { width: Infinity, height: Infinity };
}
