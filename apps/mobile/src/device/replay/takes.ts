import type { StartTake } from '../../lib/replay/ports';

/** A phone cannot record a call. */
export function takesWith(_voiceOnlyText: string): StartTake | null {
  return null;
}
