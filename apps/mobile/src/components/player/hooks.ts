import { systemTimers, type Footage, type MediaLink, type Playhead } from '@railside/client/player';
import type { Readable } from '@railside/client/state';
import { SECOND } from '@railside/domain/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { mediaLink } from '../../api/media';
import { createVideoDevice } from '../../device/media/media';
import type { VideoDevice } from '../../device/media/media.types';
import { RidePlayer } from '../../lib/player/ridePlayer';

/** One part of an engine's state. `select` must return a primitive, or something that it holds. */
export function useEngineState<State, Part>(
  store: Readable<State>,
  select: (state: State) => Part,
): Part {
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}

/** A seek is usually over sooner than this, and a spinner for each would flicker. */
const SHORT_WAIT = 0.4 * SECOND;

/** True until a player has first loaded, and whenever it later keeps its viewer waiting. */
export function useKeptWaiting(playhead: Playhead): boolean {
  const waiting = useEngineState(playhead.state, ({ status }) => status !== 'ready');
  const [long, setLong] = useState(waiting);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setLong(true), SHORT_WAIT);
    return () => {
      clearTimeout(timer);
      setLong(false);
    };
  }, [waiting]);
  return waiting && long;
}

export function linkTo(key: string, copy?: 'close'): MediaLink {
  return async () => (await mediaLink(key, copy)).url;
}

/** Calls `leave` when another screen covers this one, or the app leaves the foreground. */
export function useOnLeaving(leave: () => void): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) leave();
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'background') leave();
    });
    return () => changes.remove();
  }, [focused, leave]);
}

/** Pauses a player that nobody is looking at, and frees it with its screen. */
export function usePlayheadLife(playhead: Playhead & { release(): void }): void {
  useOnLeaving(useMemo(() => () => playhead.pause(), [playhead]));
  useEffect(() => () => playhead.release(), [playhead]);
}

/** A player that `VideoSurface` can show. */
export type Pictured<Player> = Player & Pick<VideoDevice, 'Picture'>;

/**
 * `uri` plays a file on this device in place of the server's `key`. A change of `close` moves the
 * same player between the video and its close-up.
 */
export function useRidePlayer(
  { key, uri, fps, durationSec }: Footage & { key: string; uri?: string },
  { muted = false, close = false }: { muted?: boolean; close?: boolean } = {},
): Pictured<RidePlayer> {
  const player = useMemo(() => {
    const device = createVideoDevice({ muted, fps });
    const link = uri ? () => Promise.resolve(uri) : linkTo(key);
    const engine = new RidePlayer(device, link, { fps, durationSec }, systemTimers);
    return Object.assign(engine, { Picture: device.Picture });
  }, [key, uri, fps, durationSec, muted]);
  const playing = useRef({ player, close: false });
  useEffect(() => {
    const showsClose = playing.current.player === player && playing.current.close;
    if (close !== showsClose) player.switchTo(linkTo(key, close ? 'close' : undefined));
    playing.current = { player, close };
  }, [player, key, close]);
  usePlayheadLife(player);
  return player;
}
