import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../../device/ui/keyboard';
import { makeStyles } from '../../theme';
import { Question, useDiscardQuestion } from './Question';
import { guardTaps } from '../controls/tapGuard';
import { UnsavedFields } from '../forms/unsavedText';

export interface ScrimProps {
  visible: boolean;
  title: string;
  /** Closing saves or keeps what was typed, so there is nothing to ask. */
  keepsText?: boolean;
  /** The user chose to discard what was typed. `onClose` follows. */
  onDiscard?: () => void;
  onClose: () => void;
}

type Place = 'centre' | 'bottom';

interface Props extends ScrimProps {
  place: Place;
  children: (dismiss: () => void) => ReactNode;
}

function Layer({
  place,
  onPress,
  style,
  children,
  ...props
}: ViewProps & { place: Place; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <AboveKeyboard style={[styles.scrim, { paddingTop: top }, styles[place], style]} {...props}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={guardTaps(onPress)}
      />
      {children}
    </AboveKeyboard>
  );
}

function OpenScrim(props: Props): ReactElement {
  const { title, keepsText, onDiscard, onClose, place, children } = props;
  const question = useDiscardQuestion();
  const [unsaved] = useState(() => new Set<string>());
  const [asking, setAsking] = useState(false);
  const keepEditing = (): void => setAsking(false);

  function dismiss(): void {
    if (keepsText || unsaved.size === 0) return onClose();
    Keyboard.dismiss();
    setAsking(true);
  }

  function discard(): void {
    onDiscard?.();
    onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={asking ? keepEditing : dismiss}
    >
      <Layer place={place} aria-hidden={asking} onPress={dismiss}>
        <UnsavedFields value={unsaved}>{children(dismiss)}</UnsavedFields>
      </Layer>
      {/* In the same modal, as iOS can leave one stuck when two close together. */}
      {asking && (
        <Layer place="centre" style={StyleSheet.absoluteFill} onPress={keepEditing}>
          <Question {...question} onConfirm={discard} onClose={keepEditing} />
        </Layer>
      )}
    </Modal>
  );
}

/**
 * The dark layer under dialogs and sheets. A press on it, Back or Escape closes them, after a
 * question if that would lose typed text.
 */
export function Scrim(props: Props): ReactElement | null {
  return props.visible ? <OpenScrim {...props} /> : null;
}

const useStyles = makeStyles(({ colors, space }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  centre: { justifyContent: 'center', paddingHorizontal: space.gutter },
  bottom: { justifyContent: 'flex-end' },
}));
