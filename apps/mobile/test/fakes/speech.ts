import { Platform } from 'react-native';
import { hardware } from './callHardware';
import { phoneRuns } from './nativeSource';

const android = Platform.OS === 'android';
const inSource = (text: string): boolean =>
  phoneRuns('expo-speech', 'android/src/main/java/expo/modules/speech/SpeechModule.kt', text);
const outlivesActivity = inSource('OnDestroy {');
const joinsCall = !android || inSource('AudioManager.STREAM_VOICE_CALL');

let engineRuns = true;

/** The rider swipes the app away while a service keeps its process, and its JavaScript, alive. */
export function destroyActivity(): void {
  if (android && !outlivesActivity) engineRuns = false;
}

export function speak(text: string, { onDone }: { onDone: () => void }): void {
  // An engine that has been shut down reports nothing, not even an error.
  if (!engineRuns) return;
  const atCallVolume = joinsCall && hardware.audioSession !== null;
  if (atCallVolume || hardware.mediaVolume > 0) hardware.spoken.push(text);
  onDone();
}
