/** Loading a sheet is a plan, and then its application. */
import { Refusal } from '../Refusal.js';
import { officeToday } from '../schedule/calendar.js';
import { changeSchedule } from '../schedule/edits.js';
import { draftSheet } from './plan/draft.js';

/**
 * @import { Answers, Plan } from '../forms/schedule.js'
 * @import { Business } from '../db/business.js'
 * @import { Sheet } from './plan/draft.js'
 * @typedef {{ answers?: Answers, today?: string }} Options
 */

const ATTEMPTS = 3;

/**
 * @param {Business} business
 * @param {Sheet} sheet
 * @param {Options} options
 */
const draft = (business, sheet, { answers = {}, today }) =>
  business.db.reading(() =>
    draftSheet(business, sheet, { answers, today: officeToday(business, today) }),
  );

/**
 * Changes nothing, and takes no lock.
 * @param {Business} business
 * @param {Sheet} sheet
 * @param {Options} [options]
 */
export const planSheet = (business, sheet, options = {}) => draft(business, sheet, options).plan;

/**
 * Null if someone else changed the schedule between the plan and the lock.
 * @param {Business} business
 * @param {Sheet} sheet
 * @param {Options & { planId?: string }} options
 */
function tryToLoad(business, sheet, options) {
  const { plan, edits, version } = draft(business, sheet, options);
  const stale = options.planId !== undefined && options.planId !== plan.id;
  if (stale || plan.openQuestions > 0) return { ...plan, loaded: false, stale };
  // They are settled, and for a large sheet most of the plan's bulk.
  plan.questions = [];
  return changeSchedule(business, edits, version) ? { ...plan, loaded: true, stale } : null;
}

/**
 * Loads all of the sheet or none. None is loaded while a question is open, or if its plan is no
 * longer the one that `planId` names.
 * @param {Business} business
 * @param {Sheet} sheet
 * @param {Options & { planId?: string }} [options]
 * @returns {Plan & { loaded: boolean, stale: boolean }}
 */
export function loadSheet(business, sheet, options = {}) {
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    const result = tryToLoad(business, sheet, options);
    if (result) return result;
  }
  throw new Refusal(
    'conflict',
    'The schedule kept changing while the sheet was loading, so nothing was loaded. Try again.',
  );
}
