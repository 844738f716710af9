.reporter {
  display: flex;
  justify-content: space-between;
  gap: var(--mantine-spacing-md);
  padding-block: var(--mantine-spacing-md);
  border-block: 1px solid var(--color-border);
  overflow-wrap: anywhere;
}

.mobile {
  display: flex;
  flex-shrink: 0;
  align-items: center;
  gap: 6px;
  font-weight: 600;
}
