import { Linking, Share } from 'react-native';

/** Opens the system's share sheet. It is null in a browser that has none. */
export const shareLink: ((url: string) => Promise<unknown>) | null = (url) =>
  // Android shares only `message`.
  Share.share({ message: url });

/** Opens a page in the browser, and leaves the app as it is. */
export async function openPage(url: string): Promise<void> {
  await Linking.openURL(url);
}
