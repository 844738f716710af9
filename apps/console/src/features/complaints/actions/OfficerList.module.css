/* A fixed height keeps the dialog still while a search shortens the list. */
.viewport {
  display: grid;
  height: min(380px, 44dvh);
  overflow-y: auto;

  /* The rows scroll under the dialog's footer. */
  &:last-child {
    margin-bottom: calc(-1 * var(--mantine-spacing-xl));
  }

  & :is(label, input) {
    scroll-margin-block: 20px;
  }
}

.officer {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border: 1px solid transparent;
  border-radius: var(--mantine-radius-md);
  cursor: pointer;

  &:hover {
    background: var(--color-background);
  }

  &:has(:checked) {
    border-color: var(--color-primary);
  }
}

.identity {
  flex: 1;
  min-width: 0;
}

.workload {
  color: var(--color-textMuted);
  font-size: var(--mantine-font-size-sm);
  white-space: nowrap;
}
