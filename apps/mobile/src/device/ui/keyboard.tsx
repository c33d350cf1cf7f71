import type { ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

/** Room under the focused field for its error and counter. */
const CLEARANCE = 48;

/** Scrolls the focused field clear of the keyboard. */
export function KeyboardScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CLEARANCE}
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}

/** Shrinks to the space above the keyboard. */
export function AboveKeyboard(
  props: ViewProps & { keyboardVerticalOffset?: number },
): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

export function useKeyboardOpen(): boolean {
  return useKeyboardState(({ isVisible }) => isVisible);
}
