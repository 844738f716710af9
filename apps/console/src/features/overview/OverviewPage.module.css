/* The padding replaces the page's, so that scrolling clips no shadow or focus ring. */
.scrollArea {
  position: relative;
  display: grid;
  grid-auto-rows: max-content;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  margin: 0 -12px -20px;
  padding: 0 12px 20px;
  overflow-y: auto;
  scroll-padding-block: 72px 32px;

  &[aria-busy='true'] {
    opacity: 0.6;
  }
}

/* The chart's row shrinks to the space that is left, so that its corners stay in view. */
.skeleton {
  composes: scrollArea;
  grid-template-rows: max-content minmax(0, 300px);
  overflow-y: hidden;
}
