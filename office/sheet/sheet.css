/* The Sheet page. */
.sheet-start {
  display: grid;
  justify-items: start;
  gap: 16px;
  max-width: 40rem;
  padding-block: 16px;
}
.sheet-name {
  font-weight: 700;
}
.sheet-name ~ .actions [aria-pressed='true'] {
  color: var(--ground);
  background: var(--text);
}

.sheet-steps,
.sheet-steps > section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.sheet-steps {
  gap: 20px;
}
.sheet-steps summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 10px;
  min-height: 44px;
  padding-block: 6px;
  list-style: none;
  cursor: pointer;
}
.sheet-steps summary::before {
  content: '';
  width: 9px;
  height: 9px;
  margin-inline: 4px 6px;
  border: solid;
  border-width: 0 3px 3px 0;
  rotate: -45deg;
}
.sheet-steps [open] > summary::before {
  rotate: 45deg;
}

.sheet-clipped {
  flex: 1 1 0;
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
}
.sheet-columns > .field {
  max-width: 32rem;
}
.sheet-columns > :not(summary) {
  margin-top: 12px;
}
.sheet-columns tbody :is(th, td) {
  padding-block: 4px;
}
.sheet-columns tbody th {
  width: 22%;
}
.sheet-columns td:last-child {
  width: 1%;
  padding-right: 0;
  white-space: nowrap;
}
.sheet-source {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 16px;
  padding-block: 2px;
}
.sheet-source select {
  flex: 0 1 15rem;
  width: 0;
}
.sheet-source span {
  flex: 1 1 12rem;
  overflow-wrap: anywhere;
}

.sheet-unused,
.sheet-list {
  padding: 0;
  list-style: none;
}
.sheet-unused {
  columns: 18rem;
}
.sheet-unused li {
  padding-block: 2px;
  break-inside: avoid;
}
.sheet-list > li {
  border-bottom: 1px solid var(--rule);
}
.sheet-list > li > p {
  padding-block: 8px;
}
.sheet-question {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 24px;
  padding-block: 6px;
}
.sheet-question:has(.choice:nth-of-type(3)) p {
  flex-basis: 100%;
}
.sheet-list-start > .field {
  max-width: 26rem;
}
.sheet-stops {
  padding: 0 0 10px 29px;
}
.sheet-stops .sheet-list > li {
  border: 0;
  display: flex;
  align-items: baseline;
  gap: 12px;
  padding-block: 4px;
}
.sheet-stops .chip {
  flex: none;
  justify-content: center;
  min-width: 4.5rem;
}

.sheet-foot {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: 8px;
  padding-block: 12px;
  border-top: 2px solid var(--text);
  font-weight: 700;
  background: var(--ground);
}

@media (max-width: 40rem) {
  :is(.sheet-steps, .sheet-foot) :is(p, div).grow {
    flex-basis: 100%;
  }
  .sheet-stops {
    padding-left: 0;
  }
  .sheet-columns thead {
    display: none;
  }
  .sheet-columns tbody tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    border-bottom: 1px solid var(--rule);
  }
  .sheet-columns tbody tr > :is(th, td):nth-child(n) {
    width: auto;
    border: 0;
  }
  .sheet-columns tbody th {
    grid-column: span 2;
  }
}
