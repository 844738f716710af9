.column {
  width: 42px;
}

.target {
  position: relative;
  z-index: 1;
  display: block;
  margin: -8px -8px -8px -18px;
  padding: 12px 8px 12px 18px;
  cursor: pointer;
  user-select: none;

  td & {
    padding-block: 20px;
  }
}

.bar {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: 10px 10px 10px 18px;
  border: 1px solid var(--color-primary);
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
  box-shadow: 0 2px 12px var(--color-shadow);
}
