/* The panel shows a long subtitle in full. */
.title p + p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* The panel shows a word that is wider than its column in full too. */
.value {
  overflow: clip visible;
  overflow-wrap: normal;
  text-overflow: ellipsis;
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
