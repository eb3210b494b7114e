/* A route is one thick line, and each stop a station on it. */
.route {
  --buttons-width: 9.25rem;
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
  margin-inline: -16px -12px;
}
.route-title .grow {
  flex-basis: 6rem;
}
.route-title > button {
  margin-right: -8px;
}
.route-title input {
  accent-color: #ffffff;
}
.route-title :is(h2, p) {
  padding-block: 4px;
}

.stop {
  position: relative;
  display: grid;
  grid-template:
    'tick station who fold'
    'tick station work work'
    'tick station status status'
    'tick station photos photos'
    'tick station record record'
    'tick station buttons buttons'
    / 44px 44px minmax(0, 1fr) 44px;
  align-content: start;
  align-items: start;
  padding: 8px 0;
  background:
    linear-gradient(var(--text), var(--text)) 59px 0 / 6px var(--line-length, 100%) no-repeat,
    linear-gradient(var(--rule), var(--rule)) 88px 100% / 100% 1px no-repeat var(--ground);
}
.cancelled-title {
  margin-top: 8px;
  border-bottom: 2px solid var(--rule);
}
.cancelled > .stop {
  --line-length: 0px;
}
.cancelled .station {
  border-color: var(--rule);
}
:not(.cancelled) > .stop:last-child {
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
.stop-work {
  display: flex;
  flex-wrap: wrap;
  grid-area: work;
  column-gap: 12px;
}
.stop-status {
  display: flex;
  flex-wrap: wrap;
  grid-area: status;
  align-items: center;
  gap: 0 8px;
  padding-block: 2px;
}
button.plain.stop-fold {
  grid-area: fold;
  justify-content: flex-end;
  gap: 0;
  padding: 0 2px;
  font-size: 0.875rem;
}
.unfolded > .stop-fold > :last-child {
  rotate: 180deg;
}
.stop-status a {
  font-size: 0.875rem;
  font-weight: 700;
}
.stop-buttons {
  display: flex;
  flex-wrap: wrap;
  grid-area: buttons;
  align-items: center;
  margin-left: -10px;
}
.status-button {
  flex: none;
  width: 6rem;
}
button.small.plain {
  padding-inline: 6px;
  font-size: 0.875rem;
  white-space: nowrap;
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
.fact .quiet {
  display: inline-block;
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

@container (width < 44rem) {
  .stop:not(.unfolded) > .stop-buttons {
    display: none;
  }
  /* An empty station already says that the stop is still to do. */
  .stop.scheduled:not(.unfolded) .stop-status .chip:not(.danger) {
    display: none;
  }
}
@container (width >= 44rem) {
  .stop {
    grid-template:
      'tick station who fold buttons'
      'tick station work photos photos' auto
      'tick station status photos photos' auto
      'tick station record photos photos' 1fr
      / 44px 44px minmax(0, 1fr) 44px var(--buttons-width);
  }
  .stop-buttons {
    flex-wrap: nowrap;
    margin: 0;
  }
}
/* A table. Photos have their room before they arrive, so that no button moves when they do. */
@container (width >= 70rem) {
  .stop {
    grid-template:
      'tick station who work status photos fold buttons' minmax(48px, auto)
      'tick station record record record record record record' auto
      / 44px 44px minmax(0, 4fr) minmax(0, 3fr) 12rem 8rem 44px var(--buttons-width);
  }
  .stop-who,
  .stop-work {
    padding-inline: 4px 8px;
  }
  .stop-work,
  .stop-status {
    display: block;
    padding-block: 2px 0;
  }
  .stop-photos {
    position: absolute;
    inset: -4px 0 -8px;
    gap: 6px;
  }
  .stop-photos figcaption {
    font-size: 0.75rem;
  }
  .stop-photos .thumbnail {
    height: 38px;
  }
}
