.chart {
  --chart-cursor-fill: var(--color-surfaceMuted);

  /* The axis labels reach the edges of the chart. */
  :focus-visible {
    border-radius: 4px;
    outline-offset: 6px;
  }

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
