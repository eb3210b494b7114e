table.customers {
  table-layout: fixed;
  margin-top: -12px;
  overflow-wrap: anywhere;
}
.customers :is(th, td) {
  padding-block: 6px;
}
.customers tr > :first-child {
  width: 44px;
  padding: 0;
}
.customers thead :is(th, td) {
  position: sticky;
  top: 0;
  padding: 0;
  border: 0;
  background: var(--ground);
  box-shadow: inset 0 -2px var(--text);
}
.customers thead :is(:nth-child(2), :nth-child(3)):is(th) {
  width: 27%;
}
.customers thead button.plain {
  margin-left: -8px;
  padding-inline: 8px;
}
.customers tbody th a:not(:hover) {
  text-decoration-color: var(--rule);
}
.customers tbody th p {
  font-weight: 400;
}
.customers tbody tr:has(:checked) {
  background: var(--raised);
}

/* On a phone a row is a few short lines, and the column heads are a row of ways to sort. */
@media (width < 50rem) {
  table.customers,
  .customers :is(thead, tbody) {
    display: block;
    margin: 0;
  }
  .customers tr {
    position: relative;
    display: flex;
    flex-wrap: wrap;
    gap: 0 10px;
    padding: 6px 4px 6px 44px;
    border-bottom: 1px solid var(--rule);
    font-size: 0.875rem;
  }
  table.customers tr > :is(th, td):nth-child(n) {
    position: static;
    width: auto;
    padding: 0;
    border: 0;
    box-shadow: none;
  }
  table.customers tr > td:first-child:is(td) {
    position: absolute;
    inset: 0 auto auto 0;
  }
  .customers thead tr {
    flex-wrap: nowrap;
    gap: 0;
    padding-block: 0;
    overflow-x: auto;
    border-bottom: 2px solid var(--text);
    white-space: nowrap;
  }
  .customers thead button.plain {
    margin: 0;
    padding-inline: 6px;
  }
  .customers tbody tr > :is(:nth-child(2), :nth-child(3)) {
    min-width: 0;
    flex-basis: 100%;
  }
  .customers tbody th a {
    font-size: 1rem;
  }
  .customers tbody td:nth-child(3) {
    display: flex;
    flex-wrap: wrap;
    gap: 0 10px;
  }
  .customers tbody td:last-child {
    margin-left: auto;
    font-weight: 700;
  }
}

.customer-facts {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}
.section-title {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 8px 16px;
  margin-bottom: 4px;
  padding-bottom: 6px;
  border-bottom: 2px solid var(--text);
}
.rows.plans > li > :first-child {
  flex-basis: 20rem;
}
.plans button {
  padding-inline: 12px;
  font-size: 0.875rem;
}
