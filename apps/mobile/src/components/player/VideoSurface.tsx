import type { Playhead } from '@railside/client/player';
import { WHOLE_PICTURE, type Framing, type Size } from '@railside/domain/critiques';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import { useOnline } from '../../api/hooks';
import { useTranslation } from '../../i18n';
import { zoomOf } from '../../lib/player/framing';
import { makeStyles, useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { useEngineState, useKeptWaiting, type Pictured } from './hooks';

function Trouble({ player }: { player: Playhead }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const online = useOnline();
  const keptWaiting = useKeptWaiting(player);
  const styles = useStyles();
  const status = useEngineState(player.state, (state) => state.status);
  useEffect(() => {
    if (online) player.retry();
  }, [online, player]);
  if (status === 'ready') return null;
  if (status === 'loading') {
    if (!keptWaiting) return null;
    return (
      <View role="status" style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="label">{t('player.loading')}</Text>
      </View>
    );
  }
  return (
    <View role="alert" style={[StyleSheet.absoluteFill, styles.failed]}>
      <Text variant="row" center>
        {t(online ? 'player.failed' : 'common.offline')}
      </Text>
      <Button small variant="secondary" label={t('common.retry')} onPress={() => player.retry()} />
    </View>
  );
}

interface Props {
  player: Pictured<Playhead>;
  /** The video's size as displayed. */
  video: Size;
  /** Drawn over the picture itself, and never over its letterbox. */
  overlay?: (picture: Size) => ReactNode;
  /** The part of the video that fills the picture. The overlay is not magnified with it. */
  framing?: Framing;
  /** A transform that magnifies the picture, into its letterbox too. */
  pictureStyle?: ViewStyle;
  /** Drawn over the whole surface. */
  children?: ReactNode;
}

/** Fills its parent with a letterboxed picture, and says when it is buffering or has failed. */
export function VideoSurface({
  player,
  video,
  overlay,
  framing = WHOLE_PICTURE,
  pictureStyle,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const [box, setBox] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(box.width / video.width, box.height / video.height);
  const picture = {
    width: Math.round(video.width * scale),
    height: Math.round(video.height * scale),
  };
  const zoom = zoomOf(framing, picture);
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <View
      testID="video-surface"
      style={[StyleSheet.absoluteFill, styles.surface]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setBox(layout)}
    >
      <View testID="video-picture" style={[styles.picture, picture, pictureStyle]}>
        <View testID="video-frame" style={[StyleSheet.absoluteFill, { transform }]}>
          <player.Picture />
        </View>
        {scale > 0 && overlay?.(picture)}
      </View>
      <Trouble player={player} />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  surface: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.video },
  picture: { overflow: 'hidden' },
  loading: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.gap,
    borderRadius: radius.round,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  failed: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    padding: space.card,
    backgroundColor: colors.overlay,
  },
}));
