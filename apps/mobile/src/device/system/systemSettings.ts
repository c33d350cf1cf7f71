import { Linking } from 'react-native';

/** Opens this app's page in the system's Settings. Null where there is none. */
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();
