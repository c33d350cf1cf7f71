import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { dragZoom, gripOf, nextZoom } from '../../../lib/call/zoom';
import { NO_ZOOM, type Grip, type Zoom } from '../../../lib/zoom';

interface Zooming {
  zoom: Zoom;
  step: () => void;
  /** For a view that starts at the window's top left corner, and holds the picture. */
  surface: ViewProps;
}

/** Pinch to zoom and drag to pan. The picture is magnified here: the phone's camera has no zoom. */
export function useZoom(): Zooming {
  const [zoom, setZoom] = useState(NO_ZOOM);
  const size = useRef({ width: 0, height: 0 });
  const grip = useRef<Grip | null>(null);

  function readGrip({ nativeEvent }: GestureResponderEvent): Grip | null {
    const fingers = Array.from(nativeEvent.touches, ({ pageX, pageY }) => ({
      x: pageX,
      y: pageY,
    }));
    return fingers.length > 0 ? gripOf(fingers, size.current) : null;
  }
  const regrip = (event: GestureResponderEvent): void => void (grip.current = readGrip(event));

  return {
    zoom,
    step: () => setZoom(nextZoom(zoom, size.current)),
    surface: {
      onLayout: ({ nativeEvent }) => void (size.current = nativeEvent.layout),
      onStartShouldSetResponder: () => true,
      onResponderStart: regrip,
      onResponderEnd: regrip,
      onResponderMove(event) {
        const [from, to] = [grip.current, readGrip(event)];
        grip.current = to;
        if (from && to) setZoom((before) => dragZoom(before, from, to, size.current));
      },
    },
  };
}
