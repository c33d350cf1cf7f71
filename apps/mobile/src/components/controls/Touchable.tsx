import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { pressOnSpace } from '../../device/ui/spaceBar';
import { makeStyles } from '../../theme';
import { guardTaps } from './tapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
  /** Meant to be tapped in quick succession, like a stepper. Other controls drop a second tap. */
  repeatable?: boolean;
}

/** Anything that can be pressed: a button by role, thumb-sized, lit under a pointer and dimmed under the thumb. */
export function Touchable({
  style,
  disabled,
  repeatable,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress && guardTaps(onPress, repeatable)}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.target,
        hovered && styles.hovered,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressOnSpace}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, size, opacity }) => ({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  // A shadow, since it tints any fill and follows any corner.
  hovered: {
    borderRadius: radius.sm,
    opacity: opacity.hovered,
    boxShadow: `inset 0 0 0 ${radius.round}px ${colors.hover}`,
  },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
