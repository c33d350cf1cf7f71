import { useState, type ReactElement } from 'react';
import { DatePicker } from './DatePicker';
import { useTranslation } from '../../i18n';
import { calendarDate, formatDate } from '../../i18n/format';
import { makeStyles } from '../../theme';
import { IconButton } from '../controls/Button';
import { Field, type FieldProps } from './Field';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Layout';
import { Text } from '../display/Text';
import { Touchable } from '../controls/Touchable';

/** Dates are `YYYY-MM-DD`. An `optional` one can be cleared, to null. */
export interface DateInputProps extends FieldProps {
  value: string | null | undefined;
  onChange: (date: string | null) => void;
  min?: string;
  max?: string;
}

export function DateInput({ value, onChange, min, max, ...field }: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const shown = value ? formatDate(value) : t('common.pickDate');
  return (
    <Field {...field}>
      <Row gap="xs" style={styles.box}>
        <Touchable
          aria-label={`${field.label}: ${shown}`}
          onPress={() => setOpen(true)}
          style={styles.button}
        >
          <Icon name="calendar-outline" />
          <Text color={value ? 'ink' : 'secondary'} style={styles.value}>
            {shown}
          </Text>
        </Touchable>
        {field.optional && !!value && (
          <IconButton
            icon="close"
            color="secondary"
            label={t('common.clear', { label: field.label })}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {open && (
        <DatePicker
          title={field.label}
          value={value || (min ?? calendarDate())}
          min={min}
          max={max}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  box: { borderRadius: radius.field, backgroundColor: colors.field },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.field,
    paddingHorizontal: space.gap,
  },
  value: { flex: 1 },
}));
