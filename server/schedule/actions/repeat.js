/** Repeats stops as ordinary ones: there is no series to keep in step afterwards. */
import { addDays } from '../../../src/utils/rules/dates.js';
import { Refusal } from '../../Refusal.js';
import { aYearAfter, dayInWords, dayNumber, refusePastDay } from '../calendar.js';
import { changeSchedule, editOf } from '../edits.js';
import { chosenEntries, detailsOf, entriesNear, isOnRoute, servicesKey } from '../entries.js';
import { stopSeed, unusedIds } from '../../db/ids.js';
import { nameOrCount, stopCount } from '../wording.js';
import { namesFor, sortOut } from './outcome.js';

/** @import { Entry } from '../entries.js' */

// Crews' requests wait while these are made.
const COPIES_PER_ACTION = 20_000;

/** @param {Entry} entry */
function visitKey(entry) {
  const details = detailsOf(entry);
  return [entry.date, entry.propertyId, details.windowStart, servicesKey(details)].join('\n');
}

/**
 * @param {import('./outcome.js').Office} office
 * @param {{ stopIds: string[], everyWeeks: number, until: string }} form
 * @returns {import('./outcome.js').Result}
 */
export function repeatStops({ business, today }, { stopIds, everyWeeks, until }) {
  const { db } = business;
  refusePastDay(until, today);
  if (until > aYearAfter(today)) {
    throw new Refusal('invalid', `Repeat for at most a year, to ${dayInWords(aYearAfter(today))}.`);
  }
  const entries = chosenEntries(db, stopIds);
  const comingDays = Array.from({ length: dayNumber(until) - dayNumber(today) + 1 }, (_, n) =>
    addDays(today, n),
  );
  /** @param {string} first */
  const daysAfter = (first) =>
    comingDays.filter(
      (date) => date > first && (dayNumber(date) - dayNumber(first)) % (everyWeeks * 7) === 0,
    );
  const firstDays = new Set(entries.map(({ date }) => date));
  const daysByFirst = new Map(Array.from(firstDays, (first) => [first, daysAfter(first)]));
  /** @param {Entry} entry */
  const daysOf = (entry) => daysByFirst.get(entry.date) ?? [];

  const total = entries.reduce((sum, entry) => sum + daysOf(entry).length, 0);
  if (total > COPIES_PER_ACTION) {
    throw new Refusal(
      'invalid',
      `This would add ${stopCount(total)}. Add at most ${stopCount(COPIES_PER_ACTION)} at a time.`,
    );
  }

  // A visit that is there already, with any crew, is not made again.
  const wanted = entries.flatMap((entry) => daysOf(entry).map((date) => ({ ...entry, date })));
  const there = entriesNear(db, wanted, 0);
  const known = new Set([...there].filter(isOnRoute).map(visitKey));
  const copies = wanted.filter((copy) => {
    const key = visitKey(copy);
    return !known.has(key) && known.add(key);
  });

  const names = namesFor(business, entries);
  const copied = new Set(copies.map(({ id }) => id));
  const { taken, unchanged } = sortOut(entries, names, (entry) => {
    if (daysOf(entry).length === 0) return 'Its next visit would be after the last day.';
    return !copied.has(entry.id) && 'It is already on the schedule on each of those days.';
  });
  if (taken.length === 0) return { unchanged };

  const seeds = copies.map((copy) => stopSeed(copy, copy.key, detailsOf(copy)));
  const ids = unusedIds(db, 'stops', seeds);
  changeSchedule(business, {
    stops: copies.map((copy, n) =>
      editOf(copy, 'add', { id: ids[n], placement: 1, cancelled: 0, sequence: null }),
    ),
  });

  const stops = taken.map(names.stop);
  const howOften = everyWeeks === 1 ? 'every week' : `every ${everyWeeks} weeks`;
  const spared = total - copies.length;
  return {
    did: [
      'add',
      'Added',
      `${stopCount(copies.length)}, repeating ${nameOrCount(stops)} ${howOften} until ${dayInWords(until)}`,
    ],
    stops,
    unchanged,
    warnings:
      spared > 0 ? [`Already on the schedule, and not added again: ${stopCount(spared)}.`] : [],
  };
}
