import { systemTimers } from '@railside/client/player';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import { deliveryLine, fetchCritique } from '../../api/drafts';
import { invalidate } from '../../api/queryClient';
import { toast } from '../../device/ui/toast';
import { draftedCritiques, draftFiles } from '../../device/storage/draftFiles';
import { network } from '../../device/system/network';
import { otherTabs } from '../../device/system/tabs';
import { useUnloadWarning } from '../../device/system/unloadWarning';
import { i18n } from '../../i18n';
import { isWaiting, Outbox } from '../../lib/narration/outbox';
import { DraftShelf, NOTHING_READ, type ShelfState } from '../../lib/narration/shelf';
import { useUser } from '../../context/session';

interface CritiqueDrafts {
  shelf: DraftShelf;
  outbox: Outbox;
}

const Context = createContext<CritiqueDrafts | null>(null);

function createDrafts(userId: string): CritiqueDrafts {
  const shelf = new DraftShelf({
    list: () => draftedCritiques(userId),
    files: (critiqueId) => draftFiles(userId, critiqueId),
    line: deliveryLine,
    tabs: (critiqueId) => otherTabs(`draft ${critiqueId}`),
  });
  const outbox = new Outbox({
    shelf,
    critique: fetchCritique,
    timers: systemTimers,
    onSent() {
      void invalidate('critiques', 'wallet');
      toast.success(i18n.t('studio.send.sent'));
    },
    onStopped({ status, riderName: name }) {
      void invalidate('critiques', 'wallet');
      toast.error(
        i18n.t(`studio.stopped.${status.kind === 'uncorrected' ? 'changes' : 'critique'}`, {
          name,
        }),
      );
    },
  });
  return { shelf, outbox };
}

/** Keeps a provider's drafts, and sends those that are waiting, whichever screen is open. */
export function CritiqueDraftsProvider({ children }: PropsWithChildren): ReactElement {
  const { id: userId } = useUser();
  const drafts = useMemo(() => createDrafts(userId), [userId]);
  const { shelf, outbox } = drafts;

  useEffect(() => {
    function catchUp(): void {
      outbox.wake();
      outbox.review().catch(console.warn);
    }
    const stop = outbox.start();
    const unwatch = network.subscribe(catchUp);
    const returns = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    catchUp();
    return () => {
      stop();
      unwatch();
      returns.remove();
    };
  }, [outbox]);

  // A closed page sends nothing until it is opened again.
  useUnloadWarning(
    useSyncExternalStore(shelf.state.subscribe, () =>
      Object.values(shelf.state.get().drafts).some(isWaiting),
    ),
  );

  return <Context value={drafts}>{children}</Context>;
}

export function useCritiqueDrafts(): CritiqueDrafts {
  const drafts = use(Context);
  if (!drafts) throw new Error('Only a provider has critique drafts.');
  return drafts;
}

const neverChanges = () => (): void => undefined;

/** This device's drafts, by critique. A rider has none. */
export function useDraftSummaries(): ShelfState {
  const state = use(Context)?.shelf.state;
  return useSyncExternalStore(state?.subscribe ?? neverChanges, () => state?.get() ?? NOTHING_READ);
}
