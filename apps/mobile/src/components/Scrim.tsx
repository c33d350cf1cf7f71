import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../device/keyboard';
import { makeStyles } from '../theme';

interface Props extends PropsWithChildren {
  visible: boolean;
  label: string;
  onClose: () => void;
  style: ViewProps['style'];
}

/** The dark layer under dialogs and sheets. A press on it, Back or Escape closes them. */
export function Scrim({ visible, label, onClose, style, children }: Props): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={[styles.scrim, { paddingTop: top }, style]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        {children}
      </AboveKeyboard>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
}));
