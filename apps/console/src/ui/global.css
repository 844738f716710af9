@import '@fontsource/figtree/latin-400.css';
@import '@fontsource/figtree/latin-600.css';
@import '@fontsource/figtree/latin-700.css';
@import '@fontsource/noto-sans-telugu/telugu-400.css';
@import '@fontsource/noto-sans-telugu/telugu-600.css';

/* Library styles are in cascade layers, so the console's rules override them in any load order. */
@import '@mantine/core/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';
@import 'leaflet/dist/leaflet.css' layer(leaflet);

body {
  background: var(--color-background);
}

::selection {
  background: color-mix(in srgb, var(--color-primary) 26%, transparent);
}

input {
  text-overflow: ellipsis;
}

#root {
  height: 100dvh;
}

:where(a, button, [tabindex='0']):focus-visible {
  outline: 2px solid var(--focus-ring-color, var(--color-primary));
  outline-offset: 2px;
}

/* Containers receive focus only from scripts, to set where the next Tab starts. */
[tabindex='-1'] {
  outline: none;
}

/* Mantine marks a focused field only by the colour of its 1 px border. */
.mantine-Input-input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

/* Mantine's track of a switch that is off has too little contrast with the surface. */
.mantine-Switch-input:not(:checked, :disabled) + .mantine-Switch-track {
  background: var(--color-inputBorder);
}

/* Mantine's respectReducedMotion does not cover skeletons. */
@media (prefers-reduced-motion: reduce) {
  .mantine-Skeleton-root::after {
    animation: none;
  }
}
