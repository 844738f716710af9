/* A label is black on white in both themes. */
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
