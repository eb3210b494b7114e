.map-box {
  position: relative;
  height: var(--map-height, 22rem);
  overflow: hidden;
  border-radius: 12px;
  background: var(--raised);
  isolation: isolate;
}
.day-map {
  --map-height: clamp(22rem, 62vh, 40rem);
}

.pin-room {
  display: grid;
  place-content: center;
}
.pin {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 28px;
  height: 28px;
  border: 2px solid;
  border-radius: 50%;
  font:
    800 0.8125rem/1 system-ui,
    sans-serif;
  white-space: nowrap;
  color: var(--text);
  background: var(--ground);
}
.pin:is(.shop, .chosen) {
  border-color: var(--text);
  color: var(--ground);
  background: var(--text);
}
.pin.shop {
  border-radius: 6px;
}
.pin.done {
  color: var(--done);
  background: var(--done-ground);
}
.pin.caution {
  color: var(--caution);
  background: var(--caution-ground);
}
button > .pin > svg.lucide {
  position: absolute;
  inset: -7px -7px auto auto;
  padding: 1px;
  border: 1px solid;
  border-radius: 50%;
  background: inherit;
}

/* These hang from their position, which is their top left corner. */
.spot {
  position: absolute;
  translate: -50% -50%;
  pointer-events: none;
}
.neighbour {
  translate: -5px -50%;
  display: flex;
  align-items: center;
  gap: 4px;
  font:
    600 0.75rem/1 system-ui,
    sans-serif;
  white-space: nowrap;
  color: var(--text);
}
.neighbour::before {
  content: '';
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--quiet);
}

.unplaced {
  padding: 0;
}
.unplaced > li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding-block: 6px;
  border-bottom: 1px solid var(--rule);
}
.unplaced button {
  flex: none;
}
