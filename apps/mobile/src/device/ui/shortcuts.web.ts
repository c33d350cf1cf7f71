import { useEffect, useEffectEvent } from 'react';
import type { Shortcuts } from './shortcuts';

/** Listens while the calling component is mounted, except to keys typed into a field or a dialog. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const press = useEffectEvent((event: KeyboardEvent) => {
    const action = shortcuts[event.key];
    const elsewhere =
      event.target instanceof Element && event.target.closest('input, textarea, [aria-modal]');
    if (!action || elsewhere || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => press(event);
    addEventListener('keydown', listener);
    return () => removeEventListener('keydown', listener);
  }, []);
}
