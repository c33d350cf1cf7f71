import { useState, type ReactElement } from 'react';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Sheet } from '../../components/overlays/Sheet';
import type { DatePickerProps } from './datePicker';

export function DatePicker({
  title,
  value,
  min,
  max,
  onPick,
  onClose,
}: DatePickerProps): ReactElement {
  const [month, setMonth] = useState(value);
  return (
    <Sheet visible title={title} onClose={onClose}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        selected={value}
        min={min}
        max={max}
        onSelect={(date) => {
          onPick(date);
          onClose();
        }}
      />
    </Sheet>
  );
}
