.notice {
  display: flex;
  gap: 10px;
  padding: 10px 14px;
  border-radius: var(--mantine-radius-md);
}

.icon {
  margin-top: 2px;
}

.content {
  flex: 1;
  min-width: 0;
}

.title {
  font-weight: 600;
}

.message {
  color: var(--color-text);
}

.action {
  align-self: center;
}
