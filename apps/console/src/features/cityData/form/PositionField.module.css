.picker {
  position: relative;
}

.map {
  height: clamp(180px, 28vh, 300px);
  border-radius: var(--mantine-radius-md);
  cursor: crosshair;
}

.keyboardGuide {
  position: absolute;
  inset: 0;
  display: none;
  place-items: center;
  pointer-events: none;

  span {
    position: absolute;
    top: 10px;
    padding: 4px 12px;
    border-radius: var(--mantine-radius-xl);
    background: var(--color-surface);
    box-shadow: 0 1px 4px var(--color-shadow);
    font-size: var(--mantine-font-size-sm);
  }
}

.map:focus-visible + .keyboardGuide {
  display: grid;
}
