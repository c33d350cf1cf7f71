import { isSecondTap, type Tap } from '@railside/client/taps';
import type { GestureResponderEvent } from 'react-native';
import { shieldAfter } from '../../device/ui/tapShield';

type PressHandler = (event: GestureResponderEvent) => void;

/** One for the whole app: by the second tap, another control may have moved under the thumb. */
let lastTap: Tap | undefined;

/** A press by keyboard or screen reader has no place on the screen, and is never an accident. */
function tapOf(event: GestureResponderEvent | undefined): Tap | undefined {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  return event && (x !== 0 || y !== 0) ? { x, y, at: event.timeStamp } : undefined;
}

/** Drops the second tap of a double tap. After a `repeatable` press, the next one always counts. */
export function guardTaps(onPress: PressHandler, repeatable = false): PressHandler {
  return (event) => {
    const tap = tapOf(event);
    if (tap && isSecondTap(lastTap, tap)) return;
    if (tap && !repeatable) {
      lastTap = tap;
      shieldAfter(tap);
    }
    onPress(event);
  };
}
