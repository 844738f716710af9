.map {
  height: 100%;
}

.accuracy {
  fill: var(--color-sos);
  fill-opacity: 0.15;
  stroke: var(--color-sos);
  stroke-width: 1px;
}

.pin {
  --pin-color: var(--color-textMuted);
  position: absolute;
  display: flex;
  padding: 6px;
  border: 3px solid var(--color-surface);
  border-radius: 50%;
  background: var(--pin-color);
  box-shadow: 0 2px 6px 2px var(--color-shadow);
  color: var(--color-surface);
  pointer-events: auto;
  translate: -50% -50%;

  &[data-status='Sent'] {
    --pin-color: var(--color-sos);
    color: var(--color-onHeader);
  }

  &[data-status='Acknowledged'] {
    --pin-color: var(--color-info);
  }

  &[aria-current='true'] {
    padding: 9px;
    box-shadow: 0 0 0 12px color-mix(in srgb, var(--pin-color) 18%, transparent);
  }
}
