import { MAX_SEARCH_LENGTH } from '@civic/contract';
import { CloseButton, TextInput } from '@mantine/core';
import { useDebouncedCallback, useWindowEvent } from '@mantine/hooks';
import { MagnifyingGlassIcon } from '@phosphor-icons/react';
import { type ReactElement, useRef, useState } from 'react';

const DEBOUNCE_DELAY_MS = 400;
/** Leaves room for a complaint ID beside a panel at 1024 px. */
const SECTION_WIDTH_PX = 34;

interface SearchFieldProps {
  label: string;
  /** For a field that can become too narrow for `label`. */
  placeholder?: string;
  value: string | undefined;
  onChange: (value: string) => void;
}

/** Calls `onChange` after a pause in typing, on Enter and on blur. */
export function SearchField({ label, placeholder = label, value = '', onChange }: SearchFieldProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  // While the user types, the draft is shown instead of `value`, which is trimmed and lags behind.
  const [draft, setDraft] = useState<string | null>(null);
  const submitSearch = useDebouncedCallback(onChange, DEBOUNCE_DELAY_MS);
  useWindowEvent('popstate', () => setDraft(null));

  function editDraft(text: string): void {
    setDraft(text);
    submitSearch(text);
  }

  function commitDraft(): void {
    submitSearch.flush();
    setDraft(null);
  }

  function clearSearch(): void {
    editDraft('');
    submitSearch.flush();
    inputRef.current?.focus();
  }

  const text = draft ?? value;
  return (
    <TextInput
      ref={inputRef}
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      maxLength={MAX_SEARCH_LENGTH}
      flex="0 1 320px"
      leftSection={<MagnifyingGlassIcon />}
      leftSectionWidth={SECTION_WIDTH_PX}
      rightSectionWidth={SECTION_WIDTH_PX}
      rightSection={text !== '' && <CloseButton aria-label="Clear search" onClick={clearSearch} />}
      rightSectionPointerEvents="auto"
      value={text}
      onChange={(event) => editDraft(event.currentTarget.value)}
      onKeyDown={(event) => event.key === 'Enter' && submitSearch.flush()}
      onBlur={commitDraft}
    />
  );
}
