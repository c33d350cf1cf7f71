import { MINUTE } from '@railside/domain/core';
import {
  strokePath,
  strokeWidth,
  strokesAt,
  type CritiqueVideo,
  type DeliveredNarration,
} from '@railside/domain/critiques';
import { MEDIA_LINK_LIFE, mediaApi } from '@railside/domain/media';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { call } from '../api/client.ts';
import { Problem } from '../components/Problem.tsx';
import { createFollower } from './follower.ts';

/** Keeps a media element on a signed link that has not expired, without losing its place. */
function useLinked<Media extends HTMLMediaElement>(
  key: string,
): [RefObject<Media | null>, Error | null] {
  const element = useRef<Media>(null);
  const renewAfter = MEDIA_LINK_LIFE - 2 * MINUTE;
  const { data: url, error } = useQuery({
    queryKey: ['link', key],
    queryFn: async () => (await call(mediaApi.link, { params: { key }, query: {} })).url,
    staleTime: renewAfter,
    refetchInterval: renewAfter,
    refetchIntervalInBackground: true,
    gcTime: 0,
  });
  useEffect(() => {
    const media = element.current;
    if (!media || !url) return;
    const { currentTime, paused } = media;
    Object.assign(media, { autoplay: !paused, src: url, currentTime });
  }, [url]);
  return [element, error];
}

interface Props {
  video: CritiqueVideo;
  narration: DeliveredNarration;
}

/** The voice leads, under the browser's own controls; the ride and the drawings follow it. */
export function CritiquePlayback({ video, narration }: Props): ReactElement {
  const [picture, pictureError] = useLinked<HTMLVideoElement>(video.key);
  const [voice, voiceError] = useLinked<HTMLAudioElement>(narration.audioKey);
  const [t, setT] = useState(0);

  useEffect(() => {
    const follow = createFollower(narration.playback, video);
    let frame = requestAnimationFrame(function tick(now) {
      if (picture.current && voice.current) {
        follow(picture.current, voice.current, now);
        setT(voice.current.currentTime);
      }
      frame = requestAnimationFrame(tick);
    });
    return () => cancelAnimationFrame(frame);
  }, [picture, voice, narration, video]);

  return (
    <div className="stack">
      <div className="stage">
        <video ref={picture} muted playsInline preload="auto" aria-hidden />
        <svg
          role="img"
          aria-label="The ride, with the provider's drawings"
          viewBox={`0 0 ${video.width} ${video.height}`}
          strokeWidth={strokeWidth(video)}
        >
          {strokesAt(narration.annotations, t).map((stroke, index) => (
            <path key={index} d={strokePath(stroke, video)} stroke={stroke.color} />
          ))}
        </svg>
      </div>
      <audio ref={voice} controls aria-label="Narration" />
      <Problem error={pictureError ?? voiceError} />
    </div>
  );
}
