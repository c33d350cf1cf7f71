import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { Touchable } from '../controls/Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  disabled?: boolean;
  /** No padding, for a picture that runs to the edge. */
  flush?: boolean;
  /** Near-white, for people. Its text takes `inkOnLight` and `secondaryOnLight`. */
  light?: boolean;
  /** Its screen is open beside the list that it is in. */
  selected?: boolean;
}

export function Card({
  onPress,
  flush,
  light,
  selected,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const look = [
    styles.card,
    flush && styles.flush,
    light && styles.light,
    style,
    selected && styles.selected,
    selected && (light ? styles.litLight : styles.lit),
  ];
  return onPress ? (
    <Touchable onPress={onPress} aria-current={selected || undefined} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

/** The border of the one featured thing on a screen. `style` is the outside's. */
export function GradientFrame({
  style,
  contentStyle,
  ...props
}: CardProps & { contentStyle?: ViewProps['style'] }): ReactElement {
  const { gradients } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={gradients.frame}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.frame, style]}
    >
      <Card style={[styles.framed, contentStyle]} {...props} />
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.card,
    gap: space.gap,
  },
  flush: { padding: 0, gap: 0, overflow: 'hidden' },
  light: { backgroundColor: colors.peopleCard },
  selected: { outlineWidth: size.frame, outlineStyle: 'solid', outlineColor: colors.accent },
  litLight: { backgroundColor: colors.chosenPeopleCard },
  lit: { backgroundColor: colors.panel },
  frame: { padding: size.frame, borderRadius: radius.card },
  framed: { borderRadius: radius.card - size.frame, flexGrow: 1, flexShrink: 1 },
}));
