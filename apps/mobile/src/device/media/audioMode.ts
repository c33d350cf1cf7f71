import { setAudioModeAsync } from 'expo-audio';
import { callHoldsAudio } from '../call/callAudio';

/** Always the whole mode: iOS resets any field that is left out, which can stop a recording. */
export async function setAudioUse(use: 'narrating' | 'listening'): Promise<void> {
  // A notification can open a critique over a lesson, and this would take the phone out of call mode.
  if (callHoldsAudio()) return;
  await setAudioModeAsync({
    allowsRecording: use === 'narrating',
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsBackgroundRecording: false,
  });
}
