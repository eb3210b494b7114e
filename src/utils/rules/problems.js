/** What went wrong, as a code with parameters. `words/problems.js` puts it into a language. */
import { z } from 'zod';

/** The refusals that a crew can meet, each with its HTTP status. */
export const REFUSAL_STATUS = {
  wrongPassword: 401,
  sessionEnded: 401,
  accountDeactivated: 401,
  accountErased: 401,
  tooManyAttempts: 429,
  noCrew: 403,
  linkInvalid: 404,
  linkUsed: 410,
  linkExpired: 410,
  passwordTooShort: 422,
  currentPasswordWrong: 422,
  noAccount: 403,
  signInCancelled: 403,
  providerDown: 502,
  emailUnverified: 403,
  signInRefused: 403,
  updateApp: 426,

  unknownType: 422,
  idTaken: 409,
  unknownStop: 404,
  otherCrew: 403,
  futureStop: 422,
  stopFull: 422,
  leadsSkip: 422,
  leadsNote: 422,
  leadsUnpin: 422,
  leadsUnskip: 422,
  leadsExtra: 422,
  leadsHours: 422,
  notOnCrew: 403,
  unknownNote: 404,
  unknownExtra: 404,
  notYourCompletion: 422,
  undoTooLate: 422,
  notASkip: 422,
  notItsDay: 422,
  unknownPhoto: 404,
  notYourPhoto: 422,
  otherCrewsPhoto: 403,
  photoNotHere: 404,
  photoEmpty: 422,
  photoDamaged: 422,
  photoTooLarge: 413,

  diskFull: 507,
  serverBusy: 503,
  internal: 500,
};

/** A change on the server may lift these, so the phone sends the work again after one. */
export const ROUTE_REFUSALS = [
  'unknownStop',
  'otherCrew',
  'futureStop',
  'notOnCrew',
  'unknownPhoto',
  'unknownNote',
  'unknownExtra',
  'notASkip',
  'notYourCompletion',
];

/** `message` is the server's English, kept only for a code that this release has no words for. */
export const problemSchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  message: z.string().optional(),
});

/**
 * @typedef {z.infer<typeof problemSchema>} Problem
 * @typedef {keyof typeof REFUSAL_STATUS} RefusalCode
 */

/**
 * @param {Problem} problem As the server sent it.
 * @returns {Problem}
 */
export const withoutEnglish = ({ message, ...problem }) =>
  problem.code in REFUSAL_STATUS ? problem : { ...problem, message };
