import { MAX_VIDEO_SECONDS } from '@railside/domain/media';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Notice, Text, Touchable } from '../../components';
import { useScreenAwake } from '../../device/background/keepAwake';
import { RideCamera } from '../../device/media/rideCamera';
import { useTranslation } from '../../i18n';
import { formatClock } from '../../i18n/format';
import { makeStyles, useTheme } from '../../theme';
import type { Recording } from './useRecording';

/** Time for a rider who is alone to mount and ride into the picture. */
const DELAYS_SEC = [0, 15, 45];

/** Large enough to read from the saddle. */
function Readout({ stage, seconds, longestSec }: Recording): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (stage === 'failed') {
    return (
      <View style={styles.panel}>
        <Notice tone="fault" icon="alert-circle-outline" title={t('media.record.failed')} />
      </View>
    );
  }
  if (stage === 'idle' && longestSec < MAX_VIDEO_SECONDS) {
    const title = longestSec
      ? t('media.record.littleRoom', { limit: formatClock(longestSec) })
      : t('media.record.noRoom');
    return (
      <View style={styles.panel}>
        <Notice tone={longestSec ? 'waiting' : 'fault'} icon="alert-circle-outline" title={title} />
      </View>
    );
  }
  if (stage === 'idle') {
    return (
      <Text variant="label" center style={styles.panel}>
        {t('media.record.tip')}
      </Text>
    );
  }
  if (stage === 'saving' || stage === 'saved') {
    return (
      <ActivityIndicator aria-label={t('media.record.saving')} size="large" color={colors.ink} />
    );
  }
  const counting = stage === 'countdown';
  return (
    <View role="timer" style={styles.panel}>
      <Text variant="giant" color={counting ? 'waiting' : 'ink'} role="none" style={styles.digits}>
        {counting ? seconds : formatClock(seconds)}
      </Text>
      <Text variant="label" color="secondary">
        {counting
          ? t('media.record.untilStart')
          : t('media.record.limit', { limit: formatClock(longestSec) })}
      </Text>
    </View>
  );
}

interface Props {
  recording: Recording;
  onClose: () => void;
  onFailed: () => void;
}

export function Viewfinder({ recording, onClose, onFailed }: Props): ReactElement {
  useScreenAwake();
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const styles = useStyles();
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [ready, setReady] = useState(false);
  const [delay, setDelay] = useState(0);
  const { stage } = recording;
  const idle = stage === 'idle' || stage === 'failed';
  const wide = width > height;
  const stopLabel = t(stage === 'countdown' ? 'media.record.skip' : 'media.record.stop');

  return (
    <View style={styles.screen}>
      <RideCamera
        ref={recording.camera}
        facing={facing}
        onReady={() => setReady(true)}
        onFailed={onFailed}
      />
      {stage === 'recording' && <View style={styles.tally} />}
      <View style={[styles.layer, { top, right, bottom, left }, wide && styles.across]}>
        <View style={styles.readout}>
          <Readout {...recording} />
        </View>
        <View style={[styles.controls, !wide && styles.across]}>
          {idle && (
            <Touchable
              aria-label={t('media.record.delay', { seconds: delay })}
              style={styles.delay}
              onPress={() => setDelay(DELAYS_SEC.find((longer) => longer > delay) ?? 0)}
            >
              <Icon name="timer-outline" color={delay ? 'waiting' : 'ink'} />
              <Text variant="caption" color={delay ? 'waiting' : 'ink'} maxFontSizeMultiplier={1.2}>
                {t('media.record.delayShort', { seconds: delay })}
              </Text>
            </Touchable>
          )}
          <Touchable
            aria-label={idle ? t('media.record.start') : stopLabel}
            disabled={!ready || stage === 'saving'}
            style={styles.shutter}
            onPress={idle ? () => recording.start(delay) : recording.stop}
          >
            <View style={idle ? styles.disc : styles.square} />
          </Touchable>
          {idle && (
            <IconButton
              large
              icon="camera-reverse-outline"
              color="ink"
              fill="overlay"
              label={t('media.record.flip')}
              onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
            />
          )}
        </View>
        {idle && (
          <IconButton
            icon="close"
            color="ink"
            fill="overlay"
            label={t('common.close')}
            style={styles.close}
            onPress={onClose}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => {
  const circle = (side: number) =>
    ({ width: side, height: side, borderRadius: radius.round, alignItems: 'center' }) as const;
  return {
    screen: { flex: 1, backgroundColor: colors.video },
    tally: { position: 'absolute', inset: 0, borderWidth: size.bar, borderColor: colors.fault },
    layer: { position: 'absolute', padding: space.form },
    across: { flexDirection: 'row' },
    readout: { flex: 1, alignItems: 'center', paddingHorizontal: size.touch },
    panel: {
      alignItems: 'center',
      paddingHorizontal: space.card,
      paddingVertical: space.gap,
      borderRadius: radius.card,
      overflow: 'hidden',
      backgroundColor: colors.overlay,
    },
    digits: { fontVariant: ['tabular-nums'] },
    controls: { alignItems: 'center', justifyContent: 'space-evenly', gap: space.sm },
    delay: { ...circle(size.glove), backgroundColor: colors.overlay },
    shutter: {
      ...circle(size.thumbnail),
      borderWidth: space.xs,
      borderColor: colors.ink,
      backgroundColor: colors.overlay,
    },
    disc: { ...circle(size.thumbnail - space.gutter), backgroundColor: colors.fault },
    square: { ...circle(size.avatarSmall), borderRadius: radius.sm, backgroundColor: colors.fault },
    close: { position: 'absolute', top: space.form, left: space.gap },
  };
});
