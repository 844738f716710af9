.controls {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-lg);
  height: 100dvh;
  padding: 0 20px 20px;
  overflow-y: auto;
  border-right: 1px solid var(--color-border);
  background: var(--color-surface);
}

.logo {
  margin-inline: -20px;
  padding: 20px;
  background: var(--color-header);
}

/* The measures are those of the common A4 sticker sheet with 2 × 4 labels. */
.sheet {
  display: grid;
  grid-template-columns: auto auto;
  place-content: start center;
  column-gap: 2.5mm;
  width: 210mm;
  padding-top: 13.1mm;
  background: white;
  break-inside: avoid;

  & + & {
    break-before: page;
  }
}

@media screen {
  .page {
    display: grid;
    grid-template-columns: 320px 1fr;
  }

  .sheets {
    display: grid;
    place-content: center;
    gap: var(--mantine-spacing-xl);
    padding: var(--mantine-spacing-xl);
  }

  .sheet,
  .skeleton {
    width: 210mm;
    height: 297mm;
    box-shadow: 0 1px 6px var(--color-shadow);
    zoom: 0.75;
  }
}

@page binLabels {
  size: A4;
  margin: 0;
}

@media print {
  .controls {
    display: none;
  }

  :root:has(.page) {
    color-scheme: light;

    body {
      background: white;
      page: binLabels;
    }
  }
}
