import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTheme, type ColorName } from '../../theme';
import { HorseMark } from './HorseMark';

export type IconName = keyof typeof Ionicons.glyphMap | 'horse';

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration: the control around an icon carries the label. */
export function Icon({ name, color = 'accent', size }: Props): ReactElement {
  const theme = useTheme();
  const side = size ?? theme.size.icon;
  if (name === 'horse') return <HorseMark size={side} color={color} />;
  return <Ionicons name={name} size={side} color={theme.colors[color]} aria-hidden />;
}
