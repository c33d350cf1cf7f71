import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Sheet } from '../../components/overlays/Sheet';
import { currentLocale } from '../../i18n';
import { calendarDate } from '../../i18n/format';
import { useTheme } from '../../theme';

/** Open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  min?: string;
  max?: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

export function DatePicker({
  title,
  value,
  min,
  max,
  onPick,
  onClose,
}: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const shared = {
    value: dayjs(value).toDate(),
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
    onValueChange: (_: unknown, date: Date) => {
      onPick(calendarDate(date));
      if (Platform.OS === 'android') onClose();
    },
  };
  if (Platform.OS === 'android') return <DateTimePicker {...shared} onDismiss={onClose} />;
  // iOS reports every turn of its month wheel as a change, so the sheet stays until it is closed.
  return (
    <Sheet
      visible
      title={title}
      onClose={() => {
        onPick(value);
        onClose();
      }}
    >
      <DateTimePicker
        {...shared}
        display="inline"
        themeVariant="dark"
        accentColor={colors.accent}
        locale={currentLocale()}
      />
    </Sheet>
  );
}
