import { MINUTES_A_DAY, type Span, type WeeklyWindow } from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { Card, Chip, IconButton, Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { changeHours, shownHours, WEEKDAYS } from '../../../lib/lessons/hours';
import { makeStyles } from '../../../theme';
import { HoursSheet } from './HoursSheet';
import { hoursLabel, weekdayName } from './labels';

const WORKING_DAY: Span = { from: 9 * 60, to: 17 * 60 };

/** A working day for an empty day; otherwise two more hours, after an hour's break. */
function suggestion(last: Span | undefined): Span {
  if (!last) return WORKING_DAY;
  const to = Math.min(last.to + 180, MINUTES_A_DAY);
  return { from: to - 120, to };
}

interface Props {
  windows: WeeklyWindow[];
  onChange: (windows: WeeklyWindow[]) => void;
}

export function WeeklyHours({ windows, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [editing, setEditing] = useState<{ weekday: number; hours: Span; exists?: boolean }>();
  const shown = shownHours(windows);
  /** Hours being edited leave their own day and every ticked one. New `hours` go on the ticked days. */
  function finish(weekdays: number[], hours?: Span): void {
    const remove = editing?.exists
      ? { weekdays: [editing.weekday, ...weekdays], hours: editing.hours }
      : undefined;
    onChange(changeHours(windows, { remove, add: hours && { weekdays, hours } }));
    setEditing(undefined);
  }
  return (
    <Card style={styles.card}>
      {WEEKDAYS.map((weekday) => {
        const own = shown.filter((hours) => hours.weekday === weekday);
        const day = weekdayName(weekday);
        return (
          <Row key={weekday} gap="xs">
            <Text variant="row" aria-label={day} style={styles.day}>
              {weekdayName(weekday, 'short')}
            </Text>
            <Row grow wrap gap="xs">
              {own.length === 0 && (
                <Text color="secondary">{t('booking.availability.closed')}</Text>
              )}
              {own.map((hours) => (
                <Chip
                  key={hours.from}
                  label={hoursLabel(hours)}
                  aria-label={t('booking.availability.edit', { day, hours: hoursLabel(hours) })}
                  onPress={() => setEditing({ weekday, hours, exists: true })}
                />
              ))}
            </Row>
            <IconButton
              icon="add-circle-outline"
              label={t('booking.availability.add', { day })}
              onPress={() => setEditing({ weekday, hours: suggestion(own.at(-1)) })}
            />
          </Row>
        );
      })}
      {editing && (
        <HoursSheet
          weekday={editing.weekday}
          hours={editing.hours}
          onDone={finish}
          onRemove={editing.exists ? finish : undefined}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  card: { gap: space.sm, paddingVertical: space.sm, paddingRight: space.xs },
  day: { minWidth: size.touch },
}));
