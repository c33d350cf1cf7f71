import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface MessageInputProps extends TextInputProps {
  /** Enter was pressed on a computer's keyboard. On a phone, Return starts a new line. */
  onSend: () => void;
}

/** A field that grows with its text, up to the `maxHeight` of its style. */
export function MessageInput({ onSend, ...props }: MessageInputProps): ReactElement {
  return <TextInput multiline {...props} />;
}
