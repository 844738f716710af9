.count {
  min-width: 20px;
  margin-left: auto;
  padding: 0 5px;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-sos);
  color: var(--color-onHeader);
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
  line-height: 20px;
  text-align: center;
}
