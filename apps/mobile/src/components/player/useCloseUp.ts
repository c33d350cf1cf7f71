import type { CloseUp } from '@railside/domain/media';
import { useState } from 'react';
import { useCloseUpQuery } from '../../api/closeUps';

export interface CloseUpStanding {
  /** `unasked` is a ride that has never been looked at for one. */
  state: CloseUp['state'] | 'unasked';
  /** Why there is none, where that is news to the viewer. */
  reason: CloseUp['reason'];
  severalHorses: boolean;
  /** Why asking failed. */
  error: Error | null;
  asking: boolean;
  ask: () => void;
}

/** What is known of a close-up without asking. It is `unavailable` while the server has no copy to play. */
export type KnownCloseUp = CloseUp['state'] | 'unasked' | 'unavailable';

export function useCloseUp(rideId: string, known: KnownCloseUp): CloseUpStanding {
  const [asked, setAsked] = useState(false);
  const wanted = known === 'unasked' ? asked : known !== 'unavailable';
  const { data, error, isFetching, refetch } = useCloseUpQuery(rideId, known, wanted);
  const state = known === 'unavailable' ? 'none' : (data?.state ?? known);
  // Someone who has been kept waiting is told that none was needed. Anyone else sees nothing.
  if (state === 'pending' && !asked) setAsked(true);
  const reason = data?.reason ?? null;
  return {
    state,
    reason: reason === 'not_needed' && !asked ? null : reason,
    severalHorses: data?.severalHorses ?? false,
    error: state === 'unasked' ? error : null,
    asking: state === 'unasked' && isFetching,
    ask() {
      setAsked(true);
      void refetch();
    },
  };
}

export interface RideViewChoice extends CloseUpStanding {
  /** The close-up is the copy to play. */
  close: boolean;
  setClose: (close: boolean) => void;
}

/** Opens on the close-up if there is one. One that is made meanwhile takes over only if it was asked for. */
export function useViewChoice(rideId: string, known: KnownCloseUp): RideViewChoice {
  const closeUp = useCloseUp(rideId, known);
  const [wanted, setClose] = useState(known === 'ready');
  return {
    ...closeUp,
    close: wanted && closeUp.state === 'ready',
    setClose,
    ask() {
      setClose(true);
      closeUp.ask();
    },
  };
}
