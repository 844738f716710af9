.list {
  display: grid;
  gap: 10px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.card {
  --selection-color: var(--color-primary);
  display: flex;
  gap: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-lg);
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
  box-shadow: 0 1px 3px var(--color-shadow);
  color: inherit;
  text-decoration: none;

  &[data-status='Sent'] {
    --selection-color: var(--color-sos);
  }

  &:hover {
    box-shadow: 0 0 0 1px var(--color-inputBorder);
  }

  &[aria-current='page'] {
    box-shadow: 0 0 0 2px var(--selection-color);
  }
}

.summary {
  flex: 1;
  min-width: 0;
}

.reference {
  display: inline-block;
  overflow-wrap: anywhere;
}
