.facts {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: var(--mantine-spacing-sm) var(--mantine-spacing-xl);
  margin: 0;
  padding-block: 14px;
  border-block: 1px solid var(--color-border);

  dt {
    color: var(--color-textMuted);
  }

  dd {
    margin: 0;
    font-weight: 600;
    overflow-wrap: anywhere;
  }
}
