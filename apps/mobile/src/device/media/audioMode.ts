import { setAudioModeAsync } from 'expo-audio';

/** Always the whole mode: iOS resets any field that is left out, which can stop a recording. */
export function setAudioUse(use: 'narrating' | 'listening'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: use === 'narrating',
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsBackgroundRecording: false,
  });
}
