.map-box {
  position: relative;
  height: var(--map-height, 22rem);
  overflow: hidden;
  border-radius: 12px;
  background: var(--raised);
  isolation: isolate;
}
.day-map {
  --map-height: min(62vh, 110vw);
  padding-block: 8px 16px;
}

.pin-room {
  display: grid;
  place-content: center;
}
.pin {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 23px;
  height: 23px;
  border: 2px solid;
  border-radius: 50%;
  font:
    800 11px/1 system-ui,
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
.pin.pressable {
  cursor: pointer;
}
.dot {
  width: 11px;
  height: 11px;
  border: 2px solid var(--text);
  border-radius: 50%;
  background: var(--ground);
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
.day-map select {
  width: 14rem;
}
.unplaced button {
  flex: none;
}
