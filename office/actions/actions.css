/* On a laptop, a long form has its preview beside it. */
@media (width >= 70rem) {
  dialog.wide:has(.change-form) {
    width: 66rem;
  }
  dialog.wide form:has(> .change-form) {
    grid-template-columns: minmax(0, 1fr) 22rem;
    column-gap: 24px;
  }
  dialog.wide .change-form ~ .consequences {
    position: sticky;
    top: 0;
    align-self: start;
  }
  dialog.wide .change-form ~ .dialog-foot {
    grid-column: 1 / -1;
  }
}

/* Holds its room while the server works out the next preview, so the buttons stay put. */
.consequences {
  display: grid;
  align-content: start;
  gap: 8px;
  min-height: 3rem;
}
.consequences summary {
  padding: 10px 4px;
  font-weight: 700;
  cursor: pointer;
}
.consequences summary .quiet {
  font-weight: 400;
  white-space: nowrap;
}
.consequences details p {
  padding: 0 0 8px 22px;
  font-size: 0.875rem;
}

.plan-outcomes {
  padding: 0 4px;
  list-style: none;
}
.plan-outcomes li {
  padding-block: 4px;
}

.suggestions {
  padding: 4px;
  border-radius: 12px;
  list-style: none;
  background: var(--raised);
}
.suggestions button {
  flex-wrap: wrap;
  justify-content: flex-start;
  gap: 0 10px;
  width: 100%;
  border-radius: 8px;
  text-align: left;
}
.suggestions .quiet {
  font-weight: 400;
}
