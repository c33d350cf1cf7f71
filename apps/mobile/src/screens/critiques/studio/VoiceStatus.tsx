import { MAX_DRAWINGS } from '@railside/domain/critiques';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice, PermissionNotice, Text } from '../../../components';
import { useEngineState } from '../../../components/player';
import { useTranslation } from '../../../i18n';
import { formatClock } from '../../../i18n/format';
import type { Draft } from '../../../lib/narration/draft';
import type { Narrator } from '../../../lib/narration/narrator';
import { sendStanding } from '../../../lib/narration/outbox';
import { hasRoomToDraw, recordedSec } from '../../../lib/narration/take';
import { makeStyles } from '../../../theme';
import { DraftElsewhere, SendNotice } from './DraftNotices';

/** The level at which each of the meter's bars lights. */
const METER_DB = [-50, -40, -30, -20];

/** Over the picture: whether the voice is recording, for how long, and that it is being heard. */
export function RecordingBadge({ narrator }: { narrator: Narrator }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const recording = useEngineState(narrator.state, ({ phase }) => phase === 'recording');
  const seconds = useEngineState(narrator.state, ({ narrationSec }) => Math.floor(narrationSec));
  const lit = useEngineState(
    narrator.state,
    ({ levelDb }) => METER_DB.filter((db) => levelDb > db).length,
  );
  if (!recording && seconds === 0) return null;
  return (
    <View style={styles.badge}>
      <View style={[styles.dot, recording && styles.live]} />
      <Text variant="label" style={styles.clock} maxFontSizeMultiplier={1.3}>
        {t(recording ? 'studio.recording' : 'studio.paused', {
          time: formatClock(seconds),
        })}
      </Text>
      {recording && (
        <View style={styles.meter}>
          {METER_DB.map((db, index) => (
            <View key={db} style={[styles.bar, index < lit && styles.lit]} />
          ))}
        </View>
      )}
    </View>
  );
}

export function MicrophoneNotice({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <PermissionNotice
      permission="microphone"
      reason={t('studio.needsMicrophone')}
      onRetry={onRetry}
    />
  );
}

function HaltNotice({ narrator }: { narrator: Narrator }): ReactElement | null {
  const { t } = useTranslation();
  const halt = useEngineState(narrator.state, (state) => state.halt);
  const loss = useEngineState(narrator.state, (state) => state.loss);
  const savedSec = useEngineState(narrator.state, ({ take }) => recordedSec(take));
  if (!halt || halt === 'denied') return null;
  const sentences = [
    t(`studio.halts.${halt}`),
    loss &&
      t('studio.lost.voice', {
        time: formatClock(savedSec),
        count: Math.max(1, Math.round(loss.voiceSec)),
      }),
    loss?.drawings && t('studio.lost.drawings', { count: loss.drawings }),
  ];
  return (
    <Notice
      tone={halt === 'failed' ? 'fault' : 'waiting'}
      icon="mic-off-outline"
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

function Hint({ narrator, draft }: Omit<StatusProps, 'critiqueId'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const kept = useEngineState(draft.state, ({ storage, recording }) =>
    storage === 'saved' && !recording ? 'saved' : 'saving',
  );
  const hint = useEngineState(narrator.state, ({ phase, take, narrationSec }) => {
    if (phase !== 'paused') return 'whileRecording';
    if (take.onScreen.some(({ tStart }) => tStart >= narrationSec)) return 'unvoicedDrawing';
    return take.segments.length > 0 ? kept : 'begin';
  });
  return (
    <View style={styles.hint}>
      <Text
        variant="detail"
        color={hint === 'unvoicedDrawing' ? 'waiting' : 'secondary'}
        center
        aria-live="polite"
      >
        {t(`studio.hints.${hint}`)}
      </Text>
    </View>
  );
}

interface StatusProps {
  critiqueId: string;
  narrator: Narrator;
  draft: Draft;
}

/** The one thing that the provider most needs to know about the recording just now. */
export function VoiceStatus({ critiqueId, narrator, draft }: StatusProps): ReactElement {
  const { t } = useTranslation();
  const halt = useEngineState(narrator.state, (state) => state.halt);
  const state = useEngineState(draft.state, (whole) => whole);
  const roomToDraw = useEngineState(narrator.state, ({ take }) => hasRoomToDraw(take));

  if (halt === 'denied') return <MicrophoneNotice onRetry={() => narrator.record()} />;
  if (state.storage === 'failed') return <Notice tone="fault" message={t('studio.saveFailed')} />;
  if (sendStanding(state) === 'waiting') {
    return (
      <Notice tone="waiting" icon="cloud-upload-outline" message={t('studio.waiting.inStudio')} />
    );
  }
  if (sendStanding(state) !== 'unsent') return <SendNotice draft={state} />;
  if (halt) return <HaltNotice narrator={narrator} />;
  if (!roomToDraw) {
    return <Notice tone="waiting" message={t('studio.drawingLimit', { limit: MAX_DRAWINGS })} />;
  }
  const hint = <Hint narrator={narrator} draft={draft} />;
  if (state.storage !== 'empty') return hint;
  return <DraftElsewhere critiqueId={critiqueId} otherwise={hint} />;
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  badge: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  // Room for two lines, so that the picture keeps its size from one hint to the next.
  hint: { minHeight: size.touch - space.sm, justifyContent: 'center' },
  clock: { fontVariant: ['tabular-nums'] },
  dot: {
    width: size.dot,
    height: size.dot,
    borderRadius: radius.round,
    backgroundColor: colors.waiting,
  },
  live: { backgroundColor: colors.fault },
  meter: { flexDirection: 'row', gap: space.xxs },
  bar: {
    width: space.xxs,
    height: space.gap,
    borderRadius: radius.round,
    backgroundColor: colors.secondaryOnLight,
  },
  lit: { backgroundColor: colors.good },
}));
