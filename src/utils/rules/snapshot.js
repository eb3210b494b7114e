/** What the server tells a phone. Replies and the stored cache are both checked against it. */
import { z } from 'zod';
import { PHASES } from './operations.js';

export const ROLES = /** @type {const} */ (['member', 'lead']);

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string(),
  crewId: z.string().nullable(),
  crewName: z.string().nullable(),
  role: z.enum(ROLES),
  isAdmin: z.boolean(),
});

/** `at` is in UTC. The author's name is null once their data is erased. */
const work = z.object({
  id: z.string(),
  at: z.string(),
  authorId: z.string(),
  authorName: z.string().nullable(),
});

const statusSchema = z.enum(['scheduled', 'completed', 'skipped']);

const stopSchema = z.object({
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

  status: statusSchema,
  completedAt: z.string().nullable(),
  completedBy: z.string().nullable(),
  skipReason: z.string().nullable(),
  updatedAt: z.string().nullable(),
  changes: z.array(
    work.extend({
      status: statusSchema,
      skipReason: z.string().nullable(),
      tappedAt: z.string(),
      undone: z.boolean(),
    }),
  ),
  notes: z.array(work.extend({ text: z.string() })),
  photos: z.array(work.extend({ phase: z.enum(PHASES), width: z.number(), height: z.number() })),
});

export const daySchema = z.object({ date: z.string(), stops: z.array(stopSchema) });

export const snapshotSchema = z.object({ user: userSchema, days: z.array(daySchema) });

/**
 * @typedef {z.infer<typeof userSchema>} User
 * @typedef {z.infer<typeof stopSchema>} Stop
 * @typedef {Stop['status']} Status
 * @typedef {Stop['changes'][number]} StatusChange
 * @typedef {Stop['photos'][number]} Photo
 * @typedef {z.infer<typeof daySchema>} Day
 * @typedef {z.infer<typeof snapshotSchema>} Snapshot
 * @typedef {Omit<z.infer<typeof work>, 'id'>} Stamp When an operation counts, and who made it.
 */
