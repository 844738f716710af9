/* The measures are those of the common A4 sticker sheet with 2 × 4 labels. Labels are black on white in both themes. */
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

.label {
  display: grid;
  grid-template: 47mm 1fr / 47mm minmax(0, 1fr);
  align-items: center;
  width: 99.1mm;
  height: 67.7mm;
  margin: 0;
  padding: 1.5mm 3mm 2mm 1mm;
  /* A cutting guide for plain paper. */
  border: 0.2mm solid silver;
  border-radius: 2.5mm;
  background: white;
  color: black;
  font-size: 3.6mm;
  line-height: 1.55;
}

.code {
  width: 100%;
  height: 100%;
}

.city {
  display: flex;
  align-items: center;
  gap: 1.5mm;
  margin-bottom: 3mm;
  font-size: 4mm;
  font-weight: 600;
}

.number {
  font-size: clamp(5mm, 70mm / var(--character-count), 13mm);
  font-weight: 700;
  line-height: 1.15;
  overflow-wrap: anywhere;
}

.callToAction {
  grid-column: span 2;
  align-self: start;
  margin-left: 2mm;
  padding-top: 2.5mm;
  border-top: 0.4mm solid black;
  text-align: center;

  b {
    font-weight: 600;
  }
}

.labelPreview {
  display: grid;
  justify-content: center;
  zoom: 0.82;

  @media (width >= 1440px) {
    zoom: 0.92;
  }
}

.sheetPreview {
  flex: none;
  border: 1px solid var(--color-border);
  box-shadow: 0 1px 3px var(--color-shadow);

  .sheet {
    height: 297mm;
    zoom: 0.4;
  }
}

.printout {
  display: none;
  page: binLabels;
}

@page binLabels {
  size: A4;
  margin: 0;
}

@media print {
  .printout {
    display: block;
  }

  :root:has(.printout) {
    color-scheme: light;

    body {
      /* The open dialog's scroll lock is important too, and would clip the printout to one page. */
      overflow: visible !important;
      background: white;

      > :not(.printout) {
        display: none;
      }
    }
  }
}
