.mark {
  flex: none;
  width: 10px;
  height: 10px;
  margin-left: auto;
  border-radius: 50%;
  background: var(--color-rating);
}

.menu {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-sm);
  max-height: min(640px, 90vh);
  padding: var(--mantine-spacing-md) var(--mantine-spacing-sm) var(--mantine-spacing-sm);
  border-color: var(--color-inputBorder);
  background: var(--color-surface);
}

.scrollArea {
  overflow-y: auto;
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.item {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;

  &:hover {
    background: var(--color-background);
  }

  &:focus-visible {
    outline-offset: -2px;
  }
}
