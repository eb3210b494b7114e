/** Every write is an operation. These schemas serve the forms, the outbox and the server. */
import { z } from 'zod';
import { PHOTO_MAX_BYTES, RECORDS_PER_REQUEST, TEXT_MAX_CHARACTERS } from './limits.js';

// zod would otherwise compile validators with eval, which the pages' content policy forbids.
z.config({ jitless: true });

export const SKIP_REASONS = /** @type {const} */ ([
  'Gate locked',
  'Weather',
  'Customer asked',
  'Pet or hazard in yard',
  'Equipment problem',
  'Out of time',
  'Other',
]);
export const PHASES = /** @type {const} */ (['before', 'after']);

/** An emoji counts once, not as its two UTF-16 halves. @param {string} text */
export const characterCount = (text) => [...text.trim()].length;

export const idSchema = z
  .string()
  .regex(/^[\w-]{16,64}$/, 'Must be 16 to 64 letters, digits, _ or -');
export const timestampSchema = z.iso.datetime({ offset: true });

const freeText = z
  .string()
  .trim()
  .refine(
    (text) => characterCount(text) <= TEXT_MAX_CHARACTERS,
    `Keep it to ${TEXT_MAX_CHARACTERS} characters`,
  );

export const signInForm = z.object({
  email: z.string().trim().toLowerCase().min(1, 'Enter your email').max(254),
  password: z.string().min(1, 'Enter your password').max(1024),
});

export const noteForm = z.object({ text: freeText.min(1, 'Write the note first') });

export const skipForm = z
  .object({ reason: z.enum(SKIP_REASONS, 'Choose a reason'), detail: freeText.default('') })
  .refine(({ reason, detail }) => reason !== 'Other' || detail !== '', {
    path: ['detail'],
    message: 'Say what the reason is',
  });

const base = { id: idSchema, tappedAt: timestampSchema };
const onStop = { ...base, stopId: idSchema };
/** `follows` names the status change that was on screen at the tap. */
const statusChange = { ...onStop, follows: idSchema.nullable().default(null) };

/** A crew's small writes, which travel in batches. */
export const recordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('complete'), ...statusChange }),
  z.object({ type: z.literal('undo'), ...onStop, completionId: idSchema }),
  skipForm.safeExtend({ type: z.literal('skip'), ...statusChange }),
  noteForm.extend({ type: z.literal('note'), ...onStop }),
  z.object({ type: z.literal('deletionRequest'), ...base }),
]);

export const photoSchema = z.object({
  type: z.literal('photo'),
  ...onStop,
  phase: z.enum(PHASES),
  size: z.int().min(1).max(PHOTO_MAX_BYTES),
  width: z.int().min(1),
  height: z.int().min(1),
});

/** Only the ids are checked here, so that one bad record is refused alone. */
export const batchSchema = z.object({
  sentAt: timestampSchema.optional(),
  operations: z
    .array(z.looseObject({ id: z.string().max(64) }))
    .max(RECORDS_PER_REQUEST, `Send at most ${RECORDS_PER_REQUEST} operations at a time`),
});

/**
 * @typedef {z.infer<typeof recordSchema>} RecordOperation
 * @typedef {z.infer<typeof photoSchema>} PhotoOperation
 * @typedef {{ type: 'reopen', id: string, stopId: string, tappedAt: string, follows: string | null }}
 *   Reopen The office's one operation.
 * @typedef {RecordOperation | PhotoOperation | Reopen} Operation
 * @typedef {Exclude<Operation, { type: 'deletionRequest' }>} StopOperation
 * @typedef {PhotoOperation['phase']} Phase
 */
