.input {
  field-sizing: content;
  min-width: 84px;
  max-width: 200px;
  font-weight: 600;
  text-overflow: ellipsis;
  cursor: pointer;

  &:not(:focus) {
    border-color: var(--color-border);

    &::placeholder {
      color: var(--color-text);
    }
  }

  &:not(:placeholder-shown) {
    background: var(--color-primaryTint);
    color: var(--color-primary);
  }
}

.option[data-combobox-selected] {
  color: var(--color-onPrimary);
}

.options {
  max-height: 320px;
  overflow-y: auto;
}
