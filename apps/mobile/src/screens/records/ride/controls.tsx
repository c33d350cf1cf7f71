import { RECORD_LIMITS, shiftDate } from '@railside/domain/records';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Chip, Field, IconButton, NumberField, Row, Text, Touchable } from '../../../components';
import { feelName, FEELS } from '../../../components/records/labels';
import { useToday } from '../../../components/records/useToday';
import { DatePicker } from '../../../components/forms/DatePicker';
import { useTranslation } from '../../../i18n';
import { formatDate, formatDay } from '../../../i18n/format';
import type { RideFormResult, RideFormValues } from '../../../lib/journal/forms';
import { makeStyles } from '../../../theme';

const MINUTES_STEP = 5;

export interface RideControl {
  control: Control<RideFormValues, unknown, RideFormResult>;
}

export function WhenField({ control }: RideControl): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'rideDate' });
  const [picking, setPicking] = useState(false);
  const today = useToday();
  const recent = [today, shiftDate(today, -1, 'day')];
  const other = !recent.includes(field.value);
  const label = t('records.rideForm.when');
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {recent.map((date) => (
          <Chip
            key={date}
            role="radio"
            label={formatDay(date)}
            selected={field.value === date}
            onPress={() => field.onChange(date)}
          />
        ))}
        <Chip
          role="radio"
          icon="calendar-outline"
          label={other ? formatDate(field.value) : t('records.rideForm.otherDay')}
          selected={other}
          onPress={() => setPicking(true)}
        />
      </Row>
      {picking && (
        <DatePicker
          title={label}
          value={field.value}
          max={today}
          onPick={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

/** Steps by five for a gloved thumb, and can still be typed. */
export function MinutesField({ control }: RideControl): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'minutes' });
  const step = (by: number) => () => {
    const minutes = (field.value || 0) + by;
    field.onChange(minutes > 0 ? Math.min(minutes, RECORD_LIMITS.minutes) : null);
  };
  const styles = useStyles();
  const label = t('records.fields.minutes');
  return (
    <Field label={label}>
      <Row gap="sm" align="flex-start">
        <NumberField
          grow
          hideLabel
          selectTextOnFocus
          control={control}
          name="minutes"
          label={label}
        />
        <IconButton
          repeatable
          icon="remove"
          fill="field"
          style={styles.step}
          label={t('records.rideForm.shorter')}
          onPress={step(-MINUTES_STEP)}
        />
        <IconButton
          repeatable
          icon="add"
          fill="field"
          style={styles.step}
          label={t('records.rideForm.longer')}
          onPress={step(MINUTES_STEP)}
        />
      </Row>
    </Field>
  );
}

export function FeelField({ control }: RideControl): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'feel' });
  const styles = useStyles();
  const label = t('records.fields.feel');
  return (
    <Field label={label}>
      <Row gap="sm" role="radiogroup" aria-label={label}>
        {FEELS.map((feel) => {
          const chosen = field.value === feel;
          return (
            <Touchable
              key={feel}
              role="radio"
              aria-checked={chosen}
              aria-label={`${feelName(feel)}, ${t('records.ride.feelOf', { feel })}`}
              onPress={() => field.onChange(chosen ? null : feel)}
              style={[styles.feel, chosen && styles.chosen]}
            >
              <Text
                variant="headline"
                color={chosen ? 'inkOnLight' : 'accent'}
                maxFontSizeMultiplier={1.3}
              >
                {feel}
              </Text>
              <Text
                variant="caption"
                color={chosen ? 'secondaryOnLight' : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {feelName(feel)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  step: { width: size.glove, height: size.field, borderRadius: radius.field },
  feel: {
    flex: 1,
    minHeight: size.glove,
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  chosen: { backgroundColor: colors.ink },
}));
