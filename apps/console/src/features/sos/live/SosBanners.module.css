.banner {
  --focus-ring-color: currentColor;
  /* Above dialogs and their backdrops, so that an open form never hides an alert. */
  z-index: var(--mantine-z-index-overlay);
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--mantine-spacing-md);
  min-height: 44px;
  padding: var(--mantine-spacing-sm) clamp(16px, 1.7vw, 24px);
  font-weight: 600;

  svg {
    flex: none;
  }
}

:root:has(.banner) {
  --sos-banners-height: 44px;
}

:root:has(.banner + .banner) {
  --sos-banners-height: 88px;
}

:root:has(.banner + .banner + .banner) {
  --sos-banners-height: 132px;
}

.newAlert {
  composes: banner;
  background: var(--color-sos);
  color: var(--color-onHeader);
}

.connectionLost {
  composes: banner;
  background: var(--color-warning);
  color: var(--color-surface);
}

.soundBlocked {
  composes: banner;
  background: var(--color-warningTint);
  color: var(--color-warning);
}

.action {
  flex: none;
  margin-left: auto;
  color: inherit;
  font: inherit;
  text-decoration: underline;
}
