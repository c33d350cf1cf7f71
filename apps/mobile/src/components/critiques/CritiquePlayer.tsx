import { Replay, systemTimers, type VoicePart } from '@railside/client/player';
import {
  rideSecAt,
  type CritiqueVideo,
  type Framing,
  type Narration,
  type Stroke,
} from '@railside/domain/critiques';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Ink } from './loadInk';
import { createVideoDevice, createVoiceDevice } from '../../device/media/media';
import { useTranslation } from '../../i18n';
import { formatClock } from '../../i18n/format';
import { makeStyles } from '../../theme';
import {
  FullScreenButton,
  PlayerFrame,
  Timeline,
  TransportBar,
  useEngineState,
  VideoSurface,
  type Pictured,
} from '../player';
import { linkTo, usePlayheadLife } from '../player/hooks';
import { QueryView } from '../feedback/States';
import { Text } from '../display/Text';
import { Touchable } from '../controls/Touchable';
import { useInk } from './useInk';

/** More than this are still reached by the timeline and the skip buttons. */
const MOST_MOMENT_CHIPS = 60;

interface Props {
  video: CritiqueVideo;
  /** A change to this or to `voice` starts the player afresh, so keep both stable. */
  narration: Narration;
  voice: VoicePart[];
  /** The moment of the narration to show first. */
  startSec?: number;
  /** Goes under the player. `stop` pauses it, and answers how far it had got. */
  below?: (stop: () => number) => ReactNode;
}

function useReplay({ video, narration, voice, startSec }: Props): Pictured<Replay> {
  const { key, fps, durationSec } = video;
  const replay = useMemo(() => {
    const device = createVideoDevice({ muted: true, fps });
    const engine = new Replay({
      narration,
      video: { device, link: linkTo(key), footage: { fps, durationSec } },
      voice: { device: createVoiceDevice(), parts: voice },
      timers: systemTimers,
    });
    return Object.assign(engine, { Picture: device.Picture });
  }, [key, fps, durationSec, narration, voice]);
  usePlayheadLife(replay);
  useEffect(() => {
    if (startSec) replay.seek(startSec);
  }, [replay, startSec]);
  return replay;
}

interface PictureProps {
  ink: Ink;
  replay: Pictured<Replay>;
  video: CritiqueVideo;
}

/** The ride as the provider framed it, under their drawings. */
function Picture({ ink, replay, video }: PictureProps): ReactElement {
  // Skia redraws only when what is shown changes, and not at every tick of the voice.
  const drawn = useEngineState(replay.state, () => JSON.stringify(replay.strokes()));
  const framed = useEngineState(replay.state, () => JSON.stringify(replay.framing()));
  return (
    <VideoSurface
      player={replay}
      video={video}
      framing={JSON.parse(framed) as Framing}
      overlay={(picture) => (
        <ink.InkLayer strokes={JSON.parse(drawn) as Stroke[]} picture={picture} />
      )}
    />
  );
}

function Moments({ replay }: { replay: Replay }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { moments } = replay;
  const current = useEngineState(replay.state, ({ positionSec }) =>
    moments.findLast((moment) => moment.t <= positionSec),
  );
  if (moments.length === 0) return null;
  return (
    <ScrollView
      horizontal
      style={styles.strip}
      contentContainerStyle={styles.moments}
      showsHorizontalScrollIndicator={false}
    >
      {moments.slice(0, MOST_MOMENT_CHIPS).map((moment) => {
        const label = t('critiques.replay.moment', { time: formatClock(moment.rideSec) });
        return (
          <Touchable
            key={moment.t}
            aria-label={label}
            style={[styles.moment, moment === current && styles.current]}
            onPress={() => replay.showMoment(moment)}
          >
            <View style={[styles.dot, { backgroundColor: moment.color }]} />
            <Text variant="label">{label}</Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

function RideClock({ replay, narration }: { replay: Replay; narration: Narration }): ReactElement {
  const { t } = useTranslation();
  const time = useEngineState(replay.state, ({ positionSec }) =>
    formatClock(rideSecAt(narration.playback, positionSec)),
  );
  return (
    <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
      {t('critiques.replay.rideClock', { time })}
    </Text>
  );
}

function LoadedPlayer({ ink, ...props }: Props & { ink: Ink }): ReactElement {
  const { t } = useTranslation();
  const { video, narration } = props;
  const replay = useReplay(props);
  const [fullScreen, setFullScreen] = useState(false);
  const marks = useMemo(
    () => replay.moments.map((moment) => ({ ...moment, sec: moment.t })),
    [replay],
  );
  return (
    <>
      <PlayerFrame
        video={video}
        fullScreen={fullScreen}
        onExitFullScreen={() => setFullScreen(false)}
        picture={<Picture ink={ink} replay={replay} video={video} />}
        timeline={
          <Timeline source={replay} marks={marks} onMarkPress={(mark) => replay.showMoment(mark)} />
        }
        transport={
          <TransportBar
            source={replay}
            back={{ label: t('critiques.replay.previous'), onPress: () => replay.skip(-1) }}
            forward={{ label: t('critiques.replay.next'), onPress: () => replay.skip(1) }}
            leading={<RideClock replay={replay} narration={narration} />}
            trailing={<FullScreenButton active={fullScreen} onChange={setFullScreen} />}
          />
        }
      />
      <Moments replay={replay} />
      {props.below?.(() => {
        replay.pause();
        return replay.state.get().positionSec;
      })}
    </>
  );
}

/** Plays a narration over its ride: a delivered critique, or a draft's preview. */
export function CritiquePlayer(props: Props): ReactElement {
  return (
    <QueryView compact query={useInk()}>
      {(ink) => <LoadedPlayer ink={ink} {...props} />}
    </QueryView>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  strip: { flexGrow: 0 },
  moments: { gap: space.sm },
  moment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gap,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  current: { backgroundColor: colors.track },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
}));
