import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { makeStyles } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** Anything that can be pressed: a button by role, thumb-sized, and dimmed under the thumb. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ size, opacity }) => ({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
