export { ScrollView as KeyboardScrollView, View as AboveKeyboard } from 'react-native';

/** A browser scrolls the focused field clear of its keyboard by itself. */
export const useKeyboardOpen = (): boolean => false;
