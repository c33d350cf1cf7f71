import Ionicons from '@expo/vector-icons/Ionicons';

/**
 * Loaded before the first screen, so that neither words nor icons arrive late. Inter is cut down to
 * the Latin scripts, at under half its size; the system's font draws any other.
 */
export const fontFiles = {
  ...Ionicons.font,
  Inter_400Regular: require('../../assets/fonts/Inter_400Regular.ttf'),
  Inter_500Medium: require('../../assets/fonts/Inter_500Medium.ttf'),
  Inter_600SemiBold: require('../../assets/fonts/Inter_600SemiBold.ttf'),
  Inter_700Bold: require('../../assets/fonts/Inter_700Bold.ttf'),
};
