.frame {
  overflow-y: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);

  table :is(th, td) {
    height: 36px;
    padding-block: 5px;
  }

  table th {
    background: var(--color-background);
  }
}

.rowNumber {
  width: 84px;
}

.name {
  width: 170px;
}

.choice {
  width: 240px;
}
