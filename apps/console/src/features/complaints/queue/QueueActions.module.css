.button {
  flex-shrink: 0;
  padding-inline: 14px 16px;
}

@container (width < 640px) {
  .button {
    padding-inline: 11px;
  }

  .icon {
    margin: 0;
  }

  .label {
    display: none;
  }
}
