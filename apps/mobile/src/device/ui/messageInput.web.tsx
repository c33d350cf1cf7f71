import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { TextInput, useWindowDimensions, type TextInputInstance } from 'react-native';
import type { MessageInputProps } from './messageInput';

/** What Safari reports for the Enter that ends an input method's composition. */
const COMPOSING = 229;

function sends({ key, shiftKey, isComposing, keyCode }: KeyboardEvent): boolean {
  const touchScreen = matchMedia('(pointer: coarse)').matches;
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== COMPOSING && !touchScreen;
}

export function MessageInput({ onSend, ...props }: MessageInputProps): ReactElement {
  const input = useRef<TextInputInstance>(null);
  const { width } = useWindowDimensions();
  useLayoutEffect(() => {
    const area = input.current as unknown as HTMLTextAreaElement;
    area.style.height = 'auto';
    if (area.value) area.style.height = `${area.scrollHeight}px`;
  }, [props.value, width]);
  return (
    <TextInput
      ref={input}
      multiline
      numberOfLines={1}
      onKeyPress={(event) => {
        if (!sends(event.nativeEvent as unknown as KeyboardEvent)) return;
        event.preventDefault();
        onSend();
      }}
      {...props}
    />
  );
}
