.skipButton {
  position: fixed;
  z-index: 1;
  top: 20px;
  left: 12px;
  --focus-ring-color: var(--color-onHeader);

  &:not(:focus) {
    clip-path: inset(50%);
  }
}
