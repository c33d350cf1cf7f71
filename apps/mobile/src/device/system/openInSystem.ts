import { Linking } from 'react-native';

/** Opens a file on the web with whatever the system keeps for its type: a calendar, for an event. */
export async function openInSystem(url: string): Promise<void> {
  await Linking.openURL(url);
}
