import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Column } from '../layout/Layout';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** A tick box before the label, in place of a switch after it. */
  checkbox?: boolean;
  /** Readable from the saddle. */
  large?: boolean;
}

/** The whole row is the control: a switch alone is too small for a gloved thumb. */
export function SwitchRow({ label, hint, value, onChange, checkbox, large }: Props): ReactElement {
  const { size } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role={checkbox ? 'checkbox' : 'switch'}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {checkbox && <Icon name={value ? 'checkbox' : 'square-outline'} size={size.iconLarge} />}
      <Column grow gap="xxs">
        <Text variant={large ? 'button' : 'body'}>{label}</Text>
        {!!hint && (
          <Text variant="detail" color="secondary">
            {hint}
          </Text>
        )}
      </Column>
      {!checkbox && (
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  track: {
    width: size.field,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.round,
    backgroundColor: colors.ink,
  },
}));
