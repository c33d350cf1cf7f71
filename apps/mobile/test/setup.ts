import { configure } from '@testing-library/react-native';
import { AppState, Dimensions, NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { RNBackgroundActions } from './fakes/backgroundService';
import { InCallManager } from './fakes/inCallManager';
import { WebRTCModule } from './fakes/webrtcModule';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@shopify/react-native-skia', () => ({ Canvas: 'Canvas', Group: 'Group', Path: 'Ink' }));
jest.mock('expo-audio', () => require('./fakes/audio'));
jest.mock('expo-video', () => require('./fakes/video'));
jest.mock('expo-background-task', () => require('./fakes/capture').expoBackgroundTask);
jest.mock('expo-camera', () => require('./fakes/capture').expoCamera);
jest.mock('expo-image-picker', () => require('./fakes/capture').expoImagePicker);
jest.mock('expo-task-manager', () => require('./fakes/capture').expoTaskManager);
jest.mock('expo-file-system', () => require('./fakes/fileSystem'));
jest.mock('expo-network', () => require('./fakes/network'));
jest.mock('expo-notifications', () => require('./fakes/notifications'));
jest.mock('expo-secure-store', () => require('./fakes/secureStore'));
jest.mock('expo-battery', () => require('./fakes/callHardware').expoBattery);
jest.mock('expo-screen-orientation', () => require('./fakes/callHardware').expoScreenOrientation);
jest.mock('expo-speech', () => require('./fakes/speech'));

// These libraries run their own JavaScript, over a fake of their native half.
Object.assign(NativeModules, { InCallManager, RNBackgroundActions, WebRTCModule });
AppState.currentState = 'active';

// React Native's own stand-in is the size of a tablet.
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE, screen: PHONE });

// Conditions are waited for patiently, so that a busy machine fails nothing.
configure({ asyncUtilTimeout: 15_000 });
