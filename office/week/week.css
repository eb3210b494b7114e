.week-picker {
  display: flex;
}

.week-box {
  container-type: inline-size;
}
.week {
  table-layout: fixed;
  font-variant-numeric: tabular-nums;
}
.week :is(th, td) {
  padding: 4px 2px;
  vertical-align: top;
}
.week thead th:first-child {
  width: 14%;
}
.week thead th:not(:first-child) {
  padding-left: 12px;
}
.week thead th[aria-current] {
  border-bottom-width: 5px;
}
.week tbody th {
  padding-top: 12px;
}

.load {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 12px;
  padding: 8px 10px;
  border-radius: 12px;
  font-size: 0.875rem;
  text-decoration: none;
  color: var(--quiet);
}
.load > strong {
  display: flex;
  flex: 1 0 100%;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 4px;
  font-size: 1.2rem;
  font-weight: 800;
  color: var(--text);
}
a.load:hover,
.load.changed {
  background: var(--raised);
}
:is(a, .changed).load.overloaded {
  background: var(--danger-ground);
}
.load.overloaded,
.load.overloaded > strong {
  color: var(--danger);
}
.load .fill {
  flex: 1 0 100%;
  height: 6px;
  margin-block: 2px;
  border-radius: 3px;
  background: var(--rule);
}
.load .fill > span {
  display: block;
  height: 100%;
  border-radius: inherit;
  background: var(--text);
}
.load.overloaded .fill > span {
  background: var(--danger);
}

.was > span {
  white-space: nowrap;
}
.week-change .week {
  font-size: 0.875rem;
}
.week-change .week thead th:not(:first-child) {
  padding-left: 6px;
}
.week-change .week tbody th {
  padding-top: 8px;
}
.week-change .load {
  flex-direction: column;
  gap: 0;
  padding: 4px;
  border-radius: 8px;
  font-size: 0.75rem;
}
.week-change .load > strong {
  flex: none;
  font-size: 0.875rem;
}
.week-change .load:not(.changed, .overloaded) > strong {
  font-weight: 400;
}

/* In a narrow space each crew's name takes a line of its own, which leaves the width to the days. */
@container (max-width: 36rem) {
  .week tr {
    display: flex;
    flex-wrap: wrap;
  }
  .week :is(td, thead th) {
    flex: 1 1 0;
    min-width: 0;
    padding-inline: 1px;
  }
  .week thead th:first-child {
    display: none;
  }
  .week.week thead th:not(:first-child) {
    padding-left: 5px;
  }
  .week tbody th {
    flex: 1 0 100%;
    padding: 8px 5px 0;
    border: 0;
  }
  .load {
    flex-direction: column;
    gap: 0;
    padding: 4px;
    border-radius: 8px;
    font-size: 0.75rem;
    overflow-wrap: normal;
  }
  .load > strong,
  .load .fill {
    flex: none;
    font-size: 0.875rem;
  }
}
