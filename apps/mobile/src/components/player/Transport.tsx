import type { Playhead } from '@railside/client/player';
import { MAX_VIDEO_SECONDS, VIDEO_SLACK_SECONDS } from '@railside/domain/media';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { PLAYBACK_RATES, type RidePlayer } from '../../lib/player/ridePlayer';
import { makeStyles } from '../../theme';
import { IconButton } from '../controls/Button';
import type { IconName } from '../display/Icon';
import { Row } from '../layout/Layout';
import { Text } from '../display/Text';
import { Touchable } from '../controls/Touchable';
import { useEngineState } from './hooks';

export const SKIP_SEC = 10;

interface Step {
  label: string;
  icon?: IconName;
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

export type Steps = Pick<BarProps, 'back' | 'forward'>;

export function skip(player: Playhead, seconds: number): void {
  player.seek(Math.max(0, player.state.get().positionSec + seconds));
}

/** By frames. A long video's timeline is too coarse for a finger, so while it plays these skip seconds. */
function useSteps(player: Steppable): Steps {
  const { t } = useTranslation();
  const long = player.durationSec > MAX_VIDEO_SECONDS + VIDEO_SLACK_SECONDS;
  const skips = useEngineState(player.state, ({ playing }) => long && playing);
  if (!skips) {
    return {
      back: { label: t('player.previousFrame'), onPress: () => player.step(-1) },
      forward: { label: t('player.nextFrame'), onPress: () => player.step(1) },
    };
  }
  const seconds = SKIP_SEC;
  return {
    back: {
      icon: 'play-back-outline',
      label: t('player.skipBack', { seconds }),
      onPress: () => skip(player, -seconds),
    },
    forward: {
      icon: 'play-forward-outline',
      label: t('player.skipOn', { seconds }),
      onPress: () => skip(player, seconds),
    },
  };
}

interface TransportProps {
  player: Steppable;
  /** In place of the usual steps back and forward. */
  steps?: Steps;
  children?: ReactNode;
}

/** Slow motion, frame step and play. Children go at the far end: the full-screen button. */
export function Transport({ player, steps, children }: TransportProps): ReactElement {
  const usual = useSteps(player);
  return (
    <TransportBar
      source={player}
      {...(steps ?? usual)}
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
