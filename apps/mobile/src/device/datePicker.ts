import type { ComponentType } from 'react';

/** Every date is a calendar date in the form YYYY-MM-DD. */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  minDate: string;
  maxDate: string;
  onSelect: (date: string) => void;
  onCancel: () => void;
}

export interface DatePickerService {
  /** A modal that is open while it is mounted. Unmount it after `onSelect` or `onCancel`. */
  DatePicker: ComponentType<DatePickerProps>;
}
