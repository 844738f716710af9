import { Input, Select, type SelectProps } from '@mantine/core';
import { type ComponentProps, type FocusEvent, type KeyboardEvent, type ReactElement, useState } from 'react';
import classes from './FilterSelect.module.css';
import { CARET } from './theme';

const CARET_PROPS = { rightSection: CARET, rightSectionWidth: 'clamp(26px, 5cqi, 34px)' };

const OPTION_CLASSES = { options: classes.options, option: classes.option };

/** A select whose options are found by typing. */
export function SearchSelect<Value extends string | number = string>(props: SelectProps<Value>): ReactElement {
  // Mantine sets aria-controls only if the list mounts before it opens, but 100 rows' hidden lists are slow to render.
  const [hasHadFocus, setHasHadFocus] = useState(false);

  function handleFocus(event: FocusEvent<HTMLInputElement>): void {
    setHasHadFocus(true);
    event.currentTarget.select();
  }

  return (
    <Select<Value>
      size="md"
      searchable
      selectFirstOptionOnChange
      openOnFocus={false}
      allowDeselect={false}
      nothingFoundMessage="No match"
      checkIconPosition="right"
      withScrollArea={false}
      classNames={OPTION_CLASSES}
      onFocus={handleFocus}
      onKeyDown={preventSubmitWhileOpen}
      {...CARET_PROPS}
      {...props}
      comboboxProps={{ shadow: 'md', keepMounted: hasHadFocus, ...props.comboboxProps }}
    />
  );
}

/** If no option matches the typed text, Enter would submit the enclosing form with the previous value. */
function preventSubmitWhileOpen(event: KeyboardEvent): void {
  if (event.key === 'Enter' && event.currentTarget.hasAttribute('data-expanded')) event.preventDefault();
}

interface FilterSelectProps<Value> {
  label: string;
  /** The label of the option that removes the filter. */
  resetLabel: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  /** Keeps the filter visible if `options` lack its `value`. */
  fallbackLabel?: string;
  onChange: (value: Value | undefined) => void;
}

export function FilterSelect<Value extends string | number>({
  label,
  resetLabel,
  options,
  value,
  fallbackLabel = String(value),
  onChange,
}: FilterSelectProps<Value>): ReactElement {
  const isUnlisted = value !== undefined && !options.some((option) => option.value === value);

  return (
    <SearchSelect<Value | ''>
      aria-label={label}
      placeholder={label}
      comboboxProps={{ width: 260, position: 'bottom-end' }}
      classNames={{ ...OPTION_CLASSES, input: classes.input }}
      data={[{ value: '', label: resetLabel }, ...options, ...(isUnlisted ? [{ value, label: fallbackLabel }] : [])]}
      value={value ?? null}
      onChange={(selectedValue) => onChange(options.find((option) => option.value === selectedValue)?.value)}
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
