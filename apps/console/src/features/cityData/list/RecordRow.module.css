/* The panel shows a long subtitle in full. */
.title p + p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.primary,
.secondary {
  width: max(116px, 21cqi);
}

.status {
  width: 116px;
}

@container (width < 720px) {
  .secondary {
    display: none;
  }
}
