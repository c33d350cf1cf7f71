import { useState } from 'react';
import { sessions } from './api/client.ts';

export interface Draft<T> {
  value: T;
  /** It differs from what is saved. */
  changed: boolean;
  edit: (change: Partial<T>) => void;
  discard: () => void;
}

/** Unsaved edits of `saved`. They last as long as the tab, whatever page it shows. */
export function useDraft<T extends object>(name: string, saved: T): Draft<T> {
  const key = `railside.console.draft.${sessions.current()?.user.id}.${name}`;
  const [edits, setEdits] = useState(
    () => JSON.parse(sessionStorage.getItem(key) ?? '{}') as Partial<T>,
  );
  function keep(next: Partial<T>): void {
    setEdits(next);
    sessionStorage.setItem(key, JSON.stringify(next));
  }
  const value = { ...saved, ...edits };
  return {
    value,
    changed: JSON.stringify(value) !== JSON.stringify(saved),
    edit: (change) => keep({ ...edits, ...change }),
    discard: () => keep({}),
  };
}
