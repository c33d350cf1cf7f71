import { Linking, Platform } from 'react-native';

/** Android has no calendar that opens a `webcal:` address. Its users paste the link instead. */
export const canSubscribe = Platform.OS !== 'android';

/** Offers a feed to the system's calendar, which then keeps itself up to date. */
export async function subscribeTo(url: string): Promise<void> {
  await Linking.openURL(url.replace(/^https?:/, 'webcal:'));
}
