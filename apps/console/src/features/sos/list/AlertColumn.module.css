.column {
  display: flex;
  flex: none;
  flex-direction: column;
  width: clamp(352px, 28vw, 400px);
}

.controls {
  display: grid;
  gap: var(--mantine-spacing-md);
  padding: 20px 20px 10px;
}

.results {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 10px;
  padding: 5px 20px 20px;
  overflow-y: auto;
}
