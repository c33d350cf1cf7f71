import { SECOND } from '@railside/domain/core';
import { speak } from 'expo-speech';

/** A device with no voice installed never reports that it has finished. */
const LONGEST_PHRASE_MS = 6 * SECOND;

/** Speaks through the call's own audio route, after anything that is already being said. */
export function say(text: string, language: string): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_PHRASE_MS);
    const done = (): void => {
      clearTimeout(timer);
      resolve();
    };
    speak(text, {
      language,
      useApplicationAudioSession: true,
      onDone: done,
      onStopped: done,
      onError: done,
    });
  });
}
