import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { LiveVideo } from '../../../device/call/webrtc';
import type { Viewfinder } from '../../../lib/call/viewfinder';
import { gripOf } from '../../../lib/call/zoom';
import type { Grip } from '../../../lib/zoom';
import type { Shot } from '../room/Inset';
import { useFinderState } from './useViewfinder';

/** A finger that moves less than this has tapped, which must not take the picture from Follow. */
const TAP_SLOP = 6;

/** Pinch, drag and tap, for a view that starts at the window's top left corner. */
function useGestures(finder: Viewfinder): ViewProps {
  const touch = useRef<{ grip: Grip | null; dragging: boolean }>({ grip: null, dragging: false });

  function readGrip({ nativeEvent }: GestureResponderEvent): Grip | null {
    const fingers = Array.from(nativeEvent.touches, ({ pageX: x, pageY: y }) => ({ x, y }));
    return fingers.length > 0 ? gripOf(fingers, finder.state.get().stage) : null;
  }

  return {
    onLayout: ({ nativeEvent }) => finder.setStage(nativeEvent.layout),
    onStartShouldSetResponder: () => true,
    onResponderStart(event) {
      touch.current = { grip: readGrip(event), dragging: event.nativeEvent.touches.length > 1 };
    },
    onResponderMove(event) {
      const [{ grip: from, dragging }, to] = [touch.current, readGrip(event)];
      if (!from || !to) return;
      if (!dragging && Math.hypot(to.x - from.x, to.y - from.y) < TAP_SLOP) return;
      touch.current = { grip: to, dragging: true };
      finder.drag(from, to);
    },
    onResponderEnd(event) {
      const { grip, dragging } = touch.current;
      if (grip && !dragging) finder.tapStage(grip);
      touch.current = { grip: readGrip(event), dragging: true };
    },
  };
}

/** The rider's picture, magnified here: the phone's camera has no zoom. */
export function RiderPicture({ finder, shot }: { finder: Viewfinder; shot: Shot }): ReactElement {
  const { x, y, scale } = useFinderState(finder, ({ zoom }) => zoom);
  const gestures = useGestures(finder);
  const transform = [{ translateX: x }, { translateY: y }, { scale }];
  return (
    <View style={StyleSheet.absoluteFill} {...gestures}>
      {shot.stream && (
        <LiveVideo
          stream={shot.stream}
          label={shot.label}
          onSize={(size) => finder.setPicture(size)}
          style={[StyleSheet.absoluteFill, { transform }]}
        />
      )}
    </View>
  );
}
