.badge {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  padding: 3px 10px;
  border-radius: var(--mantine-radius-xl);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  white-space: nowrap;
  vertical-align: middle;
}
