import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, type ViewProps } from 'react-native';
import { useTheme } from '../../theme';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  order?: number;
  /** Starts half lit, to be read and tapped from the first frame: iOS passes no taps to a clear view. */
  lit?: boolean;
}

/** Rises and fades in on mount; `order` staggers neighbours. Still, under reduced motion. */
export function Entrance({ order = 0, lit, style, children }: Props): ReactElement {
  const { motion } = useTheme();
  const [progress] = useState(() => new Animated.Value(0));
  const [delay] = useState(order * motion.staggerMs);

  useEffect(() => {
    const spring = Animated.spring(progress, {
      toValue: 1,
      delay,
      speed: 16,
      bounciness: 3,
      useNativeDriver: true,
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      still ? progress.setValue(1) : spring.start(),
    );
    return () => spring.stop();
  }, [progress, delay]);

  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [lit ? 0.5 : 0, 1] });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [motion.rise, 0] });
  return (
    <Animated.View style={[style, { opacity, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
