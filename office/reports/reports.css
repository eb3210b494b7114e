.report-tabs {
  display: flex;
  border-radius: 99px;
  background: var(--raised);
}
.report-tabs a {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 99px;
  font-weight: 700;
  text-decoration: none;
}
.report-tabs [aria-current='page'] {
  color: var(--ground);
  background: var(--text);
}
.range {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 200px));
  gap: 8px 12px;
}
.report-total {
  font-size: 1.5rem;
}
.bills,
.bill-lines {
  padding: 0;
  list-style: none;
}
.bill {
  border-top: 1px solid var(--rule);
}
button.bill-sum {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 11rem 7rem;
  gap: 0 16px;
  width: 100%;
  padding: 8px 0;
  border: 0;
  border-radius: 0;
  font-weight: 400;
  text-align: left;
  white-space: normal;
}
.bill-sum > :last-child {
  text-align: right;
}
.bill-lines li {
  display: grid;
  grid-template-columns: 10.5rem minmax(0, 1fr) auto;
  gap: 0 16px;
  align-items: center;
  padding: 4px 0;
}
.bill .bill-lines {
  margin-bottom: 8px;
  padding: 4px 12px;
  background: var(--raised);
}
.bill-lines .actions {
  justify-content: end;
}
.bill-lines .price {
  min-width: 7rem;
}
:is(.bill-lines, .yard-times) small {
  display: block;
  font-size: 0.875rem;
  font-weight: 400;
}
.person-total {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  padding-bottom: 4px;
  border-bottom: 2px solid var(--text);
}
.yard-times th a {
  display: inline-flex;
  align-items: center;
  min-width: 44px;
  min-height: 44px;
  margin-block: -10px;
}
.yard-times td:last-child {
  padding-right: 0;
  text-align: right;
}
@media (width < 40rem) {
  .report-tabs {
    flex: 1 0 100%;
  }
  .report-tabs a {
    flex: 1;
    padding: 0;
  }
  .range {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .range > :first-child {
    grid-column: span 2;
  }
  button.bill-sum {
    grid-template-columns: minmax(0, 1fr) auto;
  }
  .bill-sum > :first-child {
    grid-column: span 2;
  }
  .bill-lines li {
    grid-template-columns: auto minmax(0, 1fr);
  }
  .bill-lines .actions {
    grid-column: span 2;
  }
  .yard-times thead {
    display: none;
  }
  .yard-times tr {
    display: grid;
    grid-template-columns: repeat(4, auto);
    gap: 4px 8px;
    padding: 10px 0;
    border-top: 1px solid var(--rule);
  }
  .yard-times tr > :is(th, td) {
    padding: 0;
    border: 0;
  }
  .yard-times tr > :is(th, :last-child) {
    grid-column: span 4;
  }
  .yard-times [data-label]::before {
    content: attr(data-label);
    display: block;
    font-size: 0.875rem;
  }
}
.proof-business {
  margin-bottom: 12px;
  font-size: 1.125rem;
  font-weight: 800;
}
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
