import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Row, Text, type IconName } from '../../../components';
import { makeStyles, useTheme, type ColorName } from '../../../theme';

/** A dark pill that floats over a picture. */
export function Badge({ small, children }: PropsWithChildren<{ small?: boolean }>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.badge, small && styles.small]}>{children}</View>;
}

interface FactProps {
  icon?: IconName;
  color?: ColorName;
  text: string;
  /** What a screen reader says, where the icon carries part of the meaning. */
  label?: string;
}

export function Fact({ icon, color = 'ink', text, label }: FactProps): ReactElement {
  const { size } = useTheme();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.shrink}>
      {icon && <Icon name={icon} color={color} size={size.iconSmall} />}
      <Text variant="row" color={icon ? 'ink' : color} aria-label={label} style={styles.fact}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  badge: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: space.gap,
    minHeight: size.touch,
    alignContent: 'center',
    rowGap: space.xxs,
    paddingHorizontal: space.card,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.overlay,
  },
  shrink: { flexShrink: 1 },
  fact: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  small: { minHeight: 0 },
}));
