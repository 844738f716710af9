.table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
  line-height: 1.3;

  th,
  td {
    padding: 8px;
    overflow-wrap: break-word;

    &:first-child {
      padding-left: 18px;
    }
  }

  th {
    position: sticky;
    z-index: 2;
    top: 0;
    height: 43px;
    border-bottom: 1px solid var(--color-border);
    background: var(--color-surface);
    color: var(--color-textMuted);
    font-weight: 600;
    text-align: left;
  }

  td {
    height: 59px;
    border-bottom: 1px solid var(--color-border);
  }

  &:last-child tr:last-child td {
    border-bottom: none;
  }
}

.table tr:has(.link) {
  position: relative;

  &:hover {
    background: var(--color-background);
  }

  &:has([aria-current='page'], :checked) {
    background: color-mix(in srgb, var(--color-primaryTint) 50%, var(--color-surface));
  }

  &:has([aria-current='page']) td:first-child {
    box-shadow: inset 3px 0 var(--color-primary);
  }
}

.link {
  display: block;
  color: inherit;
  text-decoration: none;

  /* Extends the link's target and focus ring over the whole row. */
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }

  &:focus-visible {
    outline: none;

    &::after {
      border-radius: var(--mantine-radius-md);
      outline: 2px solid var(--color-primary);
      outline-offset: -3px;
    }
  }
}
