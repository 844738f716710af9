import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { ReactElement } from 'react';
import type { DatePickerProps, DatePickerService } from '../../src/device/datePicker';
import { ChipGroup } from '../../src/ui/Chip';
import { Sheet } from '../../src/ui/Sheet';

const DAY_COUNT = 15;

/** Offers the last DAY_COUNT allowed dates as radio buttons, newest first. */
export const fakeDatePicker: DatePickerService = { DatePicker };

function DatePicker({ title, initialDate, minDate, maxDate, onSelect, onCancel }: DatePickerProps): ReactElement {
  const options = Array.from({ length: DAY_COUNT }, (_day, index) => subDays(parseISO(maxDate), index))
    .map((date) => formatISO(date, { representation: 'date' }))
    .filter((date) => date >= minDate)
    .map((date) => ({ value: date, label: date }));

  return (
    <Sheet title={title} onClose={onCancel}>
      <ChipGroup label={title} options={options} value={initialDate} onChange={onSelect} />
    </Sheet>
  );
}
