.cards {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) clamp(250px, 28cqi, 340px);
  align-items: start;
  gap: 14px;
  min-height: 0;
}

.card {
  display: flex;
  flex-direction: column;
  max-height: 100%;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
  box-shadow: 0 1px 3px var(--color-shadow);
}

.rows {
  position: relative;
  overflow-y: auto;
  /* Keeps a focused row clear of the sticky table header. */
  scroll-padding-top: 56px;
}

.rows .amount {
  width: 160px;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.rows .bar {
  width: 40%;
  padding-left: 24px;
}

.actions {
  width: 104px;
}

@container (width < 900px) {
  .bar {
    display: none;
  }
}
