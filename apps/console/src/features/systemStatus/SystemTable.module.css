.state {
  width: 156px;
}

.lastSuccess {
  width: 17cqi;

  @container (width < 600px) {
    display: none;
  }
}

.lastFailure {
  width: 25cqi;

  @container (width < 900px) {
    width: 20cqi;
  }

  @container (width < 700px) {
    display: none;
  }
}

.deliveries {
  width: 17cqi;

  @container (width < 480px) {
    display: none;
  }
}

.tile {
  @container (width < 900px) {
    display: none;
  }
}
