.strip {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(16rem, 100%), 1fr));
  gap: 8px;
}
.strip > a {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
  padding: 8px 10px;
  border: 2px solid transparent;
  border-radius: 16px;
  text-decoration: none;
  background: var(--raised);
}
.strip > a:hover {
  border-color: var(--rule);
}
.strip > a[aria-current='true'] {
  border-color: var(--text);
}
.strip-title {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 8px;
}
.strip-title b {
  font-weight: 800;
}
.strip-title span {
  max-width: 50%;
  flex: none;
  font-size: 0.875rem;
}
.strip-line {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 14px;
  overflow: hidden;
  background: linear-gradient(var(--text), var(--text)) center / 100% 4px no-repeat;
}
.strip-line > span {
  flex: 0 1 14px;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--ground);
  box-shadow: inset 0 0 0 2.5px var(--text);
}
.strip-line > .completed {
  background: var(--text);
}
.strip-line > .skipped {
  background: var(--caution-ground);
  box-shadow: inset 0 0 0 2.5px var(--caution);
}
/* Keeps its room while there is no news. */
.strip-news {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  min-height: 1.375rem;
}
.strip-news .chip {
  position: relative;
  padding-inline: 6px;
  font-size: 0.8125rem;
}
.strip-news .chip:not(.caution) {
  background: var(--ground);
}

@media (max-width: 36rem) {
  .strip {
    grid-template-columns: repeat(auto-fill, minmax(min(9rem, 100%), 1fr));
  }
  .strip .strip-title {
    display: grid;
    justify-content: start;
    gap: 0;
  }
  .strip .strip-title span {
    max-width: none;
  }
}

.board-tools {
  margin: -8px 0 -8px 4px;
}
.filters {
  display: flex;
  flex-wrap: wrap;
  margin-left: auto;
}
.filters a {
  display: flex;
  align-items: center;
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

.grip {
  display: grid;
  place-items: center;
  width: 44px;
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
