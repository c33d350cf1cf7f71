import { deviceOver, Replay, systemTimers, type MediaLink } from '@railside/client/player';
import {
  framingShift,
  rideSecAt,
  strokePath,
  strokeWidth,
  type CritiqueVideo,
  WHOLE_PICTURE,
  type DeliveredNarration,
} from '@railside/domain/critiques';
import { mediaApi } from '@railside/domain/media';
import { useQuery } from '@tanstack/react-query';
import {
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type Ref,
} from 'react';
import { request } from '../api/client.ts';
import { Loaded } from '../components/Loaded.tsx';
import { formatClock } from '../format.ts';

interface Props {
  video: CritiqueVideo;
  narration: DeliveredNarration;
}

function linkTo(key: string): MediaLink {
  return async () => (await request(mediaApi.link, { params: { key }, query: {} })).url;
}

interface PictureProps {
  replay: Replay | undefined;
  video: CritiqueVideo;
  /** Takes the video element. */
  holder: Ref<HTMLDivElement>;
}

const UNCHANGING = (): (() => void) => () => undefined;

/** The ride as the provider framed it, under their drawings. */
function Picture({ replay, video, holder }: PictureProps): ReactElement {
  useSyncExternalStore(replay?.state.subscribe ?? UNCHANGING, () => replay?.state.get());
  const framing = replay?.framing() ?? WHOLE_PICTURE;
  const translate = framingShift(framing)
    .map((share) => `${share * 100}%`)
    .join(' ');
  const aspectRatio = video.width / video.height;
  return (
    <div className="picture" style={{ aspectRatio, width: `min(100cqw, ${100 * aspectRatio}cqh)` }}>
      <div ref={holder} style={{ translate, scale: String(framing.scale) }} />
      <svg
        role="img"
        aria-label="The ride, with the provider's drawings"
        viewBox={`0 0 ${video.width} ${video.height}`}
        strokeWidth={strokeWidth(video)}
      >
        {replay?.strokes().map((stroke, index) => (
          <path key={index} d={strokePath(stroke, video)} stroke={stroke.color} />
        ))}
      </svg>
    </div>
  );
}

/** The voice is still evidence when the picture will not load. */
function VoiceAlone({ audioKey }: { audioKey: string }): ReactElement {
  const query = useQuery({
    queryKey: ['voice link', audioKey],
    queryFn: linkTo(audioKey),
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <Loaded query={query}>{(url) => <audio src={url} controls aria-label="Voice alone" />}</Loaded>
  );
}

function Controls({
  replay,
  narration,
}: { replay: Replay } & Pick<Props, 'narration'>): ReactElement {
  const { status, playing, positionSec } = useSyncExternalStore(
    replay.state.subscribe,
    replay.state.get,
  );
  if (status === 'failed') {
    return (
      <>
        <div className="row spread">
          <p role="alert" className="problem">
            The critique would not play. Try again, or listen to the voice alone.
          </p>
          <button onClick={() => replay.retry()}>Retry</button>
        </div>
        <VoiceAlone audioKey={narration.audioKey} />
      </>
    );
  }
  const clock = `${formatClock(positionSec)} / ${formatClock(replay.durationSec)}`;
  return (
    <>
      <input
        type="range"
        aria-label="Narration"
        aria-valuetext={clock}
        min={0}
        max={replay.durationSec}
        step={0.1}
        value={positionSec}
        onChange={(event) => replay.seek(event.currentTarget.valueAsNumber)}
      />
      <div className="row">
        <button className="play" onClick={() => (playing ? replay.pause() : replay.play())}>
          {playing ? 'Pause' : 'Play'}
        </button>
        {replay.moments.length > 0 && (
          <>
            <button onClick={() => replay.skip(-1)}>Previous drawing</button>
            <button onClick={() => replay.skip(1)}>Next drawing</button>
          </>
        )}
        <span className="quiet clock">
          {status === 'loading'
            ? 'Loading…'
            : `${clock} · ride ${formatClock(rideSecAt(narration.playback, positionSec))}`}
        </span>
      </div>
    </>
  );
}

/** Plays a critique with the app's own engine, so the operator sees what the rider saw. */
export function CritiquePlayback({ video, narration }: Props): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  const [replay, setReplay] = useState<Replay>();

  useEffect(() => {
    const picture = document.createElement('video');
    const voice = document.createElement('audio');
    Object.assign(picture, { muted: true, playsInline: true, ariaHidden: 'true' });
    holder.current?.prepend(picture, voice);
    const { audioKey, durationSec } = narration;
    const engine = new Replay({
      narration,
      video: { device: deviceOver(picture), link: linkTo(video.key), footage: video },
      voice: { device: deviceOver(voice), parts: [{ durationSec, link: linkTo(audioKey) }] },
      timers: systemTimers,
    });
    setReplay(engine);
    return () => engine.release();
  }, [video, narration]);

  return (
    <div className="stack">
      <div className="stage">
        <Picture replay={replay} video={video} holder={holder} />
      </div>
      {replay && <Controls replay={replay} narration={narration} />}
    </div>
  );
}
