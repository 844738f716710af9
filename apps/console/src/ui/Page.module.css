.content {
  container-type: inline-size;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 14px;
  padding: 20px clamp(16px, 1.7vw, 24px);
}

.results {
  position: relative;
  overflow-y: auto;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
  box-shadow: 0 1px 3px var(--color-shadow);
  /* Keeps a focused row clear of the sticky table header. */
  scroll-padding-block: 56px 32px;

  /* An empty or error state fills the page. */
  &:not(:has(table)) {
    flex: 1;
  }
}
