/** What a crew member types and picks. These schemas serve the forms, the outbox and the server. */
import { z } from 'zod';
import { TEXT_MAX_CHARACTERS } from './limits.js';

// zod would otherwise compile validators with eval, which the pages' content policy forbids.
z.config({ jitless: true });

/** Each reason's code, with the name that the API also takes and gives. */
export const SKIP_REASON_NAMES = {
  gateLocked: 'Gate locked',
  weather: 'Weather',
  customerAsked: 'Customer asked',
  hazard: 'Pet or hazard in yard',
  equipment: 'Equipment problem',
  outOfTime: 'Out of time',
  other: 'Other',
};
export const SKIP_REASONS = /** @type {SkipReason[]} */ (Object.keys(SKIP_REASON_NAMES));
export const PHASES = /** @type {const} */ (['before', 'after']);

/** @param {unknown} name */
export const skipReasonNamed = (name) =>
  SKIP_REASONS.find((code) => SKIP_REASON_NAMES[code] === name);

/**
 * An emoji counts once, not as its two UTF-16 halves.
 * @param {string} text
 */
export const characterCount = (text) => [...text.trim()].length;

export const idSchema = z
  .string()
  .regex(/^[\w-]{16,64}$/, 'Must be 16 to 64 letters, digits, _ or -');
export const timestampSchema = z.iso.datetime({ offset: true });

// The forms' messages are problem codes.
const freeText = z
  .string()
  .trim()
  .refine((text) => characterCount(text) <= TEXT_MAX_CHARACTERS, 'textTooLong');

export const signInForm = z.object({
  email: z.string().trim().toLowerCase().min(1, 'emailMissing').max(254, 'tooLong'),
  password: z.string().min(1, 'passwordMissing').max(1024, 'tooLong'),
});

export const noteForm = z.object({ text: freeText.min(1, 'noteMissing') });

export const extraForm = z.object({ service: freeText.min(1, 'serviceMissing') });

export const skipForm = z
  .object({
    reason: z.preprocess(
      (reason) => skipReasonNamed(reason) ?? reason,
      z.enum(SKIP_REASONS, 'reasonMissing'),
    ),
    detail: freeText.default(''),
  })
  .refine(({ reason, detail }) => reason !== 'other' || detail !== '', {
    path: ['detail'],
    message: 'detailMissing',
  });

/**
 * @typedef {keyof typeof SKIP_REASON_NAMES} SkipReason
 * @typedef {(typeof PHASES)[number]} Phase
 */
