.department {
  width: 15%;
}

.wards {
  width: 16%;
}

.permissions {
  width: 22%;
}

.tasks {
  width: 100px;
}

.state {
  width: 136px;
}

@container (width < 900px) {
  .department {
    display: none;
  }
}

@container (width < 680px) {
  .wards,
  .permissions {
    display: none;
  }
}
