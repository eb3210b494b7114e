/* Classes that every view shares. */
.quiet {
  color: var(--quiet);
  font-size: 0.875rem;
}
.typed {
  white-space: pre-wrap;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(11rem, 100%), 1fr));
  gap: 16px;
}
.columns.narrow {
  grid-template-columns: repeat(auto-fit, minmax(min(8.5rem, 100%), 1fr));
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.actions.end {
  justify-content: flex-end;
}
/* Short facts side by side, each of which wraps as a whole. */
.facts {
  display: flex;
  flex-wrap: wrap;
  column-gap: 12px;
}
.grow {
  flex: 1 1 12rem;
}

.empty {
  padding: 48px 0;
  font-size: 1.2rem;
  font-weight: 700;
  text-align: center;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
}
.field > label {
  font-weight: 700;
}
.field-error {
  font-size: 0.875rem;
  font-weight: 700;
  color: var(--danger);
}
.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding-block: 4px;
  cursor: pointer;
}
.weekdays {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
  margin-top: 4px;
}
.weekdays label {
  position: relative;
  display: grid;
  place-items: center;
  flex: 1;
  min-width: max(48px, 3.2em);
  max-width: 4.5em;
  font-size: 0.875rem;
  min-height: 44px;
  border: 2px solid var(--quiet);
  border-radius: 22px;
  font-weight: 700;
}
.weekdays label input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
}
.weekdays label:has(:checked) {
  border-color: var(--text);
  color: var(--ground);
  background: var(--text);
}
.weekdays label:has(:focus-visible) {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

.notice {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 600;
  white-space: pre-wrap;
  background: var(--raised);
}
.chip {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 1px 10px;
  border-radius: 1rem;
  font-size: 0.875rem;
  font-weight: 700;
  background: var(--raised);
}
:is(.notice, .chip).done {
  color: var(--done);
  background: var(--done-ground);
}
:is(.notice, .chip).caution {
  color: var(--caution);
  background: var(--caution-ground);
}
:is(.notice, .chip, button).danger {
  color: var(--danger);
  background: var(--danger-ground);
}

dialog {
  --dialog-padding: 24px;
  width: min(32rem, 100%);
  margin: auto;
  padding: var(--dialog-padding);
  border: 1px solid var(--rule);
  border-radius: 24px;
  font-size: 1rem;
  font-weight: 400;
  white-space: normal;
  color: var(--text);
  background: var(--ground);
  scroll-padding-bottom: 160px;
}
dialog[open] {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
dialog.wide {
  width: min(46rem, 100%);
}
dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}
.dialog-foot {
  position: sticky;
  bottom: calc(-1 * var(--dialog-padding));
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  margin: 0 -8px calc(-1 * var(--dialog-padding));
  padding: 8px 8px var(--dialog-padding);
  background: var(--ground);
}

.dialog-foot .notice {
  padding-block: 8px;
}
@media (width < 40rem) {
  dialog {
    max-width: calc(100% - 8px);
    max-height: calc(100% - 8px);
    --dialog-padding: 14px;
  }
  .dialog-foot {
    gap: 8px;
  }
  .dialog-foot .notice {
    font-size: 0.875rem;
  }
}
/* With a keyboard or large text, a foot that stayed in sight would cover the form. */
@media (height < 28rem) {
  .dialog-foot {
    position: static;
  }
}

button.icon,
button.plain.icon {
  padding: 0;
}

.menu {
  position: relative;
}
.menu > div {
  position: absolute;
  inset: calc(100% + 4px) 0 auto auto;
  z-index: 5;
  width: max-content;
  min-width: 12rem;
  max-width: 90vw;
  padding: 8px;
  border: 2px solid var(--text);
  border-radius: 16px;
  font-size: 1rem;
  color: var(--text);
  background: var(--ground);
}
.menu > div > :is(a, button) {
  display: flex;
  align-items: center;
  justify-content: flex-start;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  font-weight: 700;
  text-decoration: none;
}
.menu > div > :is(a:hover, .active) {
  background: var(--raised);
}
.menu hr {
  margin-block: 4px;
}

.tick {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  font-weight: 700;
  cursor: pointer;
}

.action-bar {
  padding: 10px var(--gutter);
  color: #ffffff;
  background: light-dark(var(--header), #22386b);
}
.action-bar p {
  font-weight: 800;
}
.action-bar button:not(.plain) {
  border-color: #ffffff;
  outline-color: #ffffff !important;
  color: var(--navy);
  background: #ffffff;
}
@media (width < 40rem) {
  .action-bar {
    gap: 4px;
    padding-block: 4px 8px;
    font-size: 0.875rem;
  }
  .action-bar > div:first-child {
    justify-content: space-between;
    width: 100%;
  }
  .action-bar button:not(.plain) {
    padding-inline: 10px;
  }
}

/* A list of things, each with its buttons at the end. */
.rows {
  padding: 0;
  list-style: none;
}
.rows > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  padding-block: 8px;
  border-bottom: 1px solid var(--rule);
}
.rows > li > :first-child {
  flex: 1 1 12rem;
}
form.settings {
  max-width: 36rem;
}
