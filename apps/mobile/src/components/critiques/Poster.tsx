import { mediaApi } from '@railside/domain/media';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { serverUrl } from '../../api/client';
import { useRouteQuery } from '../../api/hooks';
import { Icon } from '../Icon';
import { Column } from '../Layout';

export function Poster({ mediaKey }: { mediaKey: string | null | undefined }): ReactElement {
  const input = { params: { key: mediaKey ?? '' }, query: {} };
  const { data } = useRouteQuery('rides', mediaApi.link, input, { enabled: !!mediaKey });
  return (
    <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
      <Icon name="film-outline" color="secondary" />
      {data && (
        <Image source={serverUrl(data.url)} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </Column>
  );
}
