.timeline {
  margin: 0;
  padding: 0;
  list-style: none;
}

.event {
  position: relative;
  padding-left: 26px;

  &::after {
    content: '';
    position: absolute;
    top: 4px;
    left: 0;
    width: 14px;
    height: 14px;
    border: 2px solid var(--color-inputBorder);
    border-radius: 50%;
    background: var(--color-surface);
  }

  &:first-child::after {
    border: none;
    background: var(--color-primary);
    box-shadow: 0 0 0 4px var(--color-primaryTint);
  }

  &:not(:last-child) {
    padding-bottom: var(--mantine-spacing-md);

    &::before {
      content: '';
      position: absolute;
      top: 12px;
      left: 6px;
      width: 2px;
      height: 100%;
      background: var(--color-border);
    }
  }
}

.heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--mantine-spacing-sm);
}

.time {
  color: var(--color-textMuted);
  font-size: var(--mantine-font-size-sm);
  white-space: nowrap;
}
