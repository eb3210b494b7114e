/* A route is one thick line, and each stop a station on it. */
.route {
  container-type: inline-size;
  padding: 0;
  list-style: none;
}
.route-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 16px;
  min-height: 48px;
  padding: 2px 16px;
  border-radius: 24px;
  font-weight: 600;
  color: #ffffff;
  background: light-dark(var(--header), #22386b);
}
.route-title .tick {
  margin-inline: -12px;
}
.route-title input {
  accent-color: #ffffff;
}
.route-title :is(h2, p) {
  padding-block: 4px;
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

.stop {
  position: relative;
  display: grid;
  grid-template:
    'tick station who'
    'tick station status'
    'tick station record'
    'tick station photos'
    'tick station buttons'
    / 44px 48px minmax(0, 1fr);
  align-content: start;
  align-items: start;
  padding: 10px 4px;
  background:
    linear-gradient(var(--text), var(--text)) 63px 0 / 6px var(--line-length, 100%) no-repeat,
    linear-gradient(var(--rule), var(--rule)) 96px 100% / 100% 1px no-repeat var(--ground);
}
.stop:last-child {
  --line-length: 24px;
}
.stop:has(> .tick :checked) {
  background-color: var(--raised);
}
.stop > .tick {
  grid-area: tick;
}
.station {
  display: grid;
  grid-area: station;
  place-items: center;
  width: 36px;
  height: 36px;
  margin-top: 4px;
  overflow: hidden;
  border: 4px solid var(--text);
  border-radius: 50%;
  font-size: 15px;
  font-weight: 800;
  background: var(--ground);
}
.completed > .station {
  color: var(--ground);
  background: var(--text);
}
.skipped > .station {
  color: var(--caution);
  background: var(--caution-ground);
}
.stop-who {
  grid-area: who;
}
.stop-who a:not(:hover) {
  text-decoration-color: var(--rule);
}
.stop-status {
  grid-area: status;
  padding-block: 2px;
}
.stop-status a {
  font-size: 0.875rem;
  font-weight: 700;
}
.stop-buttons {
  display: flex;
  flex-wrap: wrap;
  grid-area: buttons;
  margin-left: -10px;
}
button.small.plain {
  padding-inline: 8px;
  font-size: 0.875rem;
}

.stop-record {
  display: grid;
  grid-area: record;
  grid-template-columns: minmax(0, 1fr);
  justify-items: start;
  font-size: 0.875rem;
}
.stop-record > :not(.briefing),
.briefing > * {
  margin-top: 4px;
}
.briefing {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
  color: var(--quiet);
}
.fact {
  display: flex;
  gap: 6px;
}
.fact .quiet,
.stop-who .quiet > span {
  display: inline-block;
}
.stop-who .quiet > span:not(:last-child)::after {
  content: '\a0·\a0';
}
.fact > svg {
  margin-top: 0.125em;
}
.fact:is(.note, .reason) {
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--raised);
}
.fact.reason {
  color: var(--caution);
  background: var(--caution-ground);
}

.stop-photos {
  position: relative;
  display: flex;
  grid-area: photos;
  gap: 12px;
  overflow-x: auto;
  scrollbar-width: thin;
}
.stop-photos figcaption {
  line-height: 1.2;
  white-space: nowrap;
}
.stop-photos figure > div {
  display: flex;
  gap: 3px;
}
.thumbnail {
  position: relative;
  display: flex;
  flex: none;
  justify-content: center;
  width: 58px;
  height: 44px;
  overflow: hidden;
  border-radius: 8px;
  outline-offset: -3px;
  background: var(--raised);
}
.thumbnail img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.thumbnail.absent > svg {
  width: 18px;
  height: 18px;
  margin-top: 6px;
}
.thumbnail .mark {
  position: absolute;
  inset: auto 0 0;
  font-size: 11px;
  font-weight: 700;
  letter-spacing: -0.03em;
  text-align: center;
  white-space: nowrap;
  color: #ffffff;
  background: var(--navy);
}
.removed-photo .thumbnail {
  width: 128px;
  height: 96px;
}
.removed-photo .grow {
  flex-basis: 6rem;
}

@container (min-width: 46rem) {
  .stop {
    grid-template:
      'tick station who buttons'
      'tick station status photos' auto
      'tick station record photos' 1fr
      / 44px 48px minmax(0, 1fr) minmax(22rem, 0.8fr);
  }
  .stop-status {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0 8px;
  }
  .stop-buttons {
    flex-wrap: nowrap;
    justify-content: flex-end;
    white-space: nowrap;
  }
}
/* Photos have their room before they arrive, so that no button moves when they do. */
@container (min-width: 68rem) {
  .stop {
    grid-template:
      'tick station who status photos buttons' auto
      'tick station record record photos buttons' 1fr
      / 44px 48px minmax(0, 4.2fr) minmax(0, 2.3fr) minmax(0, 3.5fr) 22rem;
    min-height: 76px;
  }
  .stop-who,
  .stop-status,
  .stop-record {
    padding-right: 16px;
  }
  .stop-status {
    display: block;
  }
  .stop-photos {
    position: absolute;
    inset: -6px 0 -10px;
  }
}

.action-bar {
  padding: 10px var(--gutter);
  color: #ffffff;
  background: light-dark(var(--header), #22386b);
}
.action-bar p {
  margin-right: 12px;
  font-weight: 800;
}
.action-bar button:not(.plain) {
  border-color: #ffffff;
  outline-color: #ffffff !important;
  color: var(--navy);
  background: #ffffff;
}
@media (max-width: 36rem) {
  .action-bar {
    gap: 0 4px;
    padding-block: 4px;
    font-size: 0.875rem;
  }
  .action-bar p {
    margin-right: auto;
    width: 50%;
    order: 1;
  }
  .action-bar .plain {
    order: 2;
  }
}
