.chips {
  display: flex;
  flex-wrap: wrap;
  gap: clamp(4px, 1cqi, 8px);
}

.chip {
  padding: 8px clamp(10px, 2cqi, 15px);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-xl);
  background: var(--color-surface);
  color: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;

  &:hover {
    border-color: var(--color-inputBorder);
  }

  &[aria-current='true'] {
    border-color: var(--color-text);
    background: var(--color-text);
    color: var(--color-surface);
  }
}
