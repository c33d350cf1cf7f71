import { useState, type ReactElement } from 'react';
import { systemDatePicker } from '../../device/ui/datePicker';
import type { SystemDatePickerProps } from '../../device/ui/datePicker.types';
import { MonthCalendar } from '../calendar/MonthCalendar';
import { Sheet } from '../overlays/Sheet';

/** Open while it is mounted. It is the system's own picker, where there is one. */
export function DatePicker({
  title,
  ...picker
}: SystemDatePickerProps & { title: string }): ReactElement {
  const { value, min, max, onPick, onClose } = picker;
  const { Dialog, Calendar } = systemDatePicker;
  const [month, setMonth] = useState(value);

  function choose(date: string): void {
    onPick(date);
    onClose();
  }

  if (Dialog) return <Dialog {...picker} />;
  if (Calendar) {
    // iOS reports every turn of its month wheel as a change, so the sheet stays until it is closed.
    return (
      <Sheet visible title={title} onClose={() => choose(value)}>
        <Calendar {...picker} />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={title} onClose={onClose}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        selected={value}
        min={min}
        max={max}
        onSelect={choose}
      />
    </Sheet>
  );
}
