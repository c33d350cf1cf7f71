import type { Playhead } from '@railside/client/player';
import type { Size } from '@railside/domain/critiques';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useEngineState, VideoSurface, type Pictured } from '../../components/player';
import { PictureButton } from '../../components/player/PictureButton';
import { useTranslation } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { followFingers, nextZoom } from '../../lib/player/zoom';
import { keptInView, NO_ZOOM, type Point } from '../../lib/zoom';
import { makeStyles } from '../../theme';

interface Props {
  player: Pictured<Playhead>;
  video: Size;
  /** Drawn over the picture, and not magnified. */
  children?: ReactNode;
}

/** A picture that magnifies by a pinch or a button, and then follows a finger. */
export function ZoomableVideo({ player, video, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [box, setBox] = useState<Size>(video);
  const [wanted, setZoom] = useState(NO_ZOOM);
  const touch = useRef<{ middle: Point; fingers: Point[] }>({ middle: NO_ZOOM, fingers: [] });
  // A failed picture shows a Retry button, which the gestures must not cover.
  const failed = useEngineState(player.state, (state) => state.status === 'failed');
  const zoom = keptInView(wanted, video, box);
  const label = `${formatNumber(zoom.scale, { maximumFractionDigits: 1 })}×`;

  function fingersOf({ nativeEvent }: GestureResponderEvent): Point[] {
    const { x, y } = touch.current.middle;
    return nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX - x, y: pageY - y }));
  }

  // One finger on the whole picture is left to scroll the page.
  const wantsTouch = ({ nativeEvent }: GestureResponderEvent): boolean =>
    zoom.scale > 1 || nativeEvent.touches.length > 1;

  function grab(event: GestureResponderEvent): true {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    touch.current.middle = {
      x: pageX - locationX + box.width / 2,
      y: pageY - locationY + box.height / 2,
    };
    touch.current.fingers = fingersOf(event);
    return true;
  }

  function move(event: GestureResponderEvent): void {
    const [before, now] = [touch.current.fingers, fingersOf(event)];
    touch.current.fingers = now;
    setZoom((last) => followFingers(keptInView(last, video, box), before, now));
  }

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <View style={styles.clip}>
      <VideoSurface player={player} video={video} pictureStyle={{ transform }}>
        <View
          testID="zoom-area"
          style={failed ? undefined : styles.gestures}
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setBox(layout)}
          onStartShouldSetResponder={wantsTouch}
          onMoveShouldSetResponder={wantsTouch}
          onResponderTerminationRequest={() => false}
          onResponderGrant={grab}
          onResponderMove={move}
        />
        <PictureButton
          icon="search"
          corner="top"
          text={label}
          aria-label={t('media.player.zoom', { zoom: label })}
          onPress={() => setZoom(nextZoom(zoom))}
        />
        {children}
      </VideoSurface>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  gestures: { ...StyleSheet.absoluteFill, userSelect: 'none' },
}));
