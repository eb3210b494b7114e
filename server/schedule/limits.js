/** A phone stores a route as one value, and Android cannot read back a value of 2 MB. */
import { readEach } from '../db/bulk.js';
import { WEEKDAY_NAMES } from '../forms/rhythm.js';
import { Refusal } from '../Refusal.js';
import { dayInWords } from './calendar.js';
import { hasEndedBy } from './occurrences.js';
import { allPlans } from './plans.js';
import { ON_ROUTE, routeKey } from './stopRecords.js';
import { stopsOnRoutes } from './stops.js';
import { namesIn } from './wording.js';

/** @import { Office } from './edits.js' */

const ROUTE_MAX_STOPS = 500;
const ROUTE_MAX_BYTES = 750_000;

/**
 * @param {Office} office
 * @param {string} crewId
 * @param {string} when
 */
const tooMuch = ({ business }, crewId, when) =>
  new Refusal(
    'invalid',
    `${namesIn(business).slot({ crewId, date: '' }).crew} would have more than ${ROUTE_MAX_STOPS} stops or ` +
      `${ROUTE_MAX_BYTES / 1000} kB of text on ${when}, too much for a phone. Give some to another crew or day.`,
  );

/**
 * Visits that are weeks away are not stored yet, so this counts their plans.
 * @param {Office} office
 */
function refuseOverfullWeekdays(office) {
  /** @type {Map<string, number>} */
  const counts = new Map();
  for (const plan of allPlans(office.business)) {
    const { rhythm, crewId } = plan.terms[plan.terms.length - 1];
    if (rhythm.kind !== 'weeks' || hasEndedBy(plan, office.today)) continue;
    for (const weekday of rhythm.weekdays) {
      const count = (counts.get(weekday + crewId) ?? 0) + 1 / rhythm.everyWeeks;
      if (count > ROUTE_MAX_STOPS) throw tooMuch(office, crewId, `${WEEKDAY_NAMES[weekday - 1]}s`);
      counts.set(weekday + crewId, count);
    }
  }
}

/** @param {Office} office */
export function refuseOverfullRoutes(office) {
  const { business, routes, edits } = office;
  if ([...edits.values()].some(({ kind }) => kind === 'plan')) refuseOverfullWeekdays(office);
  // What is stored is more than what a phone gets, so this only finds the routes worth measuring.
  const large = readEach(
    business.db,
    `SELECT route.value AS json FROM json_each(?) AS route WHERE (
      SELECT count(*) > ${ROUTE_MAX_STOPS} OR total(octet_length(own) + octet_length(properties.body)
        + coalesce(octet_length(plans.body), 0)) > ${ROUTE_MAX_BYTES}
      FROM stops JOIN properties ON properties.id = stops.property_id LEFT JOIN plans ON plans.id = plan_id
      WHERE crew_id = route.value ->> 'crewId' AND date = route.value ->> 'date' AND ${ON_ROUTE})`,
    new Map(
      routes.map(({ crewId, date }) => [routeKey({ crewId, date }), { crewId, date }]),
    ).values(),
  );
  for (const { crewId, date } of large) {
    const stops = stopsOnRoutes(business, { crewId, from: date, to: date });
    const bytes = Buffer.byteLength(
      JSON.stringify(stops.map(({ otherColumns: _, ...stop }) => stop)),
    );
    if (stops.length > ROUTE_MAX_STOPS || bytes > ROUTE_MAX_BYTES)
      throw tooMuch(office, crewId, dayInWords(date));
  }
}
