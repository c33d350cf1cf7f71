import type { ExpoConfig } from 'expo/config';

const PAGE = '#030A17';
const BLUE = '#0057FF';

const cameraPermission =
  'Railside uses the camera to record your rides, for live lessons and to photograph papers.';
const microphonePermission =
  'Railside uses the microphone for live lessons, ride videos and narrated critiques.';
const photosPermission = 'Railside opens your library so that you can pick a ride video or photo.';
const localNetworkPermission =
  'Railside connects directly to phones and servers on your own network.';

/** Apple's push service needs an entitlement that a free account cannot sign, so it is asked for. */
const enableRemoteNotifications = process.env.RAILSIDE_IOS_PUSH === '1';

const config: ExpoConfig = {
  name: 'Railside',
  slug: 'railside',
  scheme: 'railside',
  version: '0.1.0',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription:
          'Railside usa la cámara para grabar tus montas, para las clases en vivo y para fotografiar documentos.',
        NSMicrophoneUsageDescription:
          'Railside usa el micrófono para las clases en vivo, los videos y los análisis narrados.',
        NSPhotoLibraryUsageDescription:
          'Railside abre tu fototeca para que elijas un video o una foto.',
        NSPhotoLibraryAddUsageDescription:
          'Railside guarda el video de una monta en tu fototeca cuando lo pides.',
        NSLocalNetworkUsageDescription:
          'Railside se conecta directamente a teléfonos y servidores de tu propia red.',
      },
    },
  },
  ios: {
    bundleIdentifier: 'app.railside',
    supportsTablet: true,
    infoPlist: {
      // Plain HTTP reaches only a demo on the same network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: localNetworkPermission,
      // The share sheet's Save Video needs it.
      NSPhotoLibraryAddUsageDescription:
        'Railside saves a ride video to your library when you ask.',
    },
  },
  android: {
    package: 'app.railside',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
    // For lesson reminders. From Android 14 the user has to grant it, in the system's Settings.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_AUDIO',
    ],
  },
  web: { output: 'single', themeColor: PAGE, favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: PAGE },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BLUE, enableRemoteNotifications },
    ],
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
