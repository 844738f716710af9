import { Input, Select } from '@mantine/core';
import { CaretDownIcon } from '@phosphor-icons/react';
import type { ComponentProps, ReactElement } from 'react';
import { getColor } from './cssVariables';
import classes from './FilterSelect.module.css';

const CARET_PROPS = {
  rightSection: <CaretDownIcon size={14} weight="bold" color={getColor('text')} />,
  rightSectionWidth: 34,
};

interface FilterSelectProps<Value> {
  label: string;
  /** The label of the option that removes the filter. */
  resetLabel: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterSelect<Value extends string | number>({
  label,
  resetLabel,
  options,
  value,
  onChange,
}: FilterSelectProps<Value>): ReactElement {
  return (
    <Select<Value | ''>
      aria-label={label}
      placeholder={label}
      size="md"
      searchable
      selectFirstOptionOnChange
      allowDeselect={false}
      nothingFoundMessage="No match"
      checkIconPosition="right"
      withScrollArea={false}
      comboboxProps={{ width: 260, position: 'bottom-end', shadow: 'md' }}
      classNames={{ input: classes.input, options: classes.options, option: classes.option }}
      {...CARET_PROPS}
      data={[{ value: '', label: resetLabel }, ...options]}
      value={value ?? null}
      onChange={(selectedValue) => onChange(options.find((option) => option.value === selectedValue)?.value)}
      onFocus={(event) => event.currentTarget.select()}
    />
  );
}

interface FilterButtonProps extends ComponentProps<'button'> {
  label: string;
  /** Undefined while the filter is not set. */
  valueLabel: string | undefined;
}

/** Looks like a `FilterSelect`, for a filter that opens its own popover. */
export function FilterButton({ label, valueLabel, ...buttonProps }: FilterButtonProps): ReactElement {
  return (
    <Input
      {...buttonProps}
      {...CARET_PROPS}
      component="button"
      type="button"
      size="md"
      aria-label={valueLabel && `${label}: ${valueLabel}`}
      data-empty={valueLabel === undefined}
      classNames={{ input: classes.input }}
    >
      {valueLabel ?? label}
    </Input>
  );
}
