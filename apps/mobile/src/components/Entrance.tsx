import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, type ViewProps } from 'react-native';
import { useTheme } from '../theme';

/** Rises and fades in on mount; `order` staggers neighbours. Still, under reduced motion. */
export function Entrance({
  order = 0,
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'> & { order?: number }): ReactElement {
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

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [motion.rise, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
