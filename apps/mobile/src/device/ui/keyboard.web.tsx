export { ScrollView as KeyboardScrollView, View as AboveKeyboard } from 'react-native';
