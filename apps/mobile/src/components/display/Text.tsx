import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type ColorName, type TextVariant } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

const HEADINGS: TextVariant[] = ['title', 'section'];

export function Text({
  variant = 'body',
  color = 'ink',
  center,
  style,
  ...props
}: TextProps): ReactElement {
  const { type, colors } = useTheme();
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[type[variant], { color: colors[color] }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
