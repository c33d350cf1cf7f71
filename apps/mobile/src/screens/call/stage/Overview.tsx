import type { Box } from '@railside/follow';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { LiveVideo } from '../../../device/call/webrtc';
import { useTranslation } from '../../../i18n';
import type { Stream } from '../../../lib/call/ports';
import type { Viewfinder } from '../../../lib/call/viewfinder';
import { shownSize, visiblePart } from '../../../lib/call/zoom';
import type { Size } from '../../../lib/zoom';
import { makeStyles } from '../../../theme';
import { useFinderState } from './useViewfinder';

function placed({ x, y, w, h }: Box, { width, height }: Size): ViewStyle {
  const transform = [{ translateX: x * width }, { translateY: y * height }];
  return { width: w * width, height: h * height, transform };
}

/** The frame round the part in view and, where there is a choice, one round each horse. */
function Frames({ finder, size }: { finder: Viewfinder; size: Size }): ReactElement {
  const styles = useStyles();
  const state = useFinderState(finder, (all) => all);
  const choices = state.horses.length > 1 ? state.horses : [];
  return (
    <>
      {choices.map((horse, index) => (
        <View key={index} style={[styles.frame, styles.horse, placed(horse, size)]} />
      ))}
      <View
        testID="part-in-view"
        style={[styles.frame, placed(visiblePart(state.zoom, state), size)]}
      />
    </>
  );
}

interface Props {
  finder: Viewfinder;
  stream: Stream;
  /** The length of its longer side. */
  side: number;
}

/** The whole arena, small. A tap on it chooses a horse, or moves a view that is set by hand. */
export function Overview({ finder, stream, side }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const picture = useFinderState(finder, (state) => state.picture);
  const size = shownSize({ picture, stage: { width: side, height: side } });
  const taps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderRelease: ({ nativeEvent: { locationX, locationY } }) =>
      finder.tapOverview({ x: locationX / size.width, y: locationY / size.height }),
  };
  return (
    <View style={[styles.overview, size]} {...taps}>
      <LiveVideo
        inset
        stream={stream}
        label={t('call.follow.overview')}
        style={StyleSheet.absoluteFill}
      />
      <Frames finder={finder} size={size} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  overview: {
    borderRadius: radius.sm,
    outlineWidth: size.hairline,
    outlineStyle: 'solid',
    outlineColor: colors.secondary,
    backgroundColor: colors.video,
    overflow: 'hidden',
  },
  frame: {
    position: 'absolute',
    borderWidth: size.frame,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  horse: { borderColor: colors.highlight },
}));
