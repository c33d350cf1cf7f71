import type { ComponentType } from 'react';

/** Dates are `YYYY-MM-DD`. */
export interface SystemDatePickerProps {
  value: string;
  min?: string;
  max?: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

/** Android offers a whole dialog, iOS a calendar to put in a sheet, and a browser neither. */
export interface SystemDatePicker {
  Dialog?: ComponentType<SystemDatePickerProps>;
  Calendar?: ComponentType<SystemDatePickerProps>;
}
