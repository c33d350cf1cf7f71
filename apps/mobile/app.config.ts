import type { ExpoConfig } from 'expo/config';

const PAGE = '#030A17';

const cameraPermission = 'Railside uses the camera to record your rides and for live lessons.';
const microphonePermission =
  'Railside uses the microphone for live lessons, ride videos and narrated critiques.';
const photosPermission = 'Railside opens your library so that you can pick a ride video or photo.';

const config: ExpoConfig = {
  name: 'Railside',
  slug: 'railside',
  scheme: 'railside',
  version: '0.1.0',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  ios: {
    bundleIdentifier: 'app.railside',
    supportsTablet: true,
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: 'app.railside',
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', themeColor: PAGE },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    'expo-notifications',
    'expo-background-task',
    'expo-video',
    '@react-native-community/datetimepicker',
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    './plugins/withBackgroundWork',
    './plugins/withJournalStorage',
  ],
};

export default config;
