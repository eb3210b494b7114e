/** What the office may ask of its reports, declared once for its pages, the API and the commands. */
import moment from 'moment';
import { z } from 'zod';
import { JOB_FIELDS, line } from './fields.js';

/** @import { Photo, Status } from '../../src/utils/rules/snapshot.js' */

/** @param {string} which */
const day = (which) =>
  z.iso.date({ error: `The ${which} day must be a real date, such as 2027-01-05.`, abort: true });

export const reportRange = z
  .object({ from: day('first'), to: day('last') })
  .refine(({ from, to }) => from <= to, 'The last day is before the first. Swap them.')
  .refine(
    ({ from, to }) => !moment.utc(to).isAfter(moment.utc(from).add(1, 'year')),
    'A report covers at most one year. Split the range.',
  );

/** @type {(name: string, range: Range) => string} */
export const reportFileName = (name, { from, to }) => `${name}-${from}-to-${to}.csv`;

const time = z.iso.time({ precision: -1, error: 'Enter a time, such as 08:30.' });
const BREAK = 'Enter whole minutes, or 0.';

/**
 * Corrects the day `dayId`, or without one adds a day that nobody tapped. The times are the
 * business's. `basedOn` is how many corrections the day had when its author looked.
 */
export const hoursForm = z
  .object({
    personId: z.string('Choose a person.').min(1, 'Choose a person.'),
    date: z.iso.date('Choose a day.'),
    dayId: z.string().optional(),
    basedOn: z.int().optional(),
    start: time,
    end: time,
    endsNextDay: z.boolean().default(false),
    breakMinutes: z.coerce.number(BREAK).int(BREAK).min(0, BREAK).default(0),
  })
  .refine(({ start, end, endsNextDay }) => endsNextDay || start < end, {
    path: ['end'],
    message: 'The day ends before it starts. If it ran past midnight, say so.',
  })
  .refine(({ start, end, endsNextDay }) => !endsNextDay || end <= start, {
    path: ['end'],
    message: 'That is more than 24 hours.',
  });

export const removeHoursForm = z.object({
  date: z.iso.date('Choose a day.'),
  dayId: z.string(),
  basedOn: z.int().optional(),
});

export const addExtraForm = z.object({
  service: line.min(1, 'Say what was done.'),
  priceCents: JOB_FIELDS.priceCents.schema.default(null),
});
export const priceExtraForm = z.object({
  extraId: z.string(),
  priceCents: JOB_FIELDS.priceCents.schema,
});
export const removeExtraForm = z.object({ extraId: z.string() });

/** @typedef {{ from: string, to: string }} Range */

/**
 * @typedef {{ start: string, end: string | null, breakMinutes: number }} Times In UTC.
 * @typedef {Times & HoursParts} HoursDay
 * @typedef {object} HoursParts
 * @property {string} id
 * @property {string} personId
 * @property {string} name
 * @property {string} date
 * @property {number | null} minutes Null for a day that nobody has ended, or that was removed.
 * @property {boolean} removed
 * @property {Times[]} tapped What the phones said, where the office has corrected it.
 * @property {(Times & { removed: boolean, author: string | null, at: string })[]} corrections Oldest first.
 */

/**
 * A completed visit, or extra work at one.
 * @typedef {{ stopId: string, extraId: string | null, date: string, what: string, priceCents: number | null }} BillLine
 * @typedef {object} Bill
 * @property {string} propertyId
 * @property {string} customerName
 * @property {string} addressLine
 * @property {number} visits
 * @property {number} totalCents Of the lines that have a price.
 * @property {number} unpriced How many lines have none.
 * @property {BillLine[]} lines
 */

/**
 * @typedef {object} YardTime
 * @property {string} id
 * @property {string} propertyId
 * @property {string | null} planId
 * @property {string} customerName
 * @property {string} streetLine
 * @property {string[]} services
 * @property {number | null} estMinutes
 * @property {number | null} priceCents
 * @property {number | null} usualMinutes The median of the visits that were timed.
 * @property {number | null} centsPerHour
 * @property {number} timed
 * @property {number} leftOut Visits whose time is unknown or implausible.
 */

/**
 * @typedef {Pick<Photo, 'id' | 'phase' | 'at' | 'received'>} ProofPhoto
 * @typedef {object} Proof
 * @property {string} businessName
 * @property {string} propertyId
 * @property {string} customerName
 * @property {string} addressLine
 * @property {string} date
 * @property {string[]} services
 * @property {string[]} extraWork
 * @property {Status} status
 * @property {string | null} completedAt Null too where the office entered the completion.
 * @property {boolean} enteredByOffice
 * @property {string} crewName
 * @property {ProofPhoto[]} photos
 */
