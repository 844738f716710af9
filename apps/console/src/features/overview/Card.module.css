.card {
  /* Unlike `hidden`, this leaves a table's header sticky within the page. */
  overflow: clip;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
  box-shadow: 0 1px 3px var(--color-shadow);
}

.switch {
  background: var(--color-surfaceMuted);
}

.switchIndicator {
  background: var(--color-surface);
}

.switchLabel {
  padding-inline: 14px;
  color: var(--color-textMuted);
  font-size: var(--mantine-font-size-md);
  font-weight: 600;

  &[data-active] {
    color: var(--color-text);
  }
}
