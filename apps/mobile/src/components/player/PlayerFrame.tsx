import type { Size } from '@railside/domain/critiques';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLandscape } from '../../device/ui/orientation';
import { useTranslation } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';
import { GradientFrame } from '../layout/Card';

/** In a page, a tall video takes no more of the window than this, so that its controls show too. */
const TALLEST_SHARE = 0.46;

interface Parts {
  /** A `VideoSurface`. */
  picture: ReactNode;
  timeline: ReactNode;
  transport: ReactNode;
  /** Further tools, under the transport. */
  children?: ReactNode;
}

interface Props extends Parts {
  /** The video's size as displayed. */
  video: Size;
  /** In a page, the picture gives way so that the whole frame is no taller than this. */
  maxHeight?: number;
  fullScreen?: boolean;
  onExitFullScreen?: () => void;
}

/** A picture as large as its parent allows. When wide, any further tools stand beside it. */
export function PlayerStage({ picture, timeline, transport, children }: Parts): ReactElement {
  const { width, height } = useWindowDimensions();
  const styles = useStyles();
  const wide = width > height;
  const aside = wide && !!children;
  return (
    <View style={[styles.fill, aside && styles.sideBySide]}>
      <View style={styles.fill}>
        <View style={styles.fill}>{picture}</View>
        <View style={[styles.controls, wide && styles.strip]}>
          <View style={wide && styles.fill}>{timeline}</View>
          {!aside && transport}
          {!aside && children}
        </View>
      </View>
      {aside && (
        <ScrollView style={styles.aside} contentContainerStyle={styles.tools}>
          {transport}
          {children}
        </ScrollView>
      )}
    </View>
  );
}

function FullScreen({ video, onExitFullScreen, ...parts }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const styles = useStyles();
  useLandscape(video.width > video.height);
  const safe = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('player.fullScreen')}
      onRequestClose={onExitFullScreen}
    >
      <View style={[styles.screen, safe]}>
        <PlayerStage {...parts} />
      </View>
    </Modal>
  );
}

/** One frame that joins a picture and its controls, in a page or over the whole screen. */
export function PlayerFrame(props: Props): ReactElement {
  const { video, picture, timeline, transport, children, fullScreen, maxHeight } = props;
  const { size } = useTheme();
  const { height } = useWindowDimensions();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const tallest = maxHeight
    ? Math.max(size.thumbnail, maxHeight - controlsHeight)
    : height * TALLEST_SHARE;
  const pictureHeight = Math.min((width * video.height) / video.width, tallest);
  if (fullScreen) return <FullScreen {...props} />;
  return (
    <GradientFrame flush>
      <View
        style={{ height: pictureHeight }}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        {picture}
      </View>
      <View
        style={styles.controls}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setControlsHeight(layout.height)
        }
      >
        {timeline}
        {transport}
        {children}
      </View>
    </GradientFrame>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  screen: { flex: 1, backgroundColor: colors.video },
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  aside: { flexGrow: 0, width: size.sidePanel, maxWidth: '48%', backgroundColor: colors.panel },
  tools: { gap: space.sm, padding: space.gap },
  controls: {
    gap: space.xs,
    paddingHorizontal: space.gap,
    paddingBottom: space.gap,
    backgroundColor: colors.panel,
  },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.card,
    paddingTop: space.xs,
    paddingBottom: space.xs,
  },
}));
