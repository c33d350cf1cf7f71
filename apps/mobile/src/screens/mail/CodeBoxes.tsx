import { CONFIRMATION_CODE_LENGTH as LENGTH } from '@railside/domain/mail';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';

interface Props {
  code: string;
  onChange: (code: string) => void;
}

/** One clear field lies over the boxes, so that pasting, autofill and screen readers work as usual. */
export function CodeBoxes({ code, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const next = Math.min(code.length, LENGTH - 1);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: LENGTH }, (_, place) => (
          <View key={place} style={[styles.box, focused && place === next && styles.next]}>
            <Text variant="headline">{code[place]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('mail.confirm.code')}
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, LENGTH))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        caretHidden
        selectionColor={colors.clear}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    minHeight: size.glove,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: size.frame,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  next: { borderColor: colors.accent },
  input: {
    ...type.input,
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.clear,
    // Android draws clear text in its default colour, and iOS sends no touches below 0.01.
    opacity: 0.02,
  },
}));
