.cards {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 14px;

  @container (width >= 1160px) {
    grid-template-columns: repeat(6, minmax(0, 1fr));
  }
}

.card {
  composes: card from './Card.module.css';
  padding: 14px 10px 14px 18px;
}

.value {
  font-size: var(--mantine-font-size-xl);
  font-weight: 700;
  line-height: 40px;
}

.unit,
.noValue {
  color: var(--color-textMuted);
  font-size: var(--mantine-font-size-md);
  font-weight: 400;
  line-height: 1;
}

.noValue {
  font-size: var(--mantine-font-size-lg);
  font-weight: 600;
}
