/** What the office may ask about its routes and its week, and what it is told. */
import { z } from 'zod';
import { jobForm } from './fields.js';
import { everyWeeks } from './rhythm.js';

/** @import { Outcome } from './schedule.js' */

const METERS_A_MILE = 1609.344;
const POSITION = 'Enter a latitude from -90 to 90 and a longitude from -180 to 180.';

const day = z.iso.date('Choose a day.');

export const positionForm = z.object({
  lat: z.number(POSITION).min(-90, POSITION).max(90, POSITION),
  lng: z.number(POSITION).min(-180, POSITION).max(180, POSITION),
});

/**
 * Without `crewId` it is for every crew. The scope is the date alone, its weekday from then on, or
 * every weekday from then on.
 */
export const shortenForm = z.object({
  date: day,
  crewId: z.string().min(1, 'Choose a crew.').optional(),
  scope: z.enum(['day', 'weekday', 'season'], 'Choose day, weekday or season.').default('day'),
});

/** With `everyWeeks` the slots are for a plan, and without it for one visit. */
export const slotsForm = z.object({
  propertyId: z.string().optional(),
  lat: positionForm.shape.lat.nullish(),
  lng: positionForm.shape.lng.nullish(),
  ...jobForm.pick({ estMinutes: true, windowStart: true, windowEnd: true }).partial().shape,
  from: day.optional(),
  everyWeeks: everyWeeks.optional(),
});

/** @param {number} meters */
export function miles(meters) {
  const distance = meters / METERS_A_MILE;
  const digits = distance < 100 ? 1 : 0;
  return `${distance.toLocaleString('en-US', { minimumFractionDigits: digits, maximumFractionDigits: digits })} mi`;
}

/**
 * @typedef {z.output<typeof positionForm>} Position
 *
 * @typedef {object} ShortenedRoute A standing order shows its first day, and the average week's metres.
 * @property {string} name Such as "Oak's Tuesdays".
 * @property {number} metersBefore
 * @property {number} meters
 * @property {(Position & { id: string, customerName: string, number: number, numberBefore: number })[]} stops
 *   Those that have a position, in the new order.
 *
 * @typedef {Outcome & { routes: ShortenedRoute[], shop: Position | null }} Shortened
 */

/**
 * One crew's day, in figures.
 * @typedef {object} Load
 * @property {number} stops
 * @property {number} minutes In the yards. The drive is not in it.
 * @property {boolean} guessed Some stops have no minutes of their own.
 * @property {number} meters In straight lines.
 * @property {boolean} overloaded
 *
 * @typedef {object} Week
 * @property {string[]} dates Monday to Sunday.
 * @property {number[]} workingDays
 * @property {number} dayHours
 * @property {{ id: string, name: string, days: Load[] }[]} crews
 *
 * @typedef {{ before: Week, after: Week }} ChangedWeek
 */

/**
 * A place in a route for a new visit or plan.
 * @typedef {object} OfferedSlot
 * @property {string} crewId
 * @property {string} crew
 * @property {string} date
 * @property {number} weekday
 * @property {string | null} after The stop, or for a plan the plan, that it would follow.
 * @property {string | null} afterName
 * @property {number | null} addedMeters Null where there is nothing to measure from.
 * @property {boolean} late It would miss a time window, its own or another's.
 * @property {Load} load The day with it.
 */
