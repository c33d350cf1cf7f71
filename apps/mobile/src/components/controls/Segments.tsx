import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../../theme';
import type { Option } from './Chips';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: ViewProps['style'];
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Text
                variant="label"
                color={selected ? 'ink' : 'secondary'}
                center
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.panel,
    borderRadius: radius.round,
    paddingHorizontal: space.xs,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.field,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.round,
    paddingHorizontal: space.xs,
  },
  selected: { backgroundColor: colors.primary },
}));
