import { SECOND } from '@railside/domain/core';
import { useEffect, useState } from 'react';
import { useCritiqueDrafts } from '../../../services/critiques/CritiqueDrafts';
import type { HeldDraft } from '../../../lib/narration/shelf';

interface Holding {
  held?: HeldDraft;
  error?: unknown;
  inAnotherTab?: boolean;
}

/** A critique's draft, for as long as the calling screen is open. */
export function useHeldDraft(critiqueId: string): Holding & { retry: () => void } {
  const { shelf } = useCritiqueDrafts();
  const [holding, setHolding] = useState<Holding>({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    const hold = shelf.hold(critiqueId);
    const waiting = setTimeout(() => setHolding({ inAnotherTab: true }), SECOND);
    void hold.locked.then(() => clearTimeout(waiting));
    hold.ready.then(
      // A studio that has only just been left may still be closing its last segment.
      (held) => held.draft.atRest().then(() => setHolding({ held })),
      (error: unknown) => setHolding({ error }),
    );
    return () => {
      clearTimeout(waiting);
      hold.release();
    };
  }, [shelf, critiqueId, attempt]);
  return { ...holding, retry: () => setAttempt(attempt + 1) };
}
