import { HIDDEN_CHARACTER } from '@railside/domain/core';
import { useState, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { useTranslation } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';
import { IconButton } from '../controls/Button';
import { Icon, type IconName } from '../display/Icon';
import { Column, Row } from '../layout/Layout';
import { Text } from '../display/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Words, or the key of a string. */
  error?: string;
  optional?: boolean;
  /** The label is read aloud but not drawn, as for a search box. */
  hideLabel?: boolean;
  /** Shares a `Row` equally with its neighbours. */
  grow?: boolean;
}

/** A control's label above it, and its hint or error beneath. */
export function Field({
  label,
  hint,
  error,
  optional,
  hideLabel,
  grow,
  counter,
  children,
}: PropsWithChildren<FieldProps & { counter?: string }>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const key = error === HIDDEN_CHARACTER ? 'account.hiddenCharacter' : error;
  const note = key ? t(key, { defaultValue: key }) : hint;
  return (
    <Column gap="sm" grow={grow}>
      {!hideLabel && (
        <Text variant="label" color="secondary">
          {optional ? t('common.optional', { label }) : label}
        </Text>
      )}
      {children}
      {!!(note || counter) && (
        <Row align="flex-start">
          <Text
            variant="detail"
            color={error ? 'faultInk' : 'secondary'}
            role={error ? 'alert' : undefined}
            style={styles.note}
          >
            {note}
          </Text>
          {!!counter && (
            <Text variant="detail" color="secondary">
              {counter}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

export interface InputProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInputInstance>;
  icon?: IconName;
  /** A unit after the value: "min". */
  suffix?: string;
  /** Shows a count of characters against this limit. Unlike `maxLength`, it cuts nothing off. */
  limit?: number;
}

export function Input({
  label,
  hint,
  error,
  optional,
  hideLabel,
  grow,
  icon,
  suffix,
  limit,
  secureTextEntry,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const counter = limit ? `${props.value?.length ?? 0}/${limit}` : undefined;
  return (
    <Field {...{ label, hint, error, optional, hideLabel, grow, counter }}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="secondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !revealed}
          style={[styles.input, props.multiline && styles.multiline]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {!!suffix && (
          <Text color="secondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color="secondary"
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  note: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: size.frame,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.fault },
  icon: { paddingLeft: space.gap },
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2 * size.frame,
    paddingHorizontal: space.gap,
    color: colors.ink,
    // The box shows focus, in place of the browser's own ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: size.textArea, paddingVertical: space.gap, textAlignVertical: 'top' },
  suffix: { paddingRight: space.gap },
}));
