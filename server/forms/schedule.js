/** What the office may ask of the schedule, and what it is told. Its forms and the API share these. */
import { z } from 'zod';

/** @import { Status, Stop } from '../../src/utils/rules/snapshot.js' */

export const REPEAT_MAX_WEEKS = 52;
const STOPS_PER_ACTION = 5_000;
const LINE_MAX_CHARACTERS = 200;
const NOTE_MAX_CHARACTERS = 2_000;
const VISIT_MAX_MINUTES = 24 * 60;

/** @param {number} max */
const text = (max) =>
  z
    .string()
    .overwrite((typed) => typed.normalize().replace(/\r\n?/g, '\n').trim())
    .max(max, `Shorten this to ${max} characters.`)
    .refine((typed) => !/[^\P{Cc}\t\n]|\uFFFD/u.test(typed), 'This holds an unreadable character.');

const line = text(LINE_MAX_CHARACTERS).overwrite((typed) => typed.replace(/\s+/g, ' '));
const note = text(NOTE_MAX_CHARACTERS);
const day = z.iso.date('Choose a day.');
const crewId = z.string().min(1, 'Choose a crew.');
const stopIds = z
  .array(z.string())
  .min(1, 'Choose at least one stop.')
  .max(STOPS_PER_ACTION, `Choose at most ${STOPS_PER_ACTION} stops at a time.`);

/** An empty field of a form. */
const blank = z.union([z.literal(''), z.null()]).transform(() => null);
const time = z.union([blank, z.iso.time({ precision: -1 })], 'Enter a time, such as 08:30.');

const MINUTES = `Enter whole minutes, from 1 to ${VISIT_MAX_MINUTES}.`;
const minutes = z
  .union([z.number(), z.string(), z.null()])
  .transform((typed) => (typed === null || typed === '' ? null : Number(typed)))
  .pipe(z.int(MINUTES).min(1, MINUTES).max(VISIT_MAX_MINUTES, MINUTES).nullable());

/** A list, or one text with semicolons between the services. */
const services = z
  .union([z.string(), z.array(z.string()).transform((list) => list.join(';'))])
  .pipe(note)
  .transform((typed) => [...new Set(typed.split(/\s*[;|\n]\s*/).filter(Boolean))]);

export const placeForm = z.object({
  customerName: line.min(1, "Enter the customer's name."),
  streetLine: line.min(1, 'Enter the street address.'),
  locality: line,
  phone: line,
});

export const visitForm = z.object({
  windowStart: time,
  windowEnd: time,
  services,
  estMinutes: minutes,
  instructions: note,
  accessNotes: note,
});

/** @param {{ windowStart?: string | null, windowEnd?: string | null }} visit */
export const windowRunsForward = ({ windowStart, windowEnd }) =>
  !windowStart || !windowEnd || windowStart <= windowEnd;
export const BACKWARD_WINDOW = 'The window ends before it starts.';
const atWindowEnd = { path: ['windowEnd'], message: BACKWARD_WINDOW };

const someFields = { ...placeForm.partial().shape, ...visitForm.partial().shape };

/** For a known customer by `propertyId`, or else for the one that the place's fields name. */
export const addStopForm = z
  .object({ ...someFields, date: day, crewId, propertyId: z.string().optional() })
  .refine(windowRunsForward, atWindowEnd)
  .refine((form) => form.propertyId || form.customerName, {
    path: ['customerName'],
    message: "Enter the customer's name.",
  })
  .refine((form) => form.propertyId || form.streetLine, {
    path: ['streetLine'],
    message: 'Enter the street address.',
  });

/** A field that is left out stays as it is. */
export const editStopForm = z
  .object({ ...someFields, laterToo: z.boolean().default(false) })
  .refine(windowRunsForward, atWindowEnd);

export const stopsForm = z.object({ stopIds });

/** Without `date` each stop keeps its day, and without `crewId` its crew. */
export const moveForm = z
  .object({ stopIds, date: day.optional(), crewId: crewId.optional() })
  .refine((form) => form.date || form.crewId, {
    path: ['date'],
    message: 'Choose a day or a crew.',
  });

const WEEKS = `Enter whole weeks, from 1 to ${REPEAT_MAX_WEEKS}.`;
export const repeatForm = z.object({
  stopIds,
  everyWeeks: z.coerce.number(WEEKS).int(WEEKS).min(1, WEEKS).max(REPEAT_MAX_WEEKS, WEEKS),
  until: day,
});

/** `lastDayTo` says where the week's last stops go, in place of the next usual working day. */
export const pushWeekForm = z.object({
  from: day,
  crewId: crewId.optional(),
  lastDayTo: day.optional(),
});

/** `basedOn` is the order that the sender was looking at. */
export const orderForm = z.object({
  crewId,
  date: day,
  stopIds: z.array(z.string()),
  basedOn: z.array(z.string()).optional(),
});

export const crewForm = z.object({
  name: line.min(1, "Enter the crew's name."),
  merge: z.boolean().default(false),
});

const position = z.object({ placement: z.int(), cancelled: z.boolean() });

export const undoForm = z.object({
  steps: z
    .array(z.object({ id: z.string(), sequence: z.number(), before: position, after: position }))
    .min(1),
});

/**
 * City, state and zip: what an address has after its street.
 * @param {{ streetLine: string, addressLine: string }} place
 */
export const localityOf = ({ streetLine, addressLine }) =>
  addressLine.startsWith(streetLine) ? addressLine.slice(streetLine.length).replace(/^, /, '') : '';

/**
 * @param {string} streetLine
 * @param {string} locality
 */
export const addressOf = (streetLine, locality) =>
  locality ? `${streetLine}, ${locality}` : streetLine;

/**
 * @typedef {z.output<typeof visitForm>} Visit
 * @typedef {z.output<typeof undoForm>} Undo
 * @typedef {{ id: string, name: string }} Crew
 * @typedef {Stop & { propertyId: string, crewId: string, crewName: string }} OfficeStop
 * @typedef {Crew & { stops: OfficeStop[], removedStops: OfficeStop[] }} CrewDay
 * @typedef {OfficeStop & { nextVisit: string | null }} NotDoneStop
 * @typedef {{ date: string, crew: string }} Slot
 * @typedef {Slot & { id: string, customerName: string, streetLine: string }} NamedStop
 */

/**
 * What an action did, or with `preview` what it would do.
 * @typedef {object} Outcome
 * @property {string} summary One sentence.
 * @property {(NamedStop & { to?: Slot })[]} stops Those that it touches, each where it was.
 * @property {(NamedStop & { reason: string })[]} unchanged Chosen, but left as they are.
 * @property {string[]} warnings
 * @property {Undo | null} undo The body for `PUT /office/undo`.
 */

/**
 * What loading a sheet will do. Nothing loads while `openQuestions` is above 0.
 * @typedef {object} Plan
 * @property {string} id Differs whenever the plan would do anything differently.
 * @property {number} stops The sheet's rows, without those that its reader left out.
 * @property {number} routes The crew-days that they name.
 * @property {number} added
 * @property {number} changed
 * @property {number} moved
 * @property {number} removed Stops that it cancels.
 * @property {number} reordered Routes whose stops change places.
 * @property {string[]} newCrews
 * @property {PlanDay[]} days Those on which anything happens, by date and crew.
 * @property {{ from: string, to: string }[]} corrected Customers' details, for all their visits.
 * @property {{ row: number, reason: string }[]} leftOutRows
 * @property {Question[]} questions Answered ones too, until it is loaded.
 * @property {number} openQuestions
 */

/**
 * @typedef {{ id: string, customerName: string, streetLine: string }} PlanStop
 * @typedef {{ field: string, from: string, to: string }} FieldChange
 */

/**
 * @typedef {object} PlanDay
 * @property {string} date
 * @property {string} crew
 * @property {(PlanStop & { row: number })[]} added
 * @property {(PlanStop & { row: number, changes: FieldChange[] })[]} changed
 * @property {(PlanStop & { row: number, changes: FieldChange[], from: Slot })[]} moved To this day.
 * @property {PlanStop[]} cancelled
 * @property {number} unchanged
 * @property {'same' | 'kept' | 'replaced'} order Kept: the office's order stays, though the sheet
 *   has another. Replaced: the sheet's order takes the place of the present one.
 */

/**
 * @typedef {object} Question
 * @property {string} id
 * @property {'leftOut' | 'similar'} kind
 * @property {string} text The question, in a sentence or two that name the stop.
 * @property {NamedStop & { status: Status }} stop
 * @property {(Omit<NamedStop, 'id'> & { row: number }) | null} row Null for `leftOut`.
 * @property {'keep' | 'cancel' | 'same' | 'new' | null} answer
 */

/**
 * @typedef {object} Answers
 * @property {'keep' | 'cancel'} [leftOut]
 * @property {'same' | 'new'} [similar]
 * @property {Record<string, 'keep' | 'cancel' | 'same' | 'new'>} [each] By question id. These win.
 */
