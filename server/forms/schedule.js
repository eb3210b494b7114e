/** What the office may ask of the schedule, and what it is told. Its forms and the API share these. */
import { z } from 'zod';
import {
  BACKWARD_WINDOW,
  customerForm,
  jobForm,
  line,
  PRICE_MAX_CENTS,
  windowRunsForward,
} from './fields.js';
import { everyWeeks, rhythmSchema, weekdays } from './rhythm.js';

/**
 * @import { Status, Stop } from '../../src/utils/rules/snapshot.js'
 * @import { Customer, Job } from './fields.js'
 * @import { Rhythm } from './rhythm.js'
 */

const CHOSEN_MAX = 5_000;

const day = z.iso.date('Choose a day.');
const dayOrNone = z.union([z.literal('').transform(() => null), z.null(), day], 'Choose a day.');
const crewId = z.string('Choose a crew.').min(1, 'Choose a crew.');
const propertyId = z.string('Choose a customer.').min(1, 'Choose a customer.');

/** @param {string} thing */
const some = (thing) =>
  z
    .array(z.string(), `Choose at least one ${thing}.`)
    .min(1, `Choose at least one ${thing}.`)
    .max(CHOSEN_MAX, `Choose at most ${CHOSEN_MAX} ${thing}s at a time.`);
const stopIds = some('stop');
const planIds = some('plan');

const customer = customerForm.partial().shape;
const job = jobForm.partial().shape;

/**
 * The rules that span fields, for any form that has those fields.
 * @type {(form: any, context: z.RefinementCtx) => void}
 */
function fieldsAgree(form, context) {
  /** @type {(field: string, message: string) => void} */
  const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if (!windowRunsForward(form)) refuse('windowEnd', BACKWARD_WINDOW);
  if (typeof form.lat !== typeof form.lng)
    refuse('lng', 'Give both the latitude and the longitude.');
  if (form.lastDay && form.lastDay < form.firstDay)
    refuse('lastDay', 'The plan ends before it starts.');
  if (form.to < form.from) refuse('to', 'The pause ends before it starts.');
}

/** @type {typeof fieldsAgree} */
function namesCustomer(form, context) {
  if (form.propertyId) return;
  for (const [field, message] of [
    ['customerName', "Enter the customer's name."],
    ['streetLine', 'Enter the street address.'],
  ]) {
    if (!form[field]) context.addIssue({ code: 'custom', path: [field], message });
  }
}

/** A known customer by `propertyId`, or else the one that the customer's fields name. */
const whoFor = { ...customer, propertyId: z.string().optional() };

/** `after` is the stop, or for a plan the plan, that it follows. Null is first, and none is last. */
const after = z.string().nullable().optional();

/** With `done`, it records a visit that was made today or earlier. */
export const addStopForm = z
  .object({ ...whoFor, ...job, date: day, crewId, after, done: z.boolean().default(false) })
  .superRefine(namesCustomer)
  .superRefine(fieldsAgree);

/** A field that is left out stays as it is. */
export const editStopForm = z
  .object({
    ...customer,
    ...job,
    laterToo: z.boolean().default(false),
    pastToo: z.boolean().optional(),
  })
  .superRefine(fieldsAgree);

/** With `date`, the stop was done on that day and not on its own. */
export const completeForm = z.object({ date: day.optional() }).default({});

export const stopsForm = z.object({ stopIds });

/**
 * Without `date` each stop keeps its day, and without `crewId` its crew. With `bestSlot`, each
 * joins its new route where it fits best, and not at the end.
 */
export const moveForm = z
  .object({
    stopIds,
    date: day.optional(),
    crewId: crewId.optional(),
    bestSlot: z.boolean().default(false),
  })
  .refine((form) => form.date || form.crewId, {
    path: ['date'],
    message: 'Choose a day or a crew.',
  });

/** Without `until`, the plan has no last day. */
export const repeatForm = z.object({ stopIds, everyWeeks, until: dayOrNone.default(null) });

/** `lastDayTo` says where the week's last stops go, in place of the next working day. */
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
  everyWeek: z.boolean().default(false),
});

export const crewForm = z.object({
  name: line.min(1, "Enter the crew's name."),
  merge: z.boolean().default(false),
});

export const addCustomerForm = z
  .object(customer)
  .superRefine(namesCustomer)
  .superRefine(fieldsAgree);

/** With `pastToo` it is a correction. Without, past visits keep the name and address that they had. */
export const editCustomerForm = z
  .object({ ...customer, pastToo: z.boolean().default(true) })
  .superRefine(fieldsAgree);

/** The customer `propertyId` becomes part of `intoId`. */
export const joinForm = z
  .object({ propertyId, intoId: propertyId })
  .refine((form) => form.propertyId !== form.intoId, 'Choose two different customers.');

export const addPlanForm = z
  .object({
    ...whoFor,
    ...job,
    rhythm: rhythmSchema,
    crewId,
    firstDay: day.optional(),
    lastDay: dayOrNone.default(null),
    after,
  })
  .superRefine(namesCustomer)
  .superRefine(fieldsAgree);

/** Without `from`, a change of plans begins today. */
const plansFrom = { planIds, from: day.optional() };

export const plansForm = z.object(plansFrom);

/** `weekdays` moves plans to other days, and leaves how often each comes. */
export const changePlansForm = z
  .object({
    ...plansFrom,
    ...job,
    rhythm: rhythmSchema.optional(),
    weekdays: weekdays.optional(),
    crewId: crewId.optional(),
  })
  .superRefine(fieldsAgree);

/** `to` is the last day without visits. */
export const pauseForm = z.object({ ...plansFrom, to: day }).superRefine(fieldsAgree);

/** A `lastDay` of null lets the plans go on. */
export const endPlansForm = z.object({ planIds, lastDay: dayOrNone });

const PERCENT = 'Enter a percentage from -99 to 100.';
const AMOUNT = 'Enter an amount of money, such as 2.50.';

/** A percentage is rounded to the nearest multiple of `roundToCents`. */
export const raisePricesForm = z
  .object({
    ...plansFrom,
    percent: z.number(PERCENT).min(-99, PERCENT).max(100, PERCENT).optional(),
    addCents: z.int(AMOUNT).min(-PRICE_MAX_CENTS, AMOUNT).max(PRICE_MAX_CENTS, AMOUNT).optional(),
    roundToCents: z.int().min(1).max(1_000).default(1),
  })
  .refine(({ percent, addCents }) => (percent === undefined) !== (addCents === undefined), {
    path: ['percent'],
    message: 'Enter either a percentage or an amount.',
  });

export const nextSeasonForm = z
  .object({ planIds, firstDay: day, lastDay: dayOrNone.default(null) })
  .superRefine(fieldsAgree);

export const undoForm = z.object({ changeId: z.int('Choose a change from the history.') });

/**
 * One customer's place.
 * @typedef {Customer & object & PropertyParts} Property
 * @typedef {object} PropertyParts
 * @property {string} id
 * @property {string | null} positionSource 'mapbox' or 'notFound', once Mapbox was asked.
 * @property {Record<string, string>} otherColumns The sheet's other columns, which phones never get.
 * @property {{ until: string, at: string, place: Partial<Customer> }[]} former The names and
 *   addresses that it had, oldest first. Each holds for the days before `until`, and for the visits
 *   that were finished by the time `at`.
 * @property {boolean} removed Adding it was undone, or it was joined to another.
 * @property {string | null} joinedTo
 */

/**
 * A property's standing order.
 * @typedef {object} Plan
 * @property {string} id
 * @property {string} propertyId
 * @property {Terms[]} terms By date. The first one's `from` is the plan's first day.
 * @property {string | null} lastDay
 * @property {{ from: string, to: string }[]} pauses
 * @property {boolean} removed Adding it was undone.
 *
 * @typedef {Job & { from: string, rhythm: Rhythm, crewId: string }} Terms What holds from a date.
 */

/**
 * One visit, without its work.
 * @typedef {Customer & Job & StopParts} ScheduledStop
 * @typedef {object} StopParts
 * @property {string} id
 * @property {string} propertyId
 * @property {string | null} planId Null for a one-off.
 * @property {string} crewId
 * @property {string} date
 * @property {number} sequence
 * @property {number} placement
 * @property {Status} status
 * @property {boolean} moved The office chose its crew and day.
 * @property {boolean} cancelled
 * @property {boolean} removed It counts as cancelled because its plan no longer has it.
 * @property {string} addressLine
 * @property {boolean} positionFound
 * @property {Record<string, string>} otherColumns
 * @property {Record<string, number | null>} extraPrices The prices of its extra work, by that work's id.
 * @property {string[]} thisVisitOnly The fields in which it differs from its plan and property.
 *
 * @typedef {Partial<Customer & Job & Pick<StopParts, 'otherColumns' | 'extraPrices'>>} OwnFields
 */

/**
 * @typedef {{ id: string, name: string }} Crew
 * @typedef {Stop & ScheduledStop & { crewName: string }} OfficeStop
 * @typedef {Crew & { stops: OfficeStop[], removedStops: OfficeStop[] }} CrewDay `removedStops` are the cancelled ones.
 * @typedef {OfficeStop & { nextVisit: string | null }} NotDoneStop
 * @typedef {{ date: string, crew: string }} Slot
 * @typedef {Slot & { id: string, customerName: string, streetLine: string }} NamedStop
 */

/**
 * A plan as it stands today, with the terms that are still to begin and the pauses not yet over.
 * @typedef {Omit<Terms, 'from'> & Pick<Plan, 'id' | 'lastDay' | 'pauses'> &
 *   { firstDay: string, later: Terms[], nextVisit: string | null }} PlanToday
 * @typedef {Customer & Pick<Property, 'id' | 'otherColumns'> &
 *   { addressLine: string, plans: PlanToday[], nextVisit: string | null }} CustomerRow
 * @typedef {{ property: CustomerRow & Pick<Stop, 'phones'>, coming: OfficeStop[], past: OfficeStop[], more: boolean }} CustomerRecord
 * @typedef {Customer & Job & { id: string, addressLine: string, lastDate: string | null }} Match
 *   Its job is the customer's usual one.
 */

/**
 * What an action did, or with `preview` what it would do.
 * @typedef {object} Outcome
 * @property {string} summary One sentence.
 * @property {boolean} changed
 * @property {(NamedStop & { to?: Slot, phone?: string })[]} stops Those that it touches, each where it was.
 * @property {(NamedStop & { reason: string })[]} unchanged Those that it leaves as they are.
 * @property {PlanOutcome[]} plans
 * @property {string[]} warnings
 * @property {{ changeId: number } | null} undo The body for `PUT /office/undo`.
 * @property {number} version For the next change's `If-Match`.
 */

/**
 * @typedef {object} PlanOutcome
 * @property {string} id
 * @property {string} propertyId
 * @property {string} customerName
 * @property {string} streetLine
 * @property {string} detail What changes for this plan, or why nothing does.
 * @property {string[]} dates Its first few visits from the day of the change.
 */

/**
 * @typedef {object} HistoryEntry
 * @property {number} id
 * @property {string} at
 * @property {string | null} author Null for the command line, or an erased account.
 * @property {string} summary
 * @property {boolean} undone
 * @property {boolean} canUndo Undoing it is still refused if a later change has built on it.
 */
