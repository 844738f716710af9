.chart {
  --chart-cursor-fill: var(--color-surfaceMuted);

  /* A click also focuses the chart. */
  :focus:not(:focus-visible) {
    outline: none;
  }
}

/* The axis labels would keep the library's grey, which has too little contrast. */
.chart text {
  fill: var(--color-textMuted);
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
