import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { currentLocale } from '../../i18n';
import { calendarDate } from '../../i18n/format';
import { useTheme } from '../../theme';
import type { SystemDatePicker, SystemDatePickerProps } from './datePicker.types';

function datesOf({ value, min, max }: SystemDatePickerProps) {
  return {
    value: dayjs(value).toDate(),
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
  };
}

function AndroidDialog(props: SystemDatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...datesOf(props)}
      onValueChange={(_: unknown, date: Date) => {
        props.onPick(calendarDate(date));
        props.onClose();
      }}
      onDismiss={props.onClose}
    />
  );
}

function IosCalendar(props: SystemDatePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <DateTimePicker
      {...datesOf(props)}
      onValueChange={(_: unknown, date: Date) => props.onPick(calendarDate(date))}
      display="inline"
      themeVariant="dark"
      accentColor={colors.accent}
      locale={currentLocale()}
    />
  );
}

export const systemDatePicker: SystemDatePicker =
  Platform.OS === 'android' ? { Dialog: AndroidDialog } : { Calendar: IosCalendar };
