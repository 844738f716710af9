.dropArea {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  padding: 10px 14px;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);

  &[data-empty='true'] {
    flex-direction: column;
    padding: 24px;
    border: 1.5px dashed var(--color-inputBorder);
    background: var(--color-background);
    text-align: center;
  }

  &[data-dragging='true'] {
    border-color: var(--color-primary);
    background: var(--color-primaryTint);
  }
}
