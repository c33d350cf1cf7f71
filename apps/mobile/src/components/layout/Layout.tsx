import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme, type Theme } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof Theme['space'];
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'gap',
  align,
  justify,
  grow,
  wrap,
  style,
  ...props
}: LayoutProps): ReactElement {
  const { space } = useTheme();
  const layout: ViewStyle = {
    gap: space[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps): ReactElement {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
