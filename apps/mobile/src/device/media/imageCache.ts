import { Image } from 'expo-image';

/** A picture that was shown before under this cache key, so that it needs no link and no signal. */
export async function cachedImage(cacheKey: string): Promise<string | null> {
  const path = await Image.getCachePathAsync(cacheKey);
  return path && `file://${path}`;
}
