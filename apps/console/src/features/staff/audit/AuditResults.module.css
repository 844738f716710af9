.action {
  width: 200px;
}

.time {
  width: 176px;
}

@container (width < 900px) {
  .action {
    display: none;
  }
}
