.location {
  width: 23%;
  text-wrap: balance;
}

.status {
  width: max(124px, 14cqi);
}

.officer {
  width: 13%;
}

.due {
  width: max(122px, 13cqi);
}

@container (width < 720px) {
  .location {
    display: none;
  }
}

@container (width < 520px) {
  .officer {
    display: none;
  }

  .due {
    width: 90px;
  }
}

.assign {
  position: relative;
  z-index: 1;
  margin-left: -10px;
  padding: 9px 10px;
  border-radius: var(--mantine-radius-md);
  color: var(--color-primary);
  font-weight: 600;

  &:hover {
    background: var(--color-primaryTint);
  }
}

.overdue {
  color: var(--color-danger);
  font-weight: 600;
}
