import type { Playhead } from '@railside/client/player';
import { MAX_ZOOM, WHOLE_PICTURE, type CritiqueVideo } from '@railside/domain/critiques';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, IconButton, Row, Text } from '../../../components';
import type { Ink } from '../../../components/critiques/loadInk';
import {
  useEngineState,
  useKeptWaiting,
  VideoSurface,
  type Pictured,
} from '../../../components/player';
import type { Shortcuts } from '../../../device/ui/shortcuts';
import { useTranslation } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import type { Narrator } from '../../../lib/narration/narrator';
import { framingOf } from '../../../lib/narration/take';
import { panBy, zoomIn, zoomOut } from '../../../lib/player/framing';
import { makeStyles, useTheme } from '../../../theme';
import type { Pen } from './PenBar';
import { RecordingBadge } from './VoiceStatus';

export function zoomShortcuts(narrator: Narrator): Shortcuts {
  const moves = {
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
    '0': () => WHOLE_PICTURE,
    w: panBy(0, -1),
    a: panBy(-1, 0),
    s: panBy(0, 1),
    d: panBy(1, 0),
  };
  return Object.fromEntries(
    Object.entries(moves).map(([key, move]) => [key, () => narrator.zoom(move)]),
  );
}

interface Props {
  player: Pictured<Playhead>;
  video: CritiqueVideo;
  narrator: Narrator;
  ink: Ink;
  pen: Pen;
  /** One finger, or the mouse, pans in place of drawing. */
  panning: boolean;
  onPanning: (panning: boolean) => void;
}

/** The ride, to draw on and to zoom. */
export function StudioPicture(props: Props): ReactElement {
  const { player, video, narrator, ink, pen, panning, onPanning } = props;
  const { t } = useTranslation();
  const { size } = useTheme();
  const styles = useStyles();
  const [large, setLarge] = useState(false);
  // The frame on screen is then not the one that the rider would see under a drawing.
  const pictureLate = useKeptWaiting(player);
  const onScreen = useEngineState(narrator.state, ({ take }) => take.onScreen);
  const framing = useEngineState(narrator.state, ({ take }) => framingOf(take));
  const zoomed = framing.scale > 1;
  const look = { repeatable: true, large, color: 'ink', fill: 'overlay' } as const;
  return (
    <VideoSurface
      player={player}
      video={video}
      framing={framing}
      overlay={(picture) => (
        <ink.DrawingPad
          label={t(panning ? 'studio.zoom.pad' : 'studio.pad')}
          disabled={pictureLate}
          picture={picture}
          framing={framing}
          strokes={onScreen}
          pen={panning ? null : pen}
          onTouch={() => narrator.beginStroke()}
          onStroke={(stroke) => narrator.endStroke(stroke)}
          onMove={(move) => narrator.zoom(move)}
        />
      )}
    >
      <RecordingBadge narrator={narrator} />
      <View
        style={styles.buttons}
        onLayout={({ nativeEvent: { layout } }) => setLarge(layout.height > 4 * size.glove)}
      >
        <IconButton
          {...look}
          icon="add"
          label={t('studio.zoom.in')}
          disabled={framing.scale === MAX_ZOOM}
          onPress={() => narrator.zoom(zoomIn)}
        />
        {zoomed && (
          <>
            <IconButton
              {...look}
              icon="remove"
              label={t('studio.zoom.out')}
              onPress={() => narrator.zoom(zoomOut)}
            />
            <IconButton
              {...look}
              {...(panning && { color: 'inkOnLight', fill: 'ink' })}
              role="switch"
              aria-checked={panning}
              icon="hand-left-outline"
              label={t('studio.zoom.pan')}
              onPress={() => onPanning(!panning)}
            />
          </>
        )}
      </View>
      {zoomed && (
        <Row gap="xs" style={styles.scale}>
          <Icon name="search" color="ink" size={size.iconSmall} />
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {`${formatNumber(framing.scale, { maximumFractionDigits: 1 })}×`}
          </Text>
        </Row>
      )}
    </VideoSurface>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  buttons: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    bottom: 0,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  scale: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
}));
