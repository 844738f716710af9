.card {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
  overflow-y: auto;
  padding: 18px;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
  box-shadow: 0 1px 3px var(--color-shadow);
}

.mapFrame {
  display: grid;
  flex: 1;
  min-height: 320px;
}

.map {
  border-radius: var(--mantine-radius-md);
}
