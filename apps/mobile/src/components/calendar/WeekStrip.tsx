import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { calendarDate, formatFullDate, formatWith, joinDetails } from '../../i18n/format';
import { makeStyles, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from '../controls/Touchable';

/** A small sign under a day. Its shape tells it apart as well as its colour. */
export interface DayMark {
  icon: IconName;
  color: ColorName;
  label: string;
}

/** Dates are `YYYY-MM-DD`. */
export interface DayOptions {
  /** One date makes the days radio buttons; a list makes them checkboxes. */
  selected?: string | string[] | null;
  /** Days with something on them. */
  isMarked?: (date: string) => boolean;
  marksOf?: (date: string) => DayMark[];
  isDisabled?: (date: string) => boolean;
  onSelect?: (date: string) => void;
}

/** The Monday of a date's week. */
export function weekStart(date: string): string {
  const day = dayjs(date);
  return calendarDate(day.subtract((day.day() + 6) % 7, 'day').toDate());
}

export function daysFrom(start: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    calendarDate(dayjs(start).add(index, 'day').toDate()),
  );
}

interface DayProps extends DayOptions {
  date: string;
  text: string;
}

/** One circle. With nothing to select, the marked days are the bright ones. */
export function Day({
  date,
  text,
  selected,
  isMarked,
  marksOf,
  isDisabled,
  onSelect,
}: DayProps): ReactElement {
  const styles = useStyles();
  const { size } = useTheme();
  const marks = marksOf?.(date);
  const marked = isMarked?.(date) ?? false;
  const bright = onSelect ? [selected].flat().includes(date) : marked;
  const disc = (
    <View
      style={[
        styles.disc,
        marks && styles.aboveMarks,
        date === calendarDate() && styles.today,
        marked && styles.marked,
        bright && styles.bright,
      ]}
    >
      <Text
        variant="row"
        color={bright ? 'inkOnLight' : marked || marks?.length ? 'ink' : 'secondary'}
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </Text>
    </View>
  );
  if (!onSelect) return <View style={styles.day}>{disc}</View>;
  return (
    <Touchable
      role={Array.isArray(selected) ? 'checkbox' : 'radio'}
      aria-label={joinDetails(formatFullDate(date), ...(marks ?? []).map(({ label }) => label))}
      aria-checked={bright}
      disabled={isDisabled?.(date)}
      onPress={() => onSelect(date)}
      style={styles.day}
    >
      {disc}
      {marks && (
        <View style={styles.marks}>
          {marks.map(({ icon, color, label }) => (
            <Icon key={label} name={icon} color={color} size={size.dot} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

export function WeekdayNames({ dates }: { dates: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.week}>
      {dates.map((date) => (
        <Text
          key={date}
          variant="caption"
          color="secondary"
          center
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {formatWith(date, { weekday: 'narrow' })}
        </Text>
      ))}
    </View>
  );
}

interface Props extends DayOptions {
  /** The first of the seven days. */
  start: string;
  /** What the circles hold: the day of the month under its weekday, or the weekday alone. */
  show?: 'date' | 'weekday';
}

export function WeekStrip({ start, show = 'date', ...options }: Props): ReactElement {
  const styles = useStyles();
  const dates = daysFrom(start, 7);
  return (
    <View>
      {show === 'date' && <WeekdayNames dates={dates} />}
      <View style={styles.week}>
        {dates.map((date) => (
          <Day
            key={date}
            date={date}
            text={formatWith(date, show === 'date' ? { day: 'numeric' } : { weekday: 'narrow' })}
            {...options}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  week: { flexDirection: 'row' },
  name: { flex: 1, paddingBottom: space.xs },
  day: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: '90%',
    maxWidth: size.touch - space.xs,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  aboveMarks: { maxWidth: size.touch - size.dot - space.xs },
  marks: { flexDirection: 'row', height: size.dot, alignItems: 'center' },
  today: { borderWidth: size.hairline, borderColor: colors.accent },
  marked: { backgroundColor: colors.track },
  bright: { backgroundColor: colors.accent },
}));
