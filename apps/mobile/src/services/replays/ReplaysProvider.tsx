import { systemTimers } from '@railside/client/player';
import { SECOND } from '@railside/domain/core';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { sessions } from '../../api/client';
import { sendPiece, sendStop } from '../../api/replays';
import { useAccountStorage, useUser } from '../../context/session';
import { pieceStore } from '../../device/replay/pieceStore';
import { otherTabs } from '../../device/system/tabs';
import type { KeyValueStore } from '../../lib/keyValueStore';
import { PieceOutbox } from '../../lib/replay/pieceOutbox';
import { StopOutbox } from '../../lib/replay/stopOutbox';

const RESEND_MS = 5 * SECOND;

interface Outboxes {
  stops: StopOutbox;
  pieces: PieceOutbox;
}

const OutboxesContext = createContext<Outboxes | null>(null);

function openOutboxes(userId: string, storage: KeyValueStore): Outboxes {
  /** Sent as whoever signs in next, it would be refused for good and thrown away. */
  function asOwner<Given extends unknown[]>(send: (...given: Given) => Promise<void>) {
    return (...given: Given): Promise<void> =>
      sessions.current()?.user.id === userId
        ? send(...given)
        : Promise.reject(new Error('Its account has signed out.'));
  }
  const stops = new StopOutbox({ storage, send: asOwner(sendStop) });
  const pieces = new PieceOutbox({
    store: pieceStore(userId),
    timers: systemTimers,
    exclusive: otherTabs(`replay-pieces/${userId}`).exclusive,
    sendStops: () => stops.flush(),
    send: asOwner(sendPiece),
  });
  return { stops, pieces };
}

/** Sends what this device holds of recordings, whichever screen is open and whenever it was made. */
export function ReplaysProvider({ children }: PropsWithChildren): ReactElement {
  const { id, role } = useUser();
  const storage = useAccountStorage();
  const [outboxes] = useState(() => openOutboxes(id, storage));
  useEffect(() => {
    function flush(): void {
      void outboxes.stops.flush();
      if (role === 'provider') void outboxes.pieces.flush();
    }
    flush();
    const timer = setInterval(flush, RESEND_MS);
    return () => clearInterval(timer);
  }, [outboxes, role]);
  return <OutboxesContext value={outboxes}>{children}</OutboxesContext>;
}

export function useReplayOutboxes(): Outboxes {
  const outboxes = use(OutboxesContext);
  if (!outboxes) throw new Error('useReplayOutboxes needs ReplaysProvider above it.');
  return outboxes;
}
