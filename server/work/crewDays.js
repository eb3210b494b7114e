/** What a crew's phones read: their days, their people and hours, and what changed in them. */
import { addDays, weekFrom } from '../../src/utils/rules/dates.js';
import { stopSchema } from '../../src/utils/rules/snapshot.js';
import { accountsWhere } from '../accounts/accounts.js';
import { listCrews } from '../accounts/crews.js';
import { businessDate, settingsOf } from '../db/settings.js';
import { stopsThatLeft } from '../schedule/placements.js';
import { stopsOnRoutes, stopsWithIds, usualServices } from '../schedule/stops.js';
import { hasAskedForDeletion } from './deletionRequests.js';
import { hoursForPhone } from './hours.js';
import { phoneNumbersIn } from './phoneNumbers.js';
import { proofsFor } from './proofs.js';
import { covers, presentDays } from './roles.js';
import { NO_YARD, withWork } from './stops.js';
import { readYards } from './yards.js';

/**
 * @import { Day, Stop, User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 */

/**
 * The days that a phone holds. Yesterday stays, so that a stop in hand at midnight can be finished.
 * @param {string} today
 */
export const cachedDates = (today) => [addDays(today, -1), ...weekFrom(today)];

/** How the change log names a crew's hours, in place of a stop. */
const HOURS = 'hours';

/** Whatever could tell how to get into a yard. */
const WITHHELD = { accessNotes: '', instructions: '', phone: '', ...NO_YARD };

/** @param {string[]} dates */
const rangeOf = (dates) => ({ from: dates.toSorted()[0], to: dates.toSorted()[dates.length - 1] });

/**
 * The stops of these days that are wanted, by default all, each numbered within its whole route.
 * @param {Business} business
 * @param {User} user
 * @param {string[]} dates
 * @param {(stop: { id: string, date: string }) => boolean} [isWanted]
 * @returns {Stop[]}
 */
function crewStops(business, user, dates, isWanted = () => true) {
  if (dates.length === 0) return [];
  const stops = stopsOnRoutes(business, { crewId: user.crewId ?? '', ...rangeOf(dates) }).filter(
    (stop) => dates.includes(stop.date) && isWanted(stop),
  );
  const yardOf = readYards(
    business,
    stops.map(({ id }) => id),
  );
  const [days, proofOf] = [presentDays(business), proofsFor(business, user)];
  return withWork(business, stops).map((stop) =>
    // The schema lets through only what a phone may hold, and so never a price.
    stopSchema.parse(
      covers({ days }, stop.date)
        ? {
            ...stop,
            ...yardOf(stop),
            phones: phoneNumbersIn(stop.phone),
            proof: proofOf(stop.id, stop.date),
          }
        : { ...stop, ...WITHHELD },
    ),
  );
}

/**
 * @param {Business} business
 * @param {User} user
 * @param {string[]} dates
 * @returns {Day[]}
 */
export function crewDays(business, user, dates) {
  if (dates.length === 0) return [];
  const stops = crewStops(business, user, dates);
  const left = stopsThatLeft(business, { crewId: user.crewId ?? '', ...rangeOf(dates) });
  const leftIds = left.map(({ id }) => id);
  const whereNow = stopsWithIds(business, leftIds);
  const crewNames = new Map(listCrews(business).map(({ id, name }) => [id, name]));
  return dates.map((date) => ({
    date,
    stops: stops.filter((stop) => stop.date === date),
    movedAway: whereNow
      .filter(({ id }) => left.some((one) => one.id === id && one.leftDate === date))
      .filter(({ cancelled, status }) => !cancelled || status === 'completed')
      .map(({ id, date: to, crewId }) => ({
        id,
        date: to,
        crewName: crewId === user.crewId ? null : (crewNames.get(crewId) ?? null),
      })),
  }));
}

/**
 * Those whose hours this user may tap.
 * @param {Business} business
 * @param {User} user
 */
function peopleOf(business, user) {
  const crew = accountsWhere(business, 'crew_id = ? AND deactivated_at IS NULL', user.crewId ?? '');
  const [today, proofOf] = [businessDate(business), proofsFor(business, user)];
  return crew
    .map(({ user: { id, displayName } }) => ({ id, displayName, proof: proofOf(id, today) }))
    .filter(({ id }) => user.role === 'lead' || id === user.id)
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}

/**
 * @param {Business} business
 * @param {User} user
 * @param {string} today
 */
export function everythingFor(business, user, today) {
  const deletionRequested = hasAskedForDeletion(business, user.id);
  const { trackHours, privacyUrl } = settingsOf(business);
  const people = peopleOf(business, user);
  return {
    user: { ...user, deletionRequested },
    settings: { trackHours, privacyUrl, usualServices: usualServices(business) },
    people,
    hours: hoursForPhone(business, user, people, today),
    days: crewDays(business, user, cachedDates(today)),
    stops: [],
  };
}

/**
 * @param {Business} business
 * @param {User} user
 * @param {string} today
 * @param {import('./changes.js').Change[]} changed
 */
export function changesFor(business, user, today, changed) {
  const wholeDays = changed.filter(({ stopId }) => stopId === '').map(({ date }) => date);
  const single = changed.filter(
    ({ date, stopId }) => !wholeDays.includes(date) && stopId !== HOURS,
  );
  const stopIds = new Set(single.map(({ stopId }) => stopId));
  const dates = single.map(({ date }) => date);
  return {
    days: crewDays(business, user, wholeDays),
    stops: crewStops(business, user, dates, ({ id }) => stopIds.has(id)),
    ...(changed.some(({ stopId }) => stopId === HOURS) && {
      hours: hoursForPhone(business, user, peopleOf(business, user), today),
    }),
  };
}
