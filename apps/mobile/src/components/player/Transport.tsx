import type { Playhead } from '@railside/client/player';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { PLAYBACK_RATES, type RidePlayer } from '../../lib/player/ridePlayer';
import { makeStyles } from '../../theme';
import { IconButton } from '../controls/Button';
import { Row } from '../layout/Layout';
import { Text } from '../display/Text';
import { Touchable } from '../controls/Touchable';
import { useEngineState } from './hooks';

interface Step {
  label: string;
  onPress: () => void;
}

interface BarProps {
  source: Playhead;
  back: Step;
  forward: Step;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The play button between a step back and a step forward, with room for a control at each end. */
export function TransportBar({ source, back, forward, leading, trailing }: BarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const playing = useEngineState(source.state, (state) => state.playing);
  return (
    <Row gap="xxs" justify="space-between">
      <View style={styles.end}>{leading}</View>
      <IconButton repeatable icon="play-skip-back-outline" color="ink" {...back} />
      <IconButton
        repeatable
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'player.pause' : 'player.play')}
        color="ink"
        fill="primary"
        style={styles.play}
        onPress={() => (playing ? source.pause() : source.play())}
      />
      <IconButton repeatable icon="play-skip-forward-outline" color="ink" {...forward} />
      <View style={[styles.end, styles.trailing]}>{trailing}</View>
    </Row>
  );
}

type Steppable = Pick<RidePlayer, keyof Playhead | 'step' | 'setRate'>;

function SpeedButton({ player }: { player: Steppable }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rate = useEngineState(player.state, (state) => state.rate);
  const next = PLAYBACK_RATES.find((slower) => slower < rate) ?? 1;
  const speed = `${formatNumber(rate)}×`;
  return (
    <Touchable
      repeatable
      aria-label={t('player.speed', { speed })}
      style={[styles.speed, rate < 1 && styles.slowed]}
      onPress={() => player.setRate(next)}
    >
      <Text
        variant="label"
        color={rate < 1 ? 'inkOnLight' : 'accent'}
        center
        maxFontSizeMultiplier={1.2}
      >
        {speed}
      </Text>
    </Touchable>
  );
}

/** Slow motion, frame step and play. Children go at the far end: the full-screen button. */
export function Transport({
  player,
  children,
}: {
  player: Steppable;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TransportBar
      source={player}
      back={{ label: t('player.previousFrame'), onPress: () => player.step(-1) }}
      forward={{ label: t('player.nextFrame'), onPress: () => player.step(1) }}
      leading={<SpeedButton player={player} />}
      trailing={children}
    />
  );
}

export function FullScreenButton({
  active,
  onChange,
}: {
  active: boolean;
  onChange: (active: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={active ? 'contract-outline' : 'expand-outline'}
      label={t(active ? 'player.exitFullScreen' : 'player.fullScreen')}
      onPress={() => onChange(!active)}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  end: { minWidth: size.button },
  trailing: { alignItems: 'flex-end' },
  play: { width: size.button, height: size.button },
  speed: { minWidth: size.button, borderRadius: radius.field, backgroundColor: colors.field },
  slowed: { backgroundColor: colors.ink },
}));
