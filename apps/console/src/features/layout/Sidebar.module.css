.sidebar {
  --focus-ring-color: var(--color-onHeader);
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  width: clamp(196px, 15vw, 216px);
  padding: 20px var(--mantine-spacing-md) 14px;
  overflow-y: auto;
  background: var(--color-header);
  color: var(--color-onHeaderMuted);
}

.logo {
  padding: 0 var(--mantine-spacing-sm) 22px;
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}

.item {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  /* Shrinks so that an administrator's items fit the browser window of a 768 px screen. */
  min-height: clamp(32px, (100dvh - 204px) / 12, 42px);
  padding: 0 var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-md);
  color: inherit;
  font-weight: 600;
  text-decoration: none;

  &:hover,
  &[aria-expanded='true'],
  &[aria-current='page'] {
    background: var(--color-headerControl);
    color: var(--color-onHeader);
  }
}

.official {
  margin: var(--mantine-spacing-md) var(--mantine-spacing-md) var(--mantine-spacing-sm);
  padding-top: var(--mantine-spacing-lg);
  border-top: 1px solid var(--color-headerControl);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;
}

.name {
  color: var(--color-onHeader);
  font-size: var(--mantine-font-size-md);
  font-weight: 600;
}

.accountActions {
  display: grid;
  grid-template-columns: 1fr auto;
}
