import Toast from 'react-native-toast-message';
import { errorMessage } from '../../i18n/errors';

/** Long enough to read it, see the slip and reach the button in gloves. */
const UNDO_MS = 10_000;

export type ToastKind = 'success' | 'info' | 'error';

export interface ToastExtras {
  onUndo?: () => unknown;
}

function show(type: ToastKind, text1: string, text2?: string, props: ToastExtras = {}): void {
  const visibilityTime = props.onUndo && UNDO_MS;
  Toast.show({ type, text1, text2, props, visibilityTime, onPress: () => Toast.hide() });
}

/** Shows a short message over the screen, from any layer. `ToastHost` draws it. */
export const toast = {
  success: (title: string, detail?: string): void => show('success', title, detail),
  info: (title: string, detail?: string): void => show('info', title, detail),
  /** A success that can be taken back, for an action that asks no question first. */
  undoable: (title: string, detail: string, onUndo: () => unknown): void =>
    show('success', title, detail, { onUndo }),
  /** Takes words, or an error to put into words. */
  error: (error: unknown): void =>
    show('error', typeof error === 'string' ? error : errorMessage(error)),
};
