import { markedMoments, type CritiqueDetail, type CritiqueVideo } from '@railside/domain/critiques';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, Dialog, IconButton, Row, Screen } from '../../../components';
import { critiqueTitle } from '../../../components/critiques/labels';
import {
  FullScreenButton,
  PlayerFrame,
  PlayerStage,
  Timeline,
  Transport,
  useEngineState,
  useRidePlayer,
  VideoSurface,
} from '../../../components/player';
import { HorseCard } from '../../../components/records';
import type { Ink } from '../../../device/ink';
import { useScreenAwake } from '../../../device/keepAwake';
import { useLandscape } from '../../../device/orientation';
import { useTranslation } from '../../../i18n';
import type { Draft } from '../../../lib/narration/draft';
import type { Narrator } from '../../../lib/narration/narrator';
import { useAppNavigation } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { Passage } from '../parts';
import { PenBar, type Pen } from './PenBar';
import { useNarrator } from './useNarrator';
import { RecordingBadge, VoiceStatus } from './VoiceStatus';

interface Props {
  critique: CritiqueDetail;
  video: CritiqueVideo;
  draft: Draft;
  ink: Ink;
  onFinish: (outcome: { microphoneDenied: boolean }) => void;
  onDiscarded: () => void;
}

function VoiceButtons({
  narrator,
  onFinish,
}: { narrator: Narrator } & Pick<Props, 'onFinish'>): ReactElement {
  const { t } = useTranslation();
  const phase = useEngineState(narrator.state, (state) => state.phase);
  const begun = useEngineState(narrator.state, ({ take }) => take.segments.length > 0);
  const live = phase === 'recording' || phase === 'stopping';
  const action = live ? 'pauseVoice' : begun ? 'resumeVoice' : 'record';
  async function finish(): Promise<void> {
    await narrator.pause();
    onFinish({ microphoneDenied: narrator.state.get().halt === 'denied' });
  }
  return (
    <Row gap="sm" align="stretch">
      <Button
        grow
        variant={action === 'record' ? 'primary' : 'secondary'}
        icon={live ? 'pause' : 'mic'}
        label={t(`critiques.studio.${action}`)}
        busy={phase === 'starting' || phase === 'stopping'}
        onPress={() => (live ? narrator.pause() : narrator.record())}
      />
      <Button
        grow
        variant={action === 'record' ? 'secondary' : 'primary'}
        label={t('critiques.studio.finish')}
        onPress={finish}
      />
    </Row>
  );
}

function StartOver({
  narrator,
  draft,
  onDiscarded,
}: { narrator: Narrator } & Pick<Props, 'draft' | 'onDiscarded'>): ReactElement | null {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const offered = useEngineState(
    narrator.state,
    ({ phase, take }) => phase === 'paused' && take.segments.length > 0,
  );
  if (!offered) return null;
  return (
    <>
      <Button
        small
        variant="plainDanger"
        icon="refresh-outline"
        label={t('critiques.studio.startOver')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        destructive
        title={t('critiques.studio.startOverTitle')}
        message={t('critiques.studio.startOverMessage')}
        confirmLabel={t('common.discard.confirm')}
        onConfirm={() => draft.discardTake().then(onDiscarded)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function RecordStep({
  critique,
  video,
  draft,
  ink,
  onFinish,
  onDiscarded,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, size } = useTheme();
  const { width, height } = useWindowDimensions();
  const navigation = useAppNavigation();
  const player = useRidePlayer(video, { muted: true });
  const narrator = useNarrator(draft, player);
  const [pen, setPen] = useState<Pen>({ shape: 'arrow', color: colors.fault });
  const [expanded, setExpanded] = useState(false);
  useScreenAwake();
  useLandscape(expanded && video.width > video.height);

  const onScreen = useEngineState(narrator.state, ({ take }) => take.onScreen);
  const annotations = useEngineState(narrator.state, ({ take }) => take.annotations);
  const marks = useMemo(() => {
    const drawings = [...annotations, ...onScreen.map((open) => ({ ...open, tEnd: Infinity }))];
    const moments = markedMoments({ annotations: drawings, playback: [] });
    return moments.map(({ rideSec: sec, color }) => ({ sec, color }));
  }, [annotations, onScreen]);

  const parts = {
    picture: (
      <VideoSurface
        player={player}
        video={video}
        overlay={(picture) => (
          <ink.DrawingPad
            label={t('critiques.studio.pad')}
            picture={picture}
            strokes={onScreen}
            pen={pen}
            onTouch={() => narrator.beginStroke()}
            onStroke={(stroke) => narrator.endStroke(stroke)}
          />
        )}
      >
        <RecordingBadge narrator={narrator} />
      </VideoSurface>
    ),
    timeline: <Timeline source={player} marks={marks} />,
    transport: (
      <Transport player={player}>
        <IconButton
          icon="arrow-undo-outline"
          label={t('critiques.studio.undo')}
          disabled={onScreen.length === 0}
          onPress={() => narrator.undo()}
        />
      </Transport>
    ),
  };
  const penBar = <PenBar pen={pen} onChange={setPen} />;
  const buttons = <VoiceButtons narrator={narrator} onFinish={onFinish} />;
  const status = <VoiceStatus narrator={narrator} draft={draft} />;
  const brief = (
    <>
      <Passage title={t('critiques.riderAsks')} text={critique.questions} />
      {critique.horse && <HorseCard card={critique.horse} />}
      <StartOver narrator={narrator} draft={draft} onDiscarded={onDiscarded} />
    </>
  );
  const wide = width > height;
  const page = {
    title: critiqueTitle(critique),
    actions: (expanded || !wide) && <FullScreenButton active={expanded} onChange={setExpanded} />,
  };

  if (!wide && !expanded) {
    return (
      <Screen {...page} footer={buttons}>
        <PlayerFrame video={video} {...parts}>
          {penBar}
        </PlayerFrame>
        {status}
        {brief}
      </Screen>
    );
  }
  // A phone on its side has no height to spare for the header.
  const header = !wide || height > size.column;
  return (
    <Screen {...page} header={header} scroll={false}>
      <PlayerStage {...parts}>
        {penBar}
        {buttons}
        {status}
        {wide && brief}
        {!header && (
          <Button
            small
            variant="plain"
            label={t(expanded ? 'player.exitFullScreen' : 'common.back')}
            onPress={() => (expanded ? setExpanded(false) : navigation.goBack())}
          />
        )}
      </PlayerStage>
    </Screen>
  );
}
