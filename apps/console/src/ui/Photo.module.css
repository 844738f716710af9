.gallery {
  display: flex;
  gap: var(--mantine-spacing-sm);
}

.thumbnail {
  position: relative;
  flex: 1;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surfaceMuted);
  object-fit: cover;
  cursor: zoom-in;

  &:only-child {
    aspect-ratio: 2;
  }
}

.caption {
  position: absolute;
  bottom: 6px;
  left: 6px;
  padding: 1px 8px;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-mediaControl);
  color: var(--color-onMedia);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.enlarged {
  height: 64dvh;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--color-media);
  object-fit: contain;
}

.image {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: inherit;
}

.fallback {
  display: grid;
  place-content: center;
  justify-items: center;
  height: 100%;
  background: var(--color-surfaceMuted);
  color: var(--color-textMuted);
  font-size: var(--mantine-font-size-sm);
  text-align: center;
}
