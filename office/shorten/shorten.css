.shorten-days {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
}

.both-lines {
  --map-height: min(19rem, 70vw);
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}
/* A sample of the line that the figure measures. */
.both-lines .key::before {
  content: '';
  display: inline-block;
  width: 24px;
  margin-right: 6px;
  border-top: 1px solid;
  vertical-align: middle;
}
.both-lines .key.after::before {
  border-top-width: 5px;
}
