/** The fields of a customer and of a job. The forms, the sheet, the merge and the download read these. */
import { z } from 'zod';

export const LINE_MAX_CHARACTERS = 200;
export const NOTE_MAX_CHARACTERS = 2_000;
export const JOB_MAX_MINUTES = 24 * 60;
export const PRICE_MAX_CENTS = 100_000_000;

/** @param {number} max */
const text = (max) =>
  z
    .string('Enter some text.')
    .overwrite((typed) => typed.normalize().replace(/\r\n?/g, '\n').trim())
    .max(max, `Shorten this to ${max} characters.`)
    .refine((typed) => !/[^\P{Cc}\t\n]|\uFFFD/u.test(typed), 'This holds an unreadable character.');

export const line = text(LINE_MAX_CHARACTERS).overwrite((typed) => typed.replace(/\s+/g, ' '));
const note = text(NOTE_MAX_CHARACTERS);

const blank = z.union([z.literal(''), z.null()]).transform(() => null);
const time = z.union([blank, z.iso.time({ precision: -1 })], 'Enter a time, such as 08:30.');

/**
 * A number, or a form's text for one. An empty field is null.
 * @param {z.ZodNumber} schema
 * @param {[number, number]} range
 * @param {string} message
 */
const number = (schema, [min, max], message) =>
  z
    .union([z.number(), z.string(), z.null()], message)
    .transform((typed) => (typed === null || `${typed}`.trim() === '' ? null : Number(typed)))
    .refine(
      (value) =>
        value === null || (schema.safeParse(value).success && min <= value && value <= max),
      message,
    );

/** A list, or one text with semicolons between the services. */
const serviceList = z
  .union([z.string(), z.array(z.string()).transform((list) => list.join(';'))], 'Enter some text.')
  .pipe(note)
  .transform((typed) => [...new Set(typed.split(/\s*[;|\n]\s*/).filter(Boolean))]);

const MONEY = 'Enter an amount of money, such as 45 or 52.50.';

/** What belongs to the customer's place, whatever is done there. */
export const CUSTOMER_FIELDS = {
  customerName: { label: 'Customer', schema: line.min(1, "Enter the customer's name."), blank: '' },
  streetLine: { label: 'Address', schema: line.min(1, 'Enter the street address.'), blank: '' },
  locality: { label: 'City, state and zip', schema: line, blank: '' },
  lat: {
    label: 'Latitude',
    schema: number(z.number(), [-90, 90], 'Enter a number from -90 to 90.'),
    blank: null,
  },
  lng: {
    label: 'Longitude',
    schema: number(z.number(), [-180, 180], 'Enter a number from -180 to 180.'),
    blank: null,
  },
  phone: { label: 'Phone', schema: line, blank: '' },
  accessNotes: { label: 'Access notes', schema: note, blank: '' },
};

/** What is done at a visit. A plan holds these for all of its visits. */
export const JOB_FIELDS = {
  services: { label: 'Services', schema: serviceList, blank: [] },
  estMinutes: {
    label: 'Minutes',
    schema: number(
      z.int(),
      [1, JOB_MAX_MINUTES],
      `Enter whole minutes, from 1 to ${JOB_MAX_MINUTES}.`,
    ),
    blank: null,
  },
  windowStart: { label: 'Window start', schema: time, blank: null },
  windowEnd: { label: 'Window end', schema: time, blank: null },
  instructions: { label: 'Instructions', schema: note, blank: '' },
  priceCents: {
    label: 'Price',
    // Text is not taken, since "45" could be dollars or cents.
    schema: z.int(MONEY).min(0, MONEY).max(PRICE_MAX_CENTS, MONEY).nullable(),
    blank: null,
  },
};

export const FIELDS = { ...CUSTOMER_FIELDS, ...JOB_FIELDS };

/**
 * @template {Record<string, { schema: z.ZodType }>} Table
 * @param {Table} table
 * @returns {z.ZodObject<{ [Name in keyof Table]: Table[Name]['schema'] }>}
 */
const formOf = (table) =>
  /** @type {any} */ (
    z.object(Object.fromEntries(Object.entries(table).map(([name, { schema }]) => [name, schema])))
  );

/** @type {(table: Record<string, { blank: unknown }>) => any} */
const blankOf = (table) =>
  Object.fromEntries(Object.entries(table).map(([name, field]) => [name, field.blank]));

export const customerForm = formOf(CUSTOMER_FIELDS);
export const jobForm = formOf(JOB_FIELDS);

/**
 * @typedef {z.output<typeof customerForm>} Customer
 * @typedef {z.output<typeof jobForm>} Job
 */

/** @type {Customer} */
export const BLANK_CUSTOMER = blankOf(CUSTOMER_FIELDS);
/** @type {Job} */
export const BLANK_JOB = blankOf(JOB_FIELDS);
export const CUSTOMER_FIELD_NAMES = /** @type {(keyof Customer)[]} */ (
  Object.keys(CUSTOMER_FIELDS)
);
export const JOB_FIELD_NAMES = /** @type {(keyof Job)[]} */ (Object.keys(JOB_FIELDS));

/**
 * These fields of something, without those that it lacks.
 * @template {object} Thing
 * @template {keyof Thing} Name
 * @param {Thing} thing
 * @param {readonly Name[]} names
 */
export function pick(thing, names) {
  const picked = /** @type {Pick<Thing, Name>} */ ({});
  for (const name of names) if (thing[name] !== undefined) picked[name] = thing[name];
  return picked;
}

/** @param {{ windowStart?: string | null, windowEnd?: string | null }} job */
export const windowRunsForward = ({ windowStart, windowEnd }) =>
  !windowStart || !windowEnd || windowStart <= windowEnd;
export const BACKWARD_WINDOW = 'The window ends before it starts.';

/** @param {{ streetLine: string, locality: string }} place */
export const addressOf = ({ streetLine, locality }) =>
  locality ? `${streetLine}, ${locality}` : streetLine;

/**
 * The same for any spelling or order of the same services.
 * @param {{ services: string[] }} job
 */
export const servicesKey = ({ services }) =>
  services
    .map((service) => service.toLowerCase())
    .sort()
    .join(';');

/**
 * A job that names no services may be any.
 * @type {(one: { services: string[] }, other: { services: string[] }) => boolean}
 */
export const isSameJob = (one, other) =>
  one.services.length === 0 ||
  other.services.length === 0 ||
  servicesKey(one) === servicesKey(other);

const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** @param {number} cents */
export const moneyInWords = (cents) => dollars.format(cents / 100);

/**
 * What someone typed as a price, in cents. Nothing gives null, and anything but money NaN, which
 * the price's schema refuses.
 * @param {string} typed
 */
export function centsOf(typed) {
  if (typed.trim() === '') return null;
  const isMoney = /^\s*\$?\s*(\d+|\d{1,3}(,\d{3})+|(?=\.\d))(\.\d{0,2})?\s*$/.test(typed);
  return isMoney ? Math.round(Number(typed.replace(/[$,]/g, '')) * 100) : NaN;
}

/** The labels of the other fields that the office's forms and the API share. */
const OTHER_LABELS = {
  date: 'Day',
  from: 'From',
  to: 'To',
  until: 'Until',
  firstDay: 'First day',
  lastDay: 'Last day',
  lastDayTo: "The last day's stops",
  crewId: 'Crew',
  propertyId: 'Customer',
  stopIds: 'Stops',
  planIds: 'Plans',
  rhythm: 'How often',
  everyWeeks: 'How often',
  addCents: 'Amount',
  personId: 'Person',
  service: 'Extra work',
  dayHours: 'Hours in a full day',
  timeZone: 'Time zone',
  privacyUrl: 'Privacy policy',
  email: 'Email, phone or user name',
};

/**
 * A field as its form names it. Without a label of its own, `workingDays` is "Working days".
 * @param {string} name
 */
export function labelOf(name) {
  if (Object.hasOwn(FIELDS, name)) return FIELDS[/** @type {keyof typeof FIELDS} */ (name)].label;
  if (Object.hasOwn(OTHER_LABELS, name)) {
    return OTHER_LABELS[/** @type {keyof typeof OTHER_LABELS} */ (name)];
  }
  const words = name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}
