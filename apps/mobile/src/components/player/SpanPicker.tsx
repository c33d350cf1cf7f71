import { MAX_CLIP_SECONDS, type Span } from '@railside/domain/media';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { formatClock } from '../../i18n/format';
import type { RidePlayer } from '../../lib/player/ridePlayer';
import { moveEdge, type Edge } from '../../lib/player/span';
import { makeStyles } from '../../theme';
import { Button, IconButton } from '../controls/Button';
import { Text } from '../display/Text';
import { Column, Row } from '../layout/Layout';

const NUDGE_SEC = 5;
/** With no picture to find a moment in, the buttons have to go all the way. */
const BLIND_NUDGE_SEC = 30;

interface Props {
  /** Absent if this device cannot show the video. */
  player?: RidePlayer;
  durationSec: number;
  span: Span;
  onChange: (span: Span) => void;
}

function EdgeRow({
  player,
  durationSec,
  span,
  onChange,
  edge,
}: Props & { edge: Edge }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const moved = (sec: number): Span => moveEdge(span, edge, sec, durationSec);
  const seconds = player ? NUDGE_SEC : BLIND_NUDGE_SEC;
  function nudge(by: number): void {
    const next = moved(span[edge] + by);
    onChange(next);
    player?.pause();
    player?.seek(next[edge]);
  }
  const look = { repeatable: true, large: true, fill: 'field' } as const;
  return (
    <Row gap="sm">
      <Column grow gap="xxs">
        <Text variant="caption" color="secondary">
          {t(`player.span.${edge}.name`)}
        </Text>
        <Text variant="headline" testID={edge} style={styles.time} maxFontSizeMultiplier={1.2}>
          {formatClock(span[edge])}
        </Text>
      </Column>
      <IconButton
        {...look}
        icon="remove"
        label={t(`player.span.${edge}.earlier`, { seconds })}
        onPress={() => nudge(-seconds)}
      />
      <IconButton
        {...look}
        icon="add"
        label={t(`player.span.${edge}.later`, { seconds })}
        onPress={() => nudge(seconds)}
      />
      {player && (
        <Button
          variant="secondary"
          label={t('player.span.here')}
          aria-label={t(`player.span.${edge}.here`)}
          style={styles.here}
          onPress={() => onChange(moved(player.position()))}
        />
      )}
    </Row>
  );
}

/** Chooses up to ten minutes of any video, in gloves: find a moment in the player, then press Here. */
export function SpanPicker(props: Props): ReactElement {
  const { t } = useTranslation();
  const { player, span } = props;
  return (
    <Column gap="sm">
      <EdgeRow {...props} edge="startSec" />
      <EdgeRow {...props} edge="endSec" />
      <Row gap="sm">
        <Column grow>
          <Text variant="detail" color="secondary" aria-live="polite">
            {t('player.span.length', {
              length: formatClock(span.endSec - span.startSec),
              limit: formatClock(MAX_CLIP_SECONDS),
            })}
          </Text>
        </Column>
        {player && (
          <Button
            small
            variant="plain"
            icon="play-outline"
            label={t('player.span.preview')}
            onPress={() => player.playSpans([span])}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ size }) => ({
  time: { fontVariant: ['tabular-nums'] },
  here: { minHeight: size.glove },
}));
