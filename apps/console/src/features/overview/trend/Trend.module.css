.chart {
  --chart-cursor-fill: var(--color-surfaceMuted);

  /* A click also focuses the chart. */
  :focus:not(:focus-visible) {
    outline: none;
  }
}

.table {
  max-height: 270px;
  overflow-y: auto;
  outline-offset: -2px;
  font-variant-numeric: tabular-nums;

  tbody td {
    height: 36px;
  }
}
