.properties {
  margin: 0;

  > div {
    display: grid;
    grid-template-columns: 116px 1fr;
    gap: var(--mantine-spacing-md);
    padding-block: 9px;
    border-top: 1px solid var(--color-border);
  }

  dt {
    color: var(--color-textMuted);
  }

  dd {
    margin: 0;
    font-weight: 600;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}
