.page {
  display: grid;
  grid-template-columns: 6fr 5fr;
  min-height: 100%;
}

.hero {
  display: grid;
  grid-template-rows: 1fr auto;
  background: var(--color-header);
  color: var(--color-onHeader);
}

.heroText {
  display: grid;
  grid-template-rows: auto 1fr;
  align-items: center;
  padding: 40px 56px 0;
}

.headline {
  margin: 64px 0 var(--mantine-spacing-lg);
  font-size: clamp(var(--mantine-font-size-xl), 4vw, 4rem);
  font-weight: 700;
  line-height: 1.12;
}

.tagline {
  max-width: 24em;
  margin: 0;
  color: var(--color-onHeaderMuted);
  font-size: var(--mantine-h2-font-size);
}

.main {
  display: grid;
  place-items: center;
  padding: 40px;
  overflow-wrap: anywhere;
}
