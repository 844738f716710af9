.viewport {
  position: relative;
  max-height: max(200px, 100dvh - 440px);
  overflow-y: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
  /* Keeps a focused field clear of the sticky table header. */
  scroll-padding-block: 56px 12px;
}

.officer {
  width: 30%;
}

.note {
  width: 29%;
}

.result {
  width: 46%;
}

.workloads {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  font-size: var(--mantine-font-size-sm);
  list-style: none;

  li {
    padding: 3px 10px;
    border-radius: var(--mantine-radius-xl);
    background: var(--color-surfaceMuted);
  }
}
