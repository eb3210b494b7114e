/* On a laptop, a long form has its preview beside it. */
@media (width >= 70rem) {
  dialog.wide:has(.beside-preview) {
    width: 76rem;
  }
  dialog.wide form:has(> .beside-preview) {
    grid-template-columns: minmax(0, 6fr) minmax(0, 5fr);
    column-gap: 24px;
  }
  dialog.wide .beside-preview ~ .consequences {
    position: sticky;
    top: 0;
    align-self: start;
  }
  .beside-preview ~ .consequences:empty::before {
    content: 'The preview shows here once the form is complete.';
    color: var(--quiet);
  }
  dialog.wide .beside-preview ~ .dialog-foot {
    grid-column: 1 / -1;
  }
}

/* A preview grows downwards, so that the fields above it stay put. */
dialog:has(.consequences) {
  margin-top: clamp(4px, 2vw, 18px);
}
.consequences {
  display: grid;
  align-content: start;
  gap: 8px;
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
