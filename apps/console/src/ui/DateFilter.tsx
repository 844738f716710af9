import { addCityDays, formatCityDate, formatCityIsoDate, isOrderedDateRange, parseCityIsoDate } from '@civic/contract';
import { Button, Group, Input, Popover, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { type ReactElement, type SyntheticEvent, useState } from 'react';
import { useNow } from '../services';
import { FilterButton } from './FilterSelect';

/** The city's calendar days, as YYYY-MM-DD. Both are included. */
interface DateRange {
  from?: string;
  to?: string;
}

/** Without a maximum, a date field accepts years of six digits. */
const MAX_DATE = '9999-12-31';
const PRESETS = [
  { label: 'Today', dayCount: 1 },
  { label: 'Last 7 days', dayCount: 7 },
  { label: 'Last 30 days', dayCount: 30 },
];

interface DateFilterProps {
  /** What happened on those days. Example: "Registered". */
  eventLabel: string;
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateFilter({ eventLabel, value, onChange }: DateFilterProps): ReactElement {
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);

  function applyRange(range: DateRange): void {
    setIsOpen(false);
    onChange(range);
  }

  return (
    <Popover opened={isOpen} onChange={setIsOpen} trapFocus returnFocus position="bottom-end" shadow="md" width={372}>
      <Popover.Target>
        <FilterButton label="Date" valueLabel={formatDateRange(value, now)} onClick={() => setIsOpen(!isOpen)} />
      </Popover.Target>
      <Popover.Dropdown p="lg">
        <DateRangeForm eventLabel={eventLabel} value={value} onChange={applyRange} />
      </Popover.Dropdown>
    </Popover>
  );
}

function DateRangeForm({ eventLabel, value, onChange }: DateFilterProps): ReactElement {
  const now = useNow();
  const [from, setFrom] = useState(value.from);
  const [to, setTo] = useState(value.to);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isValid = isOrderedDateRange({ from, to });

  function applyPreset(dayCount: number): void {
    onChange({
      from: formatCityIsoDate(addCityDays(now, 1 - dayCount)),
      to: formatCityIsoDate(now),
    });
  }

  function submitRange(event: SyntheticEvent): void {
    event.preventDefault();
    setHasSubmitted(true);
    if (isValid) onChange({ from, to });
  }

  // The browser's validation stays on: only it can tell a half-typed date from an empty one.
  return (
    <Stack component="form" gap="lg" onSubmit={submitRange}>
      <Group gap="sm" grow preventGrowOverflow={false}>
        {PRESETS.map(({ label, dayCount }) => (
          <Button key={label} variant="light" size="sm" px="sm" onClick={() => applyPreset(dayCount)}>
            {label}
          </Button>
        ))}
      </Group>
      <SimpleGrid cols={2} spacing="sm">
        <TextInput
          type="date"
          label={`${eventLabel} from`}
          max={MAX_DATE}
          defaultValue={from}
          onChange={(event) => setFrom(event.currentTarget.value || undefined)}
        />
        <TextInput
          type="date"
          label={`${eventLabel} to`}
          max={MAX_DATE}
          defaultValue={to}
          error={hasSubmitted && !isValid}
          onChange={(event) => setTo(event.currentTarget.value || undefined)}
        />
      </SimpleGrid>
      {hasSubmitted && !isValid && (
        <Input.Error role="alert" size="md">
          The last day cannot be before the first.
        </Input.Error>
      )}
      <Group gap="sm" justify="flex-end">
        <Button variant="subtle" size="sm" onClick={() => onChange({ from: undefined, to: undefined })}>
          All dates
        </Button>
        <Button type="submit" size="sm">
          Apply
        </Button>
      </Group>
    </Stack>
  );
}

/** Examples: "5 Jan – 9 Jan", "5 Jan", "From 5 Jan", "Until 9 Jan". */
function formatDateRange({ from, to }: DateRange, now: Date): string | undefined {
  const [firstDay, lastDay] = [from, to].map((day) => day && formatCityDate(parseCityIsoDate(day), now, 'en'));
  if (firstDay === lastDay) return firstDay;
  if (firstDay && lastDay) return `${firstDay} – ${lastDay}`;
  return firstDay ? `From ${firstDay}` : `Until ${lastDay}`;
}
