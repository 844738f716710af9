.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(156px, 1fr));
  gap: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  margin: 0;
  padding-top: 14px;
  border-top: 1px solid var(--color-border);

  dt {
    color: var(--color-textMuted);
    font-size: var(--mantine-font-size-sm);
  }

  dd {
    margin: 0;
    font-size: var(--mantine-font-size-lg);
    font-weight: 600;
    overflow-wrap: anywhere;
    text-wrap: balance;
  }
}
