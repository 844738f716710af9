.mapArea {
  position: relative;
  flex: 1;
  min-width: 0;
}

.overlay {
  position: absolute;
  z-index: 1;
  /* Clear of the map's scale and attribution. */
  inset: auto clamp(12px, 1.7vw, 24px) 28px;
  display: flex;
  max-height: 80%;
}

.details {
  display: grid;
  flex: 1;
  gap: 14px;
  padding: clamp(16px, 1.4vw, 20px);
  overflow-y: auto;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  box-shadow: 0 8px 32px 8px var(--color-shadow);
}
