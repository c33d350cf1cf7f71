import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Column, Text, Touchable } from '../../../components';
import { calendarDate, formatDate, formatWith } from '../../../i18n/format';
import { makeStyles, tint } from '../../../theme';
import type { WeekEntry } from './useWeek';

/** A weekday over its date, which is bright for today. */
export function DayHeading({ date }: { date: string }): ReactElement {
  const color = date === calendarDate() ? 'accent' : undefined;
  return (
    <Column gap="xxs" align="center">
      <Text variant="caption" color={color ?? 'secondary'} maxFontSizeMultiplier={1.3}>
        {formatWith(date, { weekday: 'short' })}
      </Text>
      <Text variant="section" role="none" color={color} maxFontSizeMultiplier={1.3}>
        {formatWith(date, { day: 'numeric' })}
      </Text>
    </Column>
  );
}

interface BlockProps extends PropsWithChildren {
  entry: WeekEntry;
  style: ViewStyle;
}

/** A booked lesson is filled, a kept week is a dashed outline, and a lesson that is over is dim. */
export function EntryBlock({ entry, style, children }: BlockProps): ReactElement {
  const styles = useStyles();
  const { kind, startAt, open } = entry;
  return (
    <Touchable testID="week-entry" onPress={open} style={[styles.block, styles[kind], style]}>
      {/* The eye reads the day from the block's place, and a screen reader from here. */}
      <View role="img" aria-label={formatDate(startAt)} style={styles.day} />
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  block: { borderRadius: radius.sm, borderWidth: size.hairline, overflow: 'hidden' },
  day: { position: 'absolute' },
  booked: { backgroundColor: colors.track, borderColor: colors.frame },
  kept: { backgroundColor: tint(colors.lesson), borderColor: colors.lesson, borderStyle: 'dashed' },
  over: { backgroundColor: colors.card, borderColor: colors.hairline },
}));
