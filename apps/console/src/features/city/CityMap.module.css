.map {
  /* Keeps Leaflet's z-index values, which reach 1000, below dialogs. */
  isolation: isolate;
  background: var(--color-mapLand);
  font: inherit;
  font-size: 11px;

  :global(.leaflet-bar) {
    overflow: hidden;
    border: none;
    border-radius: 10px;
    box-shadow: 0 1px 4px var(--color-shadow);

    a {
      width: 26px;
      height: 26px;
      border-color: var(--color-border);
      outline-offset: -3px;
      background: var(--color-surface);
      color: var(--color-text);
      font: 400 18px/26px var(--mantine-font-family);
    }
  }

  :global(.leaflet-control-attribution) {
    padding: 1px 10px 1px 8px;
    border-top-left-radius: 8px;
    background: var(--color-surfaceMuted);
    color: var(--color-textMuted);
    font-size: 10px;

    a {
      color: inherit;
      text-decoration: underline;
    }
  }

  :global(.leaflet-control-scale-line) {
    margin-left: 5px;
    border-width: 1px;
    border-color: var(--color-inputBorder);
    background: var(--color-mapLand);
    color: var(--color-textMuted);
    font-size: 10px;
    text-shadow: none;
  }
}

.inset {
  height: 190px;
  border-radius: var(--mantine-radius-md);
}

.area {
  fill: color-mix(in srgb, var(--color-mapBoundary) 40%, var(--color-mapLand));
  fill-opacity: 1;
  stroke: none;
}

.nearestArea {
  composes: area;
  fill: var(--color-mapSelection);
}

.wardFill {
  fill: color-mix(in srgb, var(--color-mapSelection) 70%, var(--color-mapLand));
  fill-opacity: 1;
  stroke: none;
}

.wardOutline {
  fill: none;
  stroke: var(--color-primary);
  stroke-opacity: 0.3;
  stroke-width: 1px;
}

.wardLabel {
  position: absolute;
  padding: 0 5px;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-surface);
  color: var(--color-primary);
  font-size: 10px;
  font-weight: 700;
  white-space: nowrap;
  translate: -50% -50%;
}

.beach {
  stroke: var(--color-mapBeach);
  stroke-width: 22px;
}

.sea {
  fill: var(--color-mapSea);
  fill-opacity: 1;
  stroke: var(--color-mapBoundary);
  stroke-width: 2px;
}

.areaLabel {
  position: absolute;
  display: grid;
  justify-items: center;
  color: var(--color-textMuted);
  font-weight: 600;
  /* A halo keeps the name readable where a ward's outline crosses it. */
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--color-mapLand);
  white-space: nowrap;
  translate: -50% -50%;

  &::before {
    content: '';
    width: 9px;
    height: 9px;
    border: 2px solid var(--color-mapBoundary);
    border-radius: 50%;
    background: var(--color-inputBorder);
  }
}

.pin {
  position: absolute;
  display: flex;
  padding: 6px;
  border: 3px solid var(--color-surface);
  border-radius: 50%;
  background: var(--color-primary);
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--color-primary) 16%, transparent);
  color: var(--color-onPrimary);
  translate: -50% -50%;
}
