import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Text } from './Text';

const MOST = 99;

/** An unread count on the corner of an icon. The control around it says the count in its label. */
export function Badge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="caption" allowFontScaling={false} numberOfLines={1}>
        {count > MOST ? `${MOST}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  badge: {
    position: 'absolute',
    top: -space.sm,
    right: -space.sm - space.xxs,
    minWidth: size.iconSmall + space.xxs,
    pointerEvents: 'none',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: size.hairline,
    borderRadius: radius.round,
    backgroundColor: colors.faultFill,
  },
}));
