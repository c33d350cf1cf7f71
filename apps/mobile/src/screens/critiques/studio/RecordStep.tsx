import { markedMoments } from '@railside/domain/critiques';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Button, IconButton, Screen } from '../../../components';
import { critiqueTitle } from '../../../components/critiques/labels';
import {
  FullScreenButton,
  PlayerFrame,
  PlayerStage,
  Timeline,
  Transport,
  useEngineState,
  useRidePlayer,
} from '../../../components/player';
import { HorseCard } from '../../../components/records';
import { usePageStyle } from '../../../components/layout/Screen';
import { useScreenAwake } from '../../../device/background/keepAwake';
import { useLandscape } from '../../../device/ui/orientation';
import { useShortcuts } from '../../../device/ui/shortcuts';
import { useTranslation } from '../../../i18n';
import { framingOf } from '../../../lib/narration/take';
import { useAppNavigation } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { Passage } from '../parts';
import { CopyChoice } from './CopyChoice';
import { PenBar, type Pen } from './PenBar';
import type { StudioWork } from './StudioGate';
import { StudioPicture, zoomShortcuts } from './StudioPicture';
import { useNarrator } from './useNarrator';
import { StartOver, VoiceButtons, type Finished } from './VoiceButtons';
import { VoiceStatus } from './VoiceStatus';

interface Props extends StudioWork {
  onFinish: (outcome: Finished) => void;
}

export function RecordStep({
  critique,
  video,
  draft,
  courier,
  ink,
  onFinish,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, size, space } = useTheme();
  const { width, height } = useWindowDimensions();
  const navigation = useAppNavigation();
  const player = useRidePlayer(video, { muted: true });
  const narrator = useNarrator(critique.id, draft, player);
  const [pen, setPen] = useState<Pen>({ shape: 'arrow', color: colors.fault });
  const [panning, setPanning] = useState(false);
  const zoomed = useEngineState(narrator.state, ({ take }) => framingOf(take).scale > 1);
  if (panning && !zoomed) setPanning(false);
  const [expanded, setExpanded] = useState(false);
  const [pageHeight, setPageHeight] = useState<number>();
  const pageStyle = usePageStyle();
  useScreenAwake();
  useShortcuts(
    useIsFocused()
      ? {
          k: () => (player.state.get().playing ? player.pause() : player.play()),
          ArrowLeft: () => player.step(-1),
          ArrowRight: () => player.step(1),
          z: () => narrator.undo(),
          ...zoomShortcuts(narrator),
        }
      : {},
  );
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
      <StudioPicture
        {...{ player, video, narrator, ink, pen }}
        panning={panning}
        onPanning={setPanning}
      />
    ),
    timeline: <Timeline source={player} marks={marks} />,
    transport: (
      <Transport player={player}>
        <IconButton
          repeatable
          icon="arrow-undo-outline"
          label={t('studio.undo')}
          disabled={onScreen.length === 0}
          onPress={() => narrator.undo()}
        />
      </Transport>
    ),
  };
  const penBar = (
    <PenBar
      pen={pen}
      onChange={(chosen) => {
        setPen(chosen);
        setPanning(false);
      }}
    />
  );
  const buttons = <VoiceButtons narrator={narrator} courier={courier} onFinish={onFinish} />;
  const status = <VoiceStatus critiqueId={critique.id} narrator={narrator} draft={draft} />;
  const brief = (
    <>
      <CopyChoice {...{ critique, draft, narrator, player }} />
      <Passage title={t('critiques.riderAsks')} text={critique.questions} />
      {critique.horse && <HorseCard card={critique.horse} />}
      <StartOver narrator={narrator} draft={draft} />
    </>
  );
  const wide = width > height;
  const page = {
    title: critiqueTitle(critique),
    actions: (expanded || !wide) && <FullScreenButton active={expanded} onChange={setExpanded} />,
  };

  // The tools and the status always show, and the top of the rider's questions peeks out under them.
  if (!wide && !expanded) {
    return (
      <Screen
        {...page}
        scroll={false}
        footer={
          <>
            {status}
            {buttons}
          </>
        }
      >
        <ScrollView
          contentContainerStyle={pageStyle}
          tabIndex={0}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 && setPageHeight(layout.height)
          }
        >
          <PlayerFrame
            video={video}
            maxHeight={pageHeight && pageHeight - 2 * space.card - space.gap}
            {...parts}
          >
            {penBar}
          </PlayerFrame>
          {brief}
        </ScrollView>
      </Screen>
    );
  }
  // A phone on its side has no height to spare for the header.
  const header = !wide || height > size.column;
  return (
    <Screen {...page} header={header} scroll={false}>
      <PlayerStage {...parts}>
        {penBar}
        {status}
        {buttons}
        {!header && (
          <Button
            small
            variant="plain"
            label={t(expanded ? 'player.exitFullScreen' : 'common.back')}
            onPress={() => (expanded ? setExpanded(false) : navigation.goBack())}
          />
        )}
        {wide && brief}
      </PlayerStage>
    </Screen>
  );
}
