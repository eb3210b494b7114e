.slots .choice {
  padding-block: 6px;
}
.slots .choice .quiet {
  white-space: nowrap;
}
