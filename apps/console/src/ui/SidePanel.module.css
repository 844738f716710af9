.panel {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  width: clamp(350px, 27vw, 480px);
  border-left: 1px solid var(--color-border);
  background: var(--color-surface);
}

.header {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: var(--mantine-spacing-sm);
  padding: 20px 16px 10px 20px;
  overflow-wrap: anywhere;
}

.body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 14px;
  padding: 4px 20px 20px;
  overflow-y: auto;
}

.footer {
  display: flex;
  gap: var(--mantine-spacing-sm);
  padding: 14px 20px;
  border-top: 1px solid var(--color-border);

  &:empty {
    display: none;
  }
}
