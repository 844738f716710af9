.input {
  field-sizing: content;
  min-width: 68px;
  max-width: 200px;
  padding-left: clamp(10px, 2cqi, 14px);
  font-weight: 600;
  text-overflow: ellipsis;
  cursor: pointer;

  &:not(:focus) {
    border-color: var(--color-border);

    &::placeholder {
      color: var(--color-text);
    }
  }

  &:is(button) {
    max-width: none;
    white-space: nowrap;
  }

  &:not(:placeholder-shown, [data-empty='true']) {
    background: var(--color-primaryTint);
    color: var(--color-primary);
  }
}

.option[data-combobox-selected] {
  color: var(--color-onPrimary);
}

.options {
  max-height: min(320px, 32dvh);
  overflow-y: auto;
}
