.section {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-sm);
  padding-top: 14px;
  border-top: 1px solid var(--color-border);
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.item {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding-block: 10px;

  & + & {
    border-top: 1px solid var(--color-border);
  }
}
