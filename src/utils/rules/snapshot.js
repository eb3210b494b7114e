/** What the server tells a phone. Replies and the stored cache are both checked against it. */
import { z } from 'zod';
import { PHASES } from './forms.js';
import { HOURS_EVENTS } from './hours.js';

export const ROLES = /** @type {const} */ (['member', 'lead']);

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string(),
  crewId: z.string().nullable(),
  crewName: z.string().nullable(),
  role: z.enum(ROLES),
  isAdmin: z.boolean(),
  deletionRequested: z.boolean().optional(),
});

/** `at` is in UTC. The author's name is null once their data is erased. */
const work = z.object({
  id: z.string(),
  at: z.string(),
  authorId: z.string(),
  authorName: z.string().nullable(),
});

/** The server's signed word that it showed this to the user. A tap carries it back. */
const proof = z.string().optional();

const statusSchema = z.enum(['scheduled', 'completed', 'skipped']);

/** `reason` is a code, and may be one that a newer server added. */
const skipSchema = z.object({ reason: z.string(), detail: z.string() }).nullable();

const noteSchema = work.extend({ text: z.string() });

/** A note of any visit to the yard, with that visit's date. */
const yardNotes = z.array(noteSchema.extend({ date: z.string() })).default([]);

const photoSchema = work.extend({
  phase: z.enum(PHASES),
  /** When it was last switched between Before and After. */
  phaseAt: z.string().nullable(),
  width: z.number(),
  height: z.number(),
  /** How much of it the server has. */
  received: z.enum(['record', 'preview', 'full', 'erased']),
});

/** A field with a default is one that an older cache lacks. */
export const stopSchema = z.object({
  id: z.string(),
  date: z.string(),
  sequence: z.number(),
  customerName: z.string(),
  streetLine: z.string(),
  addressLine: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  windowStart: z.string().nullable(),
  windowEnd: z.string().nullable(),
  services: z.array(z.string()),
  estMinutes: z.number().nullable(),
  instructions: z.string(),
  accessNotes: z.string(),
  phone: z.string(),
  /** Each number in `phone`, as it is written and as it is dialled. */
  phones: z.array(z.object({ text: z.string(), number: z.string() })).default([]),
  /** The position was looked up from the address, so Navigate keeps to the address. */
  positionFound: z.boolean(),
  /** Counts the crews and days that the stop has been given to. */
  placement: z.number(),
  cancelled: z.boolean(),
  proof,
  lastVisit: z
    .object({
      date: z.string(),
      status: statusSchema,
      skip: skipSchema,
      notes: z.array(noteSchema),
      photoId: z.string().nullable(),
    })
    .nullable(),
  lastMown: z.object({ date: z.string(), photoId: z.string() }).nullable().default(null),
  /** Oldest first. */
  pinnedNotes: yardNotes,
  /** Of earlier visits, newest first. */
  recentNotes: yardNotes,

  status: statusSchema,
  completedAt: z.string().nullable(),
  completedBy: z.string().nullable(),
  skip: skipSchema,
  skipReason: z.string().nullable(),
  updatedAt: z.string().nullable(),
  changes: z.array(
    work.extend({
      status: statusSchema,
      placement: z.number(),
      skip: skipSchema,
      skipReason: z.string().nullable(),
      tappedAt: z.string(),
      undone: z.boolean(),
      byOffice: z.boolean().default(false),
    }),
  ),
  notes: z.array(noteSchema),
  photos: z.array(photoSchema),
  removedPhotos: z.array(photoSchema),
  extraWork: z
    .array(work.extend({ service: z.string(), photoId: z.string().nullable() }))
    .default([]),
});

/** Where a stop is now. `crewName` is null unless another crew has it. */
const whereabouts = z.object({ date: z.string(), crewName: z.string().nullable() });

export const daySchema = z.object({
  date: z.string(),
  stops: z.array(stopSchema),
  movedAway: z.array(whereabouts.extend({ id: z.string() })).default([]),
});

/** A stop as it was when it left the route. With `crewChanged`, it is the user who was moved. */
export const goneStopSchema = stopSchema.extend({
  gone: whereabouts.extend({ cause: z.enum(['moved', 'cancelled', 'crewChanged']) }),
  /** Whether the user was only a member of its crew when it left. */
  wasMember: z.boolean().default(false),
});

/** What a phone holds beside its days. */
export const crewSchema = z.object({
  user: userSchema,
  settings: z.object({
    trackHours: z.boolean(),
    privacyUrl: z.string(),
    usualServices: z.array(z.string()),
  }),
  /** Those whose hours the user may tap. */
  people: z.array(z.object({ id: z.string(), displayName: z.string(), proof })),
  hours: z.array(
    z.object({
      id: z.string(),
      personId: z.string(),
      event: z.enum(HOURS_EVENTS),
      at: z.string(),
      date: z.string(),
    }),
  ),
});

/** A long poll's reply: whole days, and single stops of other days. With `user`, it is everything. */
export const changesSchema = crewSchema.partial().extend({
  cursor: z.string(),
  /** Changes when the server has something new to say about the phone's kept copies. */
  copiesMark: z.string().default(''),
  receivedAt: z.number(),
  repliedAt: z.number(),
  days: z.array(daySchema),
  stops: z.array(stopSchema),
});

/**
 * @typedef {z.infer<typeof userSchema>} User
 * @typedef {z.infer<typeof stopSchema>} Stop
 * @typedef {z.infer<typeof goneStopSchema>} GoneStop
 * @typedef {Stop['status']} Status
 * @typedef {Stop['changes'][number]} StatusChange
 * @typedef {Stop['photos'][number]} Photo
 * @typedef {Stop['pinnedNotes'][number]} YardNote
 * @typedef {z.infer<typeof daySchema>} Day
 * @typedef {z.infer<typeof changesSchema>} Changes
 * @typedef {{ date: string, crewId?: string | null, stops: { id: string, customerName: string }[] }} SeenRoute
 * @typedef {z.infer<typeof crewSchema> & {
 *   days: Day[], goneStops: GoneStop[], readAt: string | null, seenRoute: SeenRoute | null
 * }} Snapshot
 * @typedef {Omit<z.infer<typeof work>, 'id'> & { placement: number, byOffice?: boolean }} Stamp
 *   When an operation counts, who made it, and on which placement.
 */
