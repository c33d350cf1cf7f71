import { Image, type ImageProps } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../../api/media';

/** Covers its parent. It is decoration: whatever holds it carries the label. */
export function Cover({ source, id }: { source: ImageProps['source']; id?: string }): ReactElement {
  return (
    <Image
      source={source}
      recyclingKey={id}
      contentFit="cover"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

interface Props {
  mediaKey: string | null | undefined;
  /** Shows while there is no picture: none was set, it is loading, or there is no signal. */
  fallback?: ReactNode;
}

/** Fills its parent with a private photo or thumbnail. */
export function MediaImage({ mediaKey, fallback }: Props): ReactElement {
  const { data: uri } = useMediaUrl(mediaKey);
  return (
    <View aria-hidden style={styles.frame}>
      {fallback}
      {!!mediaKey && !!uri && <Cover id={mediaKey} source={{ uri, cacheKey: mediaKey }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
