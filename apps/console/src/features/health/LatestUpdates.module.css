.resident {
  width: max(140px, 18cqi);
}

.area {
  width: 24%;
  text-wrap: balance;
}

.updated {
  width: max(140px, 16cqi);
}

@container (width < 720px) {
  .area {
    display: none;
  }
}

@container (width < 520px) {
  .updated {
    display: none;
  }
}
