.frame {
  position: relative;
  flex: 1;
  min-height: 0;
}

.map {
  height: 100%;
  border-radius: var(--mantine-radius-md);
  box-shadow: 0 1px 3px var(--color-shadow);
}

.overlay {
  position: absolute;
  top: 10px;
  right: 10px;
  max-width: min(440px, 100% - 60px);
  border-radius: var(--mantine-radius-md);
  box-shadow: 0 1px 4px var(--color-shadow);
}

.summary {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  padding: 7px 14px;
  border-radius: inherit;
  background: var(--color-surface);
  font-weight: 600;
}

.overdueKey {
  color: var(--color-danger);

  &::before {
    content: '';
    display: inline-block;
    width: 10px;
    height: 10px;
    margin-right: 6px;
    border-radius: 50%;
    background: currentColor;
  }
}

.marker {
  position: absolute;
  display: grid;
  border-radius: 50%;
  box-shadow: 0 2px 6px 2px var(--color-shadow);
  cursor: pointer;
  pointer-events: auto;
  translate: -50% -50%;

  &:hover {
    scale: 1.08;
  }
}

.pin {
  composes: marker;
  --pin-color: var(--color-primary);
  padding: 6px;
  border: 3px solid var(--color-surface);
  background: var(--pin-color);
  color: var(--color-surface);

  &[data-overdue='true'] {
    --pin-color: var(--color-danger);
    border-radius: var(--mantine-radius-md);
  }

  &[aria-current='true'] {
    padding: 9px;
    box-shadow: 0 0 0 10px color-mix(in srgb, var(--pin-color) 24%, transparent);
  }
}

/* The ring shows the share of overdue complaints. */
.cluster {
  composes: marker;
  width: min(56px, 34px + var(--magnitude) * 5px);
  aspect-ratio: 1;
  padding: 5px;
  border: none;
  background: conic-gradient(var(--color-danger) calc(var(--overdue-fraction) * 100%), var(--color-primary) 0);

  span {
    display: grid;
    place-content: center;
    border-radius: 50%;
    background: var(--color-surface);
    color: var(--color-text);
    font-size: var(--mantine-font-size-sm);
    font-weight: 700;
  }
}

.clusterList {
  container-type: inline-size;
}
