import type { CallAudio } from './callAudio';

/** A browser plays through whatever the system has chosen, earbuds included. */
export async function startCallAudio(): Promise<CallAudio> {
  return { canForceSpeaker: false, route: () => undefined, stop: () => undefined };
}
