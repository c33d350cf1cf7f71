import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../../api/client';
import { makeStyles, useTheme } from '../../theme';
import { Text } from './Text';

const INITIALS = {
  avatarSmall: 'label',
  avatar: 'button',
  avatarLarge: 'headline',
  thumbnail: 'title',
} as const;

interface Props {
  name: string;
  /** A full URL, or a path on the server. */
  uri?: string | null;
  size?: keyof typeof INITIALS;
}

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([first]) => first)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, uri, size = 'avatar' }: Props): ReactElement {
  const side = useTheme().size[size];
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: side, height: side }]}>
      <Text variant={INITIALS[size]} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
      {!!uri && (
        <Image source={serverUrl(uri)} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    borderWidth: size.hairline,
    borderColor: colors.frame,
    backgroundColor: colors.track,
  },
}));
