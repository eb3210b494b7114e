/** Every write is an operation. The server and the phone judge and apply it by this one table. */
import { z } from 'zod';
import { addDays, dateOf } from './dates.js';
import { PHOTO_MAX_BYTES, UNDO_MS } from './limits.js';
import { extraForm, idSchema, noteForm, PHASES, skipForm, timestampSchema } from './forms.js';
import { HOURS_EVENTS } from './hours.js';
import { isLeadOf, photoMendRefusal, withChange, withItem, withUndone } from './stops.js';

/**
 * @import { RefusalCode } from './problems.js'
 * @import { Stamp, StatusChange, Stop, User } from './snapshot.js'
 * @typedef {Pick<User, 'id' | 'role'>} Author
 */

/**
 * @template {z.ZodType} Schema
 * @typedef {object} Definition
 * @property {Schema} schema
 * @property {RefusalCode} [leadsOnly] What a member is told.
 * @property {true} [officeOnly]
 * @property {true} [changesStatus]
 * @property {(operation: z.infer<Schema>) => string} [target] The earlier operation that it amends.
 * @property {(stop: Stop, operation: z.infer<Schema>, author: Author) => RefusalCode | null} [refusal]
 * @property {(stop: Stop, operation: z.infer<Schema>, stamp: Stamp) => Stop} [effect] Idempotent.
 */

/**
 * @template {z.ZodType} Schema
 * @param {Definition<Schema>} definition
 */
const define = (definition) => definition;

const base = { id: idSchema, tappedAt: timestampSchema };
const onStop = { ...base, stopId: idSchema };
const onPhoto = { ...onStop, photoId: idSchema };
/** `follows` names the status change that was on screen at the tap. */
const statusChange = { ...onStop, follows: idSchema.nullable().default(null) };

/**
 * @param {StatusChange} change
 * @param {string} tappedAt
 */
const isWithinUndo = (change, tappedAt) =>
  Date.parse(tappedAt) - Date.parse(change.tappedAt) <= UNDO_MS;

/** @param {Stamp} stamp */
const madeBy = ({ at, authorId, authorName }) => ({ at, authorId, authorName });

const mendingPhoto = {
  /** @param {{ photoId: string }} operation */
  target: ({ photoId }) => photoId,
  /**
   * @param {Stop} stop
   * @param {{ photoId: string, tappedAt: string }} operation
   * @param {Author} author
   */
  refusal(stop, { photoId, tappedAt }, author) {
    const photo = [...stop.photos, ...stop.removedPhotos].find(({ id }) => id === photoId);
    return photo ? photoMendRefusal(stop, photo, author, dateOf(tappedAt)) : 'unknownPhoto';
  },
};

const OPERATIONS = {
  complete: define({
    schema: z.object({ type: z.literal('complete'), ...statusChange }),
    changesStatus: true,
    effect: (stop, operation, stamp) => withChange(stop, operation, stamp, 'completed'),
  }),

  undo: define({
    schema: z.object({ type: z.literal('undo'), ...onStop, completionId: idSchema }),
    changesStatus: true,
    target: ({ completionId }) => completionId,
    refusal(stop, { completionId, tappedAt }, author) {
      const change = stop.changes.find(({ id }) => id === completionId);
      if (change?.status !== 'completed' || change.authorId !== author.id) {
        return 'notYourCompletion';
      }
      return isWithinUndo(change, tappedAt) ? null : 'undoTooLate';
    },
    effect: (stop, { completionId }) => withUndone(stop, completionId),
  }),

  skip: define({
    schema: skipForm.safeExtend({ type: z.literal('skip'), ...statusChange }),
    changesStatus: true,
    leadsOnly: 'leadsSkip',
    effect: (stop, { reason, detail, ...operation }, stamp) =>
      withChange(stop, operation, stamp, 'skipped', { reason, detail }),
  }),

  unskip: define({
    schema: z.object({ type: z.literal('unskip'), ...onStop, skipId: idSchema }),
    changesStatus: true,
    leadsOnly: 'leadsUnskip',
    target: ({ skipId }) => skipId,
    refusal(stop, { skipId, tappedAt }) {
      const change = stop.changes.find(({ id }) => id === skipId);
      if (change?.status !== 'skipped') return 'notASkip';
      return dateOf(tappedAt) === stop.date || isWithinUndo(change, tappedAt) ? null : 'notItsDay';
    },
    effect: (stop, { skipId }) => withUndone(stop, skipId),
  }),

  reopen: define({
    schema: z.object({ type: z.literal('reopen'), ...statusChange }),
    changesStatus: true,
    officeOnly: true,
    effect: (stop, operation, stamp) => withChange(stop, operation, stamp, 'scheduled'),
  }),

  note: define({
    schema: noteForm.extend({
      type: z.literal('note'),
      ...onStop,
      pinned: z.boolean().default(false),
    }),
    leadsOnly: 'leadsNote',
    effect(stop, { id, text, pinned }, stamp) {
      const note = { id, ...madeBy(stamp), text };
      const pinnedNotes = pinned
        ? withItem(stop.pinnedNotes, { ...note, date: stop.date })
        : stop.pinnedNotes;
      return { ...stop, notes: withItem(stop.notes, note), pinnedNotes };
    },
  }),

  /** The note may be of any visit to this stop's yard. */
  unpin: define({
    schema: z.object({ type: z.literal('unpin'), ...onStop, noteId: idSchema }),
    leadsOnly: 'leadsUnpin',
    target: ({ noteId }) => noteId,
    refusal: (stop, { noteId }) =>
      stop.pinnedNotes.some(({ id }) => id === noteId) ? null : 'unknownNote',
    effect: (stop, { noteId }) => ({
      ...stop,
      pinnedNotes: stop.pinnedNotes.filter(({ id }) => id !== noteId),
    }),
  }),

  photo: define({
    schema: z.object({
      type: z.literal('photo'),
      ...onStop,
      phase: z.enum(PHASES),
      size: z.int().min(1).max(PHOTO_MAX_BYTES),
      width: z.int().min(1),
      height: z.int().min(1),
    }),
    effect(stop, { id, phase, width, height }, stamp) {
      if (stop.removedPhotos.some((removed) => removed.id === id)) return stop;
      const received = /** @type {const} */ ('record');
      const photo = { id, ...madeBy(stamp), phase, phaseAt: null, width, height, received };
      return { ...stop, photos: withItem(stop.photos, photo) };
    },
  }),

  removePhoto: define({
    schema: z.object({ type: z.literal('removePhoto'), ...onPhoto }),
    ...mendingPhoto,
    effect(stop, { photoId }) {
      const photo = stop.photos.find(({ id }) => id === photoId);
      if (!photo) return stop;
      const photos = stop.photos.filter((other) => other !== photo);
      return { ...stop, photos, removedPhotos: withItem(stop.removedPhotos, photo) };
    },
  }),

  setPhase: define({
    schema: z.object({ type: z.literal('setPhase'), ...onPhoto, phase: z.enum(PHASES) }),
    ...mendingPhoto,
    effect: (stop, { photoId, phase }, { at }) => ({
      ...stop,
      photos: stop.photos.map((photo) =>
        photo.id === photoId && at >= (photo.phaseAt ?? '')
          ? { ...photo, phase, phaseAt: at }
          : photo,
      ),
    }),
  }),

  extra: define({
    schema: extraForm.extend({
      type: z.literal('extra'),
      ...onStop,
      photoId: idSchema.nullable().default(null),
    }),
    leadsOnly: 'leadsExtra',
    effect: (stop, { id, service, photoId }, stamp) => ({
      ...stop,
      extraWork: withItem(stop.extraWork, { id, ...madeBy(stamp), service, photoId }),
    }),
  }),

  removeExtra: define({
    schema: z.object({ type: z.literal('removeExtra'), ...onStop, extraId: idSchema }),
    leadsOnly: 'leadsExtra',
    target: ({ extraId }) => extraId,
    refusal(stop, { extraId, tappedAt }) {
      if (!stop.extraWork.some(({ id }) => id === extraId)) return 'unknownExtra';
      return dateOf(tappedAt) <= addDays(stop.date, 1) ? null : 'notItsDay';
    },
    effect: (stop, { extraId }) => ({
      ...stop,
      extraWork: stop.extraWork.filter(({ id }) => id !== extraId),
    }),
  }),

  hours: define({
    schema: z.object({
      type: z.literal('hours'),
      ...base,
      personId: idSchema,
      event: z.enum(HOURS_EVENTS),
    }),
  }),

  deletionRequest: define({ schema: z.object({ type: z.literal('deletionRequest'), ...base }) }),
};

/**
 * @typedef {z.infer<(typeof OPERATIONS)[keyof typeof OPERATIONS]['schema']>} Operation
 * @typedef {Extract<Operation, { stopId: string }>} StopOperation
 * @typedef {Extract<Operation, { type: 'photo' }>} PhotoOperation
 * @typedef {Extract<Operation, { type: 'hours' }>} HoursOperation
 */

/** @type {Map<unknown, Definition<z.ZodType<any>>>} */
const definitions = new Map(Object.entries(OPERATIONS));

/**
 * Undefined for a type that this release does not know.
 * @param {{ type?: unknown }} operation
 */
export const definitionOf = ({ type }) => definitions.get(type);

/**
 * The id of the earlier operation that this one amends, if any.
 * @param {Operation} operation
 */
export const targetOf = (operation) => definitionOf(operation)?.target?.(operation);

/** @type {z.ZodType<Operation>} */
export const operationSchema = z.discriminatedUnion(
  'type',
  /** @type {any} */ ([...definitions.values()].map(({ schema }) => schema)),
);

const label = z
  .string()
  .overwrite((text) => [...text].slice(0, 200).join(''))
  .optional();

/** What the phone knew at a tap. It travels beside the operation, and is no part of its meaning. */
export const contextSchema = z.object({
  /** The stop's placement and services, as they were on screen. */
  placement: z.int().optional(),
  services: z.array(z.string().max(2000)).max(100).optional().catch(undefined),
  /** For a server that has been restored, and may have forgotten the stop. */
  proof: z.string().max(300).optional(),
  customerName: label,
  addressLine: label,
  /** The server's time at the phone's last read. */
  readAt: timestampSchema.optional(),
  /** How far ahead the phone's clock was known to be. */
  clockErrorMs: z.number().default(0),
  /** For a client that sends `sentAt`: whether its clock has run undisturbed since the tap. */
  clockSteady: z.boolean().default(true),
});

/** @typedef {z.infer<typeof contextSchema>} TapContext */

/**
 * @param {Stop} stop
 * @param {Operation} operation
 * @param {Stamp} stamp
 */
export const applyOperation = (stop, operation, stamp) =>
  definitionOf(operation)?.effect?.(stop, operation, stamp) ?? stop;

/**
 * Why this author may not do this, or null. Dates and Undo's window are judged at the tap.
 * @param {Stop} stop
 * @param {StopOperation} operation
 * @param {Author} author
 * @returns {RefusalCode | null}
 */
export function refusalOf(stop, operation, author) {
  const { leadsOnly, refusal } = definitionOf(operation) ?? {};
  if (stop.date > dateOf(operation.tappedAt)) return 'futureStop';
  if (leadsOnly && !isLeadOf(stop, author)) return leadsOnly;
  return refusal?.(stop, operation, author) ?? null;
}
