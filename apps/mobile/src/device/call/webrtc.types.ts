import type { ViewProps } from 'react-native';
import type { Stream } from '../../lib/call/ports';

export interface LiveVideoProps {
  stream: Stream;
  /** What a screen reader calls the picture. */
  label: string;
  mirror?: boolean;
  /** It is drawn over another picture. */
  inset?: boolean;
  style?: ViewProps['style'];
}
