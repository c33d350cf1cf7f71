import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { Dialog } from '../overlays/Dialog';
import { useDiscardQuestion } from '../overlays/Question';
import type { FormDraft } from './useFormDraft';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  dialog: ReactElement;
  /** Call after saving, before leaving. */
  release: () => void;
}

/** Asks before a screen with unsaved changes is left. Saving or discarding them clears `draft`. */
export function useDiscardGuard(
  dirty: boolean,
  draft?: FormDraft,
  onDiscard?: () => void,
): DiscardGuard {
  const question = useDiscardQuestion();
  const navigation = useAppNavigation();
  const released = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(dirty, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setLeaving(data.action);
  });

  return {
    release() {
      released.current = true;
      draft?.clear();
    },
    dialog: (
      <Dialog
        visible={!!leaving}
        {...question}
        onClose={() => setLeaving(undefined)}
        onConfirm={() => {
          setLeaving(undefined);
          draft?.clear();
          onDiscard?.();
          if (leaving) navigation.dispatch(leaving);
        }}
      />
    ),
  };
}
