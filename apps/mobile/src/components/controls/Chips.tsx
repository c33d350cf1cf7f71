import type { ReactElement } from 'react';
import { makeStyles } from '../../theme';
import { Icon, type IconName } from '../display/Icon';
import { Row } from '../layout/Layout';
import { Text } from '../display/Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Left out, the chip is a plain button. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'inkOnLight' : 'accent';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Option<Value>[];
  /** One value makes the chips radio buttons; a list makes them checkboxes. */
  selected: Value | readonly Value[] | null | undefined;
  onPress: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  selected,
  onPress,
}: ChipGroupProps<Value>): ReactElement {
  const many = Array.isArray(selected);
  return (
    <Row wrap gap="sm" role={many ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(({ value, ...option }) => (
        <Chip
          key={value}
          {...option}
          role={many ? 'checkbox' : 'radio'}
          selected={many ? selected.includes(value) : selected === value}
          onPress={() => onPress(value)}
        />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.gap,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.ink },
  label: { flexShrink: 1 },
}));
