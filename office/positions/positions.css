.position-field {
  --map-height: 15rem;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}
.position-field > .actions:empty {
  display: none;
}
