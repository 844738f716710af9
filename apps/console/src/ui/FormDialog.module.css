.fields {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-lg);

  /* Keeps a focused control clear of the footer. */
  * {
    scroll-margin-bottom: 96px;
  }
}

/* Stays in view while a long form scrolls. */
.footer {
  position: sticky;
  z-index: 3;
  bottom: 0;
  display: grid;
  gap: var(--mantine-spacing-md);
  margin: var(--mantine-spacing-xl) calc(-1 * var(--mantine-spacing-xl)) calc(-1 * var(--mantine-spacing-xl));
  padding: var(--mantine-spacing-lg) var(--mantine-spacing-xl);
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
}
