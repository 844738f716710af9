.name {
  width: 18%;
}

/* The median has the longest header. */
th.figure:nth-child(6) {
  width: 14%;
}

tr > :is(th, td).figure {
  font-variant-numeric: tabular-nums;
  text-align: right;

  &:last-child {
    padding-right: 18px;
  }
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 24px;
  border-radius: 4px;
  color: inherit;
  font: inherit;
  text-align: inherit;
  vertical-align: middle;

  &:hover,
  &[data-sorted='true'] {
    color: var(--color-text);
  }

  svg {
    flex: none;
  }

  .figure & {
    flex-direction: row-reverse;
  }
}

.count {
  display: inline-block;
  min-width: 38px;
  padding: 4px 10px;
  text-align: center;
}

a.count {
  border-radius: var(--mantine-radius-xl);
  font-weight: 700;
  text-decoration: none;

  &:hover {
    text-decoration: underline;
  }
}
