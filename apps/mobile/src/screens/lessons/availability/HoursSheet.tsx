import { clamp } from '@railside/domain/core';
import {
  LESSON_DURATIONS,
  MINUTES_A_DAY,
  SLOT_STEP_MIN,
  type Span,
} from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { Button, Chip, ChipGroup, Column, Field, Row, Sheet, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatMinutes } from '../../../i18n/format';
import { WEEKDAYS } from '../../../lib/lessons/hours';
import { makeStyles } from '../../../theme';
import { clockTime, weekdayName } from './labels';

const SHORTEST = LESSON_DURATIONS[0];
const LATEST_START = MINUTES_A_DAY - SLOT_STEP_MIN;

interface StepperProps {
  label: string;
  /** Shown in place of the label, which the buttons keep. */
  heading?: string;
  value: number;
  min: number;
  max: number;
  onChange: (minute: number) => void;
}

export function TimeStepper({
  label,
  heading = label,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const step = (minutes: number): ReactElement => {
    const next = clamp(value + minutes, min, max);
    const words = { label, step: formatMinutes(Math.abs(minutes)) };
    return (
      <Chip
        repeatable
        style={styles.step}
        label={`${minutes < 0 ? '−' : '+'}${minutes % 60 ? Math.abs(minutes) : words.step}`}
        aria-label={t(`booking.availability.${minutes < 0 ? 'earlier' : 'later'}`, words)}
        disabled={next === value}
        onPress={() => onChange(next)}
      />
    );
  };
  return (
    <Field label={heading}>
      <Row gap="xs">
        {step(-60)}
        {step(-SLOT_STEP_MIN)}
        <Column grow>
          <Text variant="button" center aria-live="polite">
            {clockTime(value)}
          </Text>
        </Column>
        {step(SLOT_STEP_MIN)}
        {step(60)}
      </Row>
    </Field>
  );
}

interface Props {
  weekday: number;
  hours: Span;
  onDone: (weekdays: number[], hours: Span) => void;
  /** Given for hours that already exist. */
  onRemove?: (weekdays: number[]) => void;
  onClose: () => void;
}

export function HoursSheet({ weekday, hours, onDone, onRemove, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [{ from, to }, setHours] = useState(hours);
  const [days, setDays] = useState([weekday]);
  const toggle = (day: number): void =>
    setDays(days.includes(day) ? days.filter((other) => other !== day) : [...days, day]);
  return (
    <Sheet visible title={t('booking.availability.sheet')} onClose={onClose}>
      <TimeStepper
        label={t('booking.availability.from')}
        value={from}
        min={0}
        max={LATEST_START}
        onChange={(minute) =>
          setHours({ from: minute, to: clamp(to, minute + SHORTEST, minute + MINUTES_A_DAY) })
        }
      />
      <TimeStepper
        label={t('booking.availability.to')}
        heading={to > MINUTES_A_DAY ? t('booking.availability.toNextDay') : undefined}
        value={to}
        min={SHORTEST}
        max={from + MINUTES_A_DAY}
        onChange={(minute) => setHours({ from: Math.min(from, minute - SHORTEST), to: minute })}
      />
      <Field label={t('booking.availability.days')}>
        <ChipGroup
          label={t('booking.availability.days')}
          options={WEEKDAYS.map((value) => ({ value, label: weekdayName(value, 'short') }))}
          selected={days}
          onPress={toggle}
        />
      </Field>
      <Button
        label={t('common.done')}
        disabled={days.length === 0}
        onPress={() => onDone(days, { from, to })}
      />
      {onRemove && (
        <Button
          small
          variant="plainDanger"
          label={t(
            days.some((day) => day !== weekday)
              ? 'booking.availability.removeTicked'
              : 'booking.availability.remove',
          )}
          onPress={() => onRemove(days)}
        />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(() => ({ step: { justifyContent: 'center', paddingHorizontal: 0 } }));
