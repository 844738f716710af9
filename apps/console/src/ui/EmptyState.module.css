.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--mantine-spacing-sm);
  height: 100%;
  padding: 48px var(--mantine-spacing-xl);
  text-align: center;
  text-wrap: balance;
}

.circle {
  display: grid;
  flex-shrink: 0;
  place-content: center;
  width: 140px;
  height: 140px;
  margin-bottom: var(--mantine-spacing-md);
  border-radius: 50%;
}

.card {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  width: 184px;
  padding: var(--mantine-spacing-md);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  box-shadow: 0 8px 20px var(--color-shadow);
  rotate: -4deg;
}

.lines {
  display: grid;
  flex: 1;
  gap: var(--mantine-spacing-sm);

  &::before,
  &::after {
    content: '';
    height: 9px;
    border-radius: var(--mantine-radius-xl);
    background: var(--color-border);
  }

  &::after {
    width: 60%;
  }
}
