import { Store } from '@railside/client/state';
import type { CallAudio } from './callAudio';

export const callHoldsAudio = (): boolean => false;

/** A browser plays through whatever the system has chosen, earbuds included. */
export async function startCallAudio(): Promise<CallAudio> {
  const state = new Store({ interrupted: false });
  return { canForceSpeaker: false, state, route: () => undefined, stop: () => undefined };
}
