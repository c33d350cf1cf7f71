import { SECOND } from '@railside/domain/core';
import { useEffect, useState } from 'react';
import { otherTabs } from '../../../device/tabs';

type Turn = 'asking' | 'ours' | 'theirs';

/** One tab at a time holds a draft, since each would save over what the other had recorded. */
export function useTabTurn(critiqueId: string): Turn {
  const [turn, setTurn] = useState<Turn>('asking');
  useEffect(() => {
    let leave = (): void => undefined;
    const left = new Promise<void>((resolve) => (leave = resolve));
    const waiting = setTimeout(() => setTurn('theirs'), SECOND);
    void otherTabs(`draft ${critiqueId}`).exclusive(() => {
      clearTimeout(waiting);
      setTurn('ours');
      return left;
    });
    return () => {
      clearTimeout(waiting);
      leave();
    };
  }, [critiqueId]);
  return turn;
}
