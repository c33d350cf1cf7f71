import { Store, type Readable } from '@railside/client/state';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { toast } from '../../components';
import { useAccountStorage } from '../../context/session';
import { i18n } from '../../i18n';
import { keepDraft, recallDraft } from '../../lib/threads/kept';
import type { Composed } from '../../lib/threads/outbox';

/** Only the composer subscribes to it, so that typing does not draw the thread again. */
export interface Draft extends Readable<Composed> {
  /** Resolves once the change is on this device. */
  change: (change: Partial<Composed>) => Promise<void>;
}

/** What is being written to a person. It is read again on coming back, as a critique may have added to it. */
export function useDraft(userId: string): Draft {
  const storage = useAccountStorage();
  const [held] = useState(() => new Store<Composed>({ text: '' }));

  useFocusEffect(
    useCallback(() => {
      const before = held.get();
      recallDraft(storage, userId).then(({ text, attached }) => {
        // What was typed while the draft was being read is newer than the draft.
        if (held.get() === before) held.patch({ text, attached });
      }, console.warn);
    }, [held, storage, userId]),
  );

  return {
    get: held.get,
    subscribe: held.subscribe,
    change(change) {
      held.patch(change);
      return keepDraft(storage, userId, held.get()).catch(() =>
        toast.error(i18n.t('threads.draftFailed')),
      );
    },
  };
}
