.day-picker {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
}
.calendar > svg {
  display: none;
}

/* The arrows come before the date's words, whose length would otherwise move them. */
@media (width >= 40rem) {
  .day-picker {
    order: -1;
    margin-inline: -12px;
  }
  .page-title:has(.day-picker) > h1 {
    font-size: 1.375rem;
  }
}

.crew-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(14.5rem, 100%), 1fr));
  gap: 8px;
  padding: 0;
  list-style: none;
}
.crew-card {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
  padding: 8px 12px;
  border: 2px solid transparent;
  border-radius: 16px;
  font-size: 0.875rem;
  background: var(--raised);
}
.crew-card:hover {
  border-color: var(--rule);
}
.crew-card:has([aria-current='true']) {
  border-color: var(--text);
}
.crew-card > a {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 8px;
  font-weight: 700;
  text-decoration: none;
}
/* The whole card chooses its crew. */
.crew-card > a::after {
  content: '';
  position: absolute;
  inset: 0;
}
.crew-card > a b {
  font-size: 1rem;
  font-weight: 800;
}
.progress {
  display: flex;
  height: 14px;
  overflow: hidden;
  border: 2px solid var(--text);
  border-radius: 7px;
  background: var(--ground);
}
.progress > .completed {
  background: var(--text);
}
.progress > .skipped {
  background: repeating-linear-gradient(120deg, var(--caution) 0 2px, var(--caution-ground) 0 5px);
}
/* Keeps its room while there is no news, so that the stops below stay still. */
.crew-news {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  min-height: 1.5rem;
}
.crew-news .chip {
  position: relative;
  min-height: 1.5rem;
  padding-inline: 6px;
  font-size: 0.8125rem;
}
.crew-news .chip:not(.caution) {
  background: var(--ground);
}

.board-tools {
  margin-block: -8px;
}
.filters {
  display: flex;
  flex-wrap: wrap;
  margin-left: auto;
}
.filters a {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0 14px;
  border-radius: 22px;
  font-weight: 700;
  text-decoration: none;
}
.filters a:hover {
  background: var(--raised);
}
.filters a[aria-current='true'] {
  color: var(--ground);
  background: var(--text);
  outline-color: var(--text);
}

/* On a phone the day's controls take three short rows, and the crews one that slides. */
@media (width < 40rem) {
  .page-title:has(.day-picker) > h1 {
    flex: 1 1 8rem;
    font-size: 1.05rem;
  }
  .day-picker ~ .actions svg {
    display: none;
  }
  .day-picker {
    margin-right: -8px;
  }
  .day-picker > button:disabled {
    display: none;
  }
  .calendar {
    position: relative;
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
    border-radius: 22px;
  }
  .calendar:has(:focus-visible) {
    outline: 3px solid currentColor;
  }
  .calendar > svg {
    display: block;
  }
  .calendar > input,
  .calendar > input::-webkit-calendar-picker-indicator {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
  }
  .crew-cards {
    grid-auto-columns: minmax(min(10.5rem, 90%), 1fr);
    grid-auto-flow: column;
    grid-template-columns: none;
    margin-inline: calc(-1 * var(--gutter));
    padding-inline: var(--gutter);
    overflow-x: auto;
    scrollbar-width: none;
  }
  .crew-card {
    padding-inline: 8px;
    font-size: 0.8125rem;
  }
  .route-title {
    column-gap: 10px;
    font-size: 0.8125rem;
  }
  .board-tools {
    gap: 0;
    margin-block: -4px;
    font-size: 0.875rem;
  }
  .filters a {
    padding-inline: 8px;
  }
}

.route:has(.grip) {
  --buttons-width: calc(9.25rem + 124px);
}
.grip {
  display: grid;
  place-items: center;
  width: 36px;
  height: 44px;
  color: var(--quiet);
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.stop.dragged {
  z-index: 2;
  border-radius: 16px;
  outline: 2px solid var(--text);
  background: var(--raised);
}
.dragged .grip {
  cursor: grabbing;
}

.first-steps ol {
  padding: 0;
  list-style: none;
}
.first-steps li {
  display: flex;
  gap: 16px;
}
.first-steps li:first-child {
  padding-bottom: 24px;
  background: linear-gradient(var(--text), var(--text)) 15px 8px / 6px 100% no-repeat;
}
.first-steps .station {
  flex: none;
  margin: 0;
}
.first-steps li > div {
  display: grid;
  justify-items: start;
  gap: 8px;
  padding-top: 4px;
}
