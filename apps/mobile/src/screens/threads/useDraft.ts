import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { toast } from '../../components';
import { useAccountStorage } from '../../context/session';
import { i18n } from '../../i18n';
import { keepDraft, recallDraft } from '../../lib/threads/kept';
import type { Composed } from '../../lib/threads/outbox';

export interface Draft {
  value: Composed;
  /** Resolves once the change is on this device. */
  change: (update: (held: Composed) => Composed) => Promise<void>;
}

/** What is being written to a person. It is read again on coming back, as a critique may have added to it. */
export function useDraft(userId: string): Draft {
  const store = useAccountStorage();
  const [value, setValue] = useState<Composed>({ text: '' });
  const latest = useRef(value);

  useFocusEffect(
    useCallback(() => {
      const before = latest.current;
      recallDraft(store, userId).then((kept) => {
        // What was typed while the draft was being read is newer than the draft.
        if (latest.current === before) setValue((latest.current = kept));
      }, console.warn);
    }, [store, userId]),
  );

  return {
    value,
    change(update) {
      setValue((latest.current = update(latest.current)));
      return keepDraft(store, userId, latest.current).catch(() =>
        toast.error(i18n.t('threads.draftFailed')),
      );
    },
  };
}
