import type { SystemDatePicker } from './datePicker.types';

export const systemDatePicker: SystemDatePicker = {};
