import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { Dialog } from './Dialog';
import { useDiscardQuestion } from './Question';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  dialog: ReactElement;
  /** Call after saving, before leaving. */
  release: () => void;
}

/** Asks before a screen with unsaved changes is left. */
export function useDiscardGuard(dirty: boolean): DiscardGuard {
  const question = useDiscardQuestion();
  const navigation = useAppNavigation();
  const released = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(dirty, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setLeaving(data.action);
  });

  return {
    release: () => void (released.current = true),
    dialog: (
      <Dialog
        visible={!!leaving}
        {...question}
        onClose={() => setLeaving(undefined)}
        onConfirm={() => {
          setLeaving(undefined);
          if (leaving) navigation.dispatch(leaving);
        }}
      />
    ),
  };
}
