.proof-facts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 32px;
}
.proof-facts dd {
  font-weight: 700;
}
.proof-phases {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 20px;
}
.proof-phases h3 {
  margin-bottom: 8px;
  padding-bottom: 4px;
  border-bottom: 4px solid var(--text);
}
.proof-photos {
  display: grid;
  gap: 8px;
}
.proof-photos figure {
  min-width: 0;
  break-inside: avoid;
}
/* Nothing is cropped, since the edge of a yard may be what is disputed. */
.proof-photos :is(img, p) {
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: contain;
  text-align: center;
  background: var(--raised);
}
.proof-photos figcaption {
  font-size: 0.75rem;
}
