import type { ViewProps } from 'react-native';
import type { Stream } from '../../lib/call/ports';
import type { Size } from '../../lib/zoom';

export interface LiveVideoProps {
  stream: Stream;
  /** What a screen reader calls the picture. */
  label: string;
  mirror?: boolean;
  /** It is drawn over another picture. */
  inset?: boolean;
  /** In a browser, reports the picture's size in pixels, and each change of it. */
  onSize?: (size: Size) => void;
  style?: ViewProps['style'];
}
