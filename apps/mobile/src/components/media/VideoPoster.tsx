import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatClock } from '../../i18n/format';
import type { LocalVideo } from '../../lib/uploads/types';
import { makeStyles, useTheme } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { RideThumbnail } from './RideThumbnail';

interface Props {
  /** What pressing it does. */
  label: string;
  durationSec: number;
  thumbnailKey?: string | null;
  video?: LocalVideo;
  onPress: () => void;
}

export function VideoPoster({ label, durationSec, onPress, ...picture }: Props): ReactElement {
  const { size } = useTheme();
  const styles = useStyles();
  const length = formatClock(Math.round(durationSec));
  return (
    <Touchable aria-label={`${label}, ${length}`} style={styles.poster} onPress={onPress}>
      <RideThumbnail {...picture} />
      <View style={styles.play}>
        <Icon name="play" color="ink" size={size.iconLarge} />
      </View>
      <View style={styles.length}>
        <Text variant="caption">{length}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  poster: { aspectRatio: 16 / 9, backgroundColor: colors.panel },
  // In a corner, because the horse is in the middle.
  play: {
    position: 'absolute',
    left: space.gap,
    bottom: space.gap,
    width: size.button,
    height: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  length: {
    position: 'absolute',
    right: space.gap,
    bottom: space.gap,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    backgroundColor: colors.overlay,
  },
}));
