import { systemTimers } from '@railside/client/player';
import { MINUTE } from '@railside/domain/core';
import type { Seat } from '@railside/domain/lessons';
import { startTransition, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { fetchRoomIce, roomServer } from '../../../api/rooms';
import { useBattery } from '../../../device/call/battery';
import type { CallAudio } from '../../../device/call/callAudio';
import { recordingSize } from '../../../device/replay/support';
import { newId } from '../../../device/system/ids';
import { network } from '../../../device/system/network';
import { cameraStopsOutOfSight, rtc } from '../../../device/call/webrtc';
import { Call } from '../../../lib/call/call';
import type { Capture } from '../../../lib/call/ports';
import { LOBBY_VIEW, type CallView } from '../../../lib/call/view';
import type { SeatMemory } from './useSeatMemory';

/** Far inside a token's life, so that a reconnect never has to stop and refresh one. */
const RENEW_TOKEN_EVERY_MS = 10 * MINUTE;

/** Stop in the lobby, join at once, or join at once in place of the person's other device. */
export type WayIn = 'check' | 'join' | 'takeOver';

interface Options {
  roomName: string;
  seat: Seat;
  capture: Capture;
  audio: CallAudio;
  memory: SeatMemory;
  wayIn: WayIn;
}

/** A call that lasts as long as the calling component. It is null for the first render. */
export function useCall({ roomName, seat, capture, audio, memory, wayIn }: Options): {
  call: Call | null;
  view: CallView;
} {
  const [call, setCall] = useState<Call | null>(null);
  const [view, setView] = useState(LOBBY_VIEW);

  useEffect(() => {
    const made = new Call({
      roomName,
      seat,
      capture,
      ...memory,
      session: newId(),
      replay: recordingSize() ? 'records' : 'shows',
      rtc,
      server: roomServer,
      timers: systemTimers,
      onFault: console.warn,
    });
    const unsubscribe = made.subscribe(() => {
      // Each step of connecting would otherwise wait for the render that the step before it caused.
      if (made.view.phase === 'connecting') startTransition(() => setView(made.view));
      else setView(made.view);
    });
    setCall(made);
    if (wayIn !== 'check') made.join(wayIn === 'takeOver');
    // Only a head start: joining brings the same settings, or the reason why not.
    else
      fetchRoomIce(roomName).then(
        (ice) => made.prepare(ice),
        () => undefined,
      );
    const appState = AppState.addEventListener('change', (state) =>
      made.set({ paused: cameraStopsOutOfSight && state === 'background' }),
    );
    const stopNetwork = network.subscribe(() => made.networkChanged());
    return () => {
      stopNetwork();
      appState.remove();
      unsubscribe();
      made.end('left');
    };
  }, [roomName, seat, capture, memory, wayIn]);

  const { battery, charging } = useBattery();
  useEffect(() => call?.set({ battery, charging }), [call, battery, charging]);

  // Not through a render, which a phone that is showing a call may put off.
  useEffect(() => {
    const tell = (): void => call?.set(audio.state.get());
    tell();
    return audio.state.subscribe(tell);
  }, [call, audio]);

  useEffect(() => {
    // Offline, the token in hand serves until the next try.
    const renew = (): void => void roomServer.renewToken(roomServer.token()).catch(() => undefined);
    renew();
    const timer = setInterval(renew, RENEW_TOKEN_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  return { call, view };
}
