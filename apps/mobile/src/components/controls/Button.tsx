import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { makeStyles, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { ink: 'ink', fill: 'primary' },
  secondary: { ink: 'accent', fill: 'field' },
  danger: { ink: 'ink', fill: 'faultFill' },
  plain: { ink: 'accent', fill: 'clear' },
  plainDanger: { ink: 'faultInk', fill: 'clear' },
} satisfies Record<string, { ink: ColorName; fill: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress?: () => unknown;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** 44 tall, for use inside rows and cards. */
  small?: boolean;
  /** Shares a `Row` with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  small,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors, gradients } = useTheme();
  const styles = useStyles();
  const { ink, fill } = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress?.()}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        { backgroundColor: colors[fill] },
        style,
      ]}
      {...props}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={gradients.primary}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant={small ? 'row' : 'button'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** A disc behind the icon. */
  fill?: ColorName;
  /** Glove-sized. */
  large?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  fill = 'clear',
  large,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors, size } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.disc, large && styles.large, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      <Icon name={icon} color={color} size={large ? size.iconLarge : size.icon} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, space, radius }) => ({
  button: {
    minHeight: size.button,
    borderRadius: radius.button,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.card,
    paddingVertical: space.xs,
  },
  small: { minHeight: size.touch, borderRadius: radius.field, paddingHorizontal: space.gap },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  disc: { alignItems: 'center', borderRadius: radius.round },
  large: { width: size.glove, height: size.glove },
}));
