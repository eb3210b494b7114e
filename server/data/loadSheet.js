/** Makes the crew-days that a route sheet names match it, without losing any recorded work. */
import { randomUUID } from 'node:crypto';
import { crewIdFor, listCrews, nameKey } from './crews.js';
import { stopsOfCrew } from './stops.js';

/**
 * @import { SheetStop } from '../sheet/readSheet.js'
 * @import { Business } from './business.js'
 * @import { StoredStop } from './stops.js'
 * @typedef {Omit<SheetStop, 'date' | 'crew'>} Details
 * @typedef {{ added: number, changed: number, removed: number }} Counts
 */

/** @param {Details} stop */
const placeKey = (stop) => `${nameKey(stop.customerName)}\n${nameKey(stop.streetLine)}`;
/** Tells two visits to one place apart. @param {Details} stop */
const visitKey = (stop) => `${placeKey(stop)}\n${stop.windowStart}\n${stop.services}`;

/** @template Item @param {Item[]} items @param {(item: Item) => string} keyOf */
function grouped(items, keyOf) {
  /** @type {Map<string, Item[]>} */
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** For each row, the stop that it already is, if any. @param {Details[]} rows @param {StoredStop[]} stored */
function match(rows, stored) {
  /** @type {(StoredStop | undefined)[]} */
  const matches = [];
  // Stops on the route come before removed ones, which a sheet may also bring back.
  for (const removed of [false, true]) {
    for (const keyOf of [visitKey, placeKey]) {
      const taken = new Set(matches);
      const free = stored.filter((one) => one.removed === removed && !taken.has(one));
      if (free.length === 0) break;
      const candidates = grouped(free, ({ stop }) => keyOf(stop));
      rows.forEach((row, n) => (matches[n] ??= candidates.get(keyOf(row))?.shift()));
    }
  }
  return matches;
}

/** @param {Business} business @param {SheetStop[]} sheetStops One crew's day. @param {Counts} counts */
function loadDay(business, sheetStops, counts) {
  const { db } = business;
  const [{ date, crew }] = sheetStops;
  const crewId = crewIdFor(business, crew);
  const stored = stopsOfCrew(business, crewId, date);
  const matches = match(sheetStops, stored);
  const matched = new Set(matches);

  // A completed or skipped stop that the sheet leaves out stays, at the head of the route.
  let sequence = 0;
  for (const { stop } of stored.filter((one) => !one.removed && !matched.has(one))) {
    if (stop.status === 'scheduled') {
      db.run('UPDATE stops SET removed = 1 WHERE id = ?', stop.id);
      counts.removed += 1;
    } else {
      db.run('UPDATE stops SET sequence = ? WHERE id = ?', ++sequence, stop.id);
    }
  }

  for (const [n, { date: _date, crew: _crew, ...details }] of sheetStops.entries()) {
    const id = matches[n]?.stop.id ?? randomUUID();
    const { changes } = db.run(
      `INSERT INTO stops VALUES (?, ?, ?, ?, 0, ?)
      ON CONFLICT DO UPDATE SET sequence = excluded.sequence, removed = 0, details = excluded.details
      WHERE (sequence, removed, details) <> (excluded.sequence, 0, excluded.details)`,
      ...[id, crewId, date, ++sequence, JSON.stringify(details)],
    );
    counts[matches[n]?.removed === false ? 'changed' : 'added'] += changes;
  }
}

/** Loads whole or not at all. @param {Business} business @param {SheetStop[]} sheetStops */
export function loadSheet(business, sheetStops) {
  const days = grouped(sheetStops, ({ date, crew }) => `${date} ${nameKey(crew)}`);
  const counts = { added: 0, changed: 0, removed: 0 };
  return business.db.transaction(() => {
    const knownCrews = listCrews(business).length;
    for (const day of days.values()) loadDay(business, day, counts);
    // Named, because a misspelt crew would otherwise get stops that no phone shows.
    const newCrews = listCrews(business)
      .slice(knownCrews)
      .map(({ name }) => name);
    return { stops: sheetStops.length, routes: days.size, ...counts, newCrews };
  });
}
