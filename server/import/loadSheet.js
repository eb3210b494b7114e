/** A load is a merge, worked out without the write lock, and then one change of the schedule. */
import { isDeepStrictEqual } from 'node:util';
import { crewIdFor } from '../accounts/crews.js';
import { digestOf } from '../db/ids.js';
import { Refusal } from '../Refusal.js';
import { officeToday } from '../schedule/calendar.js';
import { layOutVisits } from '../schedule/followPlans.js';
import { earlierReply, scheduleVersion } from '../schedule/history.js';
import { perform } from '../schedule/perform.js';
import { rowsAmong } from '../schedule/stopRecords.js';
import { remember } from './memory.js';
import { Draft } from './plan/Draft.js';
import { mergeList } from './plan/mergeList.js';
import { mergeRoutes } from './plan/mergeRoutes.js';
import { countsInWords } from './planText.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Answers, Load } from '../forms/merge.js'
 * @import { Asked } from '../schedule/perform.js'
 * @import { Sheet } from './read/readSheet.js'
 */

/**
 * @typedef {Omit<Asked, 'preview'> & { answers?: Answers, planId?: string, start?: string, crew?: string }} Options
 *   `planId` is the id of the merge that was shown. `start` and `crew` are for a customer list.
 */

const ATTEMPTS = 3;
/** With SQLite's usual 2 MB, the indexes of a large sheet are written to disk many times over. */
const CACHE_KB = 48_000;
const OVERTAKEN = new Refusal(
  'conflict',
  'The schedule kept changing while the sheet was loading, so nothing was loaded. Try again.',
);

/**
 * What a merge rests on: the office's changes, and the crews' work on the stops that it changes.
 * @param {Draft} draft
 */
const footingOf = ({ business, changedStopIds }) => ({
  version: scheduleVersion(business),
  finished: rowsAmong(business, 'id', changedStopIds, "status <> 'scheduled'"),
});

/**
 * @param {Business} business
 * @param {Sheet} sheet
 * @param {Options} options
 */
function draftOf(business, sheet, { answers = {}, today, ...options }) {
  layOutVisits(business);
  return business.db.reading(() => {
    const draft = new Draft(business, sheet, { answers, today: officeToday(business, today) });
    if (sheet.kind === 'list') mergeList(draft, sheet, options);
    else mergeRoutes(draft, sheet);
    const { merge } = draft;
    merge.leftOutRows.sort((a, b) => a.row - b.row);
    merge.id = digestOf(Object.values(merge).flat());
    return { draft, footing: footingOf(draft) };
  });
}

/**
 * Changes nothing.
 * @param {Business} business
 * @param {Sheet} sheet
 * @param {Options} [options]
 */
export const planSheet = (business, sheet, options = {}) =>
  draftOf(business, sheet, options).draft.merge;

/**
 * @param {Business} business
 * @param {Sheet} sheet
 * @param {Options} options
 * @returns {Load}
 */
function tryToLoad(business, sheet, options) {
  const { draft, footing } = draftOf(business, sheet, options);
  const { merge } = draft;
  const stale = options.planId !== undefined && options.planId !== merge.id;
  if (stale || merge.openQuestions > 0) return { ...merge, loaded: false, stale, undo: null };

  const { load, undo } = perform(business, { ...options, preview: false }, (office) => {
    if (!isDeepStrictEqual(footingOf(draft), footing)) throw OVERTAKEN;
    for (const name of merge.newCrews) crewIdFor(business, name);
    for (const step of draft.steps) step(office);
    const hasChanged = office.edits.size > 0;
    remember(business, draft.memories, hasChanged ? footing.version + 1 : null);
    /** @type {[string, string, string]} */
    const did = [
      'load',
      'Loaded',
      `${merge.kind === 'list' ? 'a customer list' : 'a route sheet'}: ${countsInWords(merge)}`,
    ];
    // The questions are settled, and for a large sheet most of the reply's bulk.
    return {
      did: hasChanged ? did : undefined,
      load: { ...merge, questions: [], loaded: true, stale },
    };
  });
  return { ...load, undo };
}

/**
 * Loads all of the sheet or none. None is loaded while a question is open, or if the merge is no
 * longer the one that `planId` names.
 * @param {Business} business
 * @param {Sheet} sheet
 * @param {Options} [options]
 * @returns {Load}
 */
export function loadSheet(business, sheet, options = {}) {
  business.db.exec(`PRAGMA cache_size = -${CACHE_KB}`);
  for (let attempt = 1; ; attempt += 1) {
    const first = options.once && earlierReply(business, options.once);
    if (first) return { ...first.load, undo: first.undo };
    try {
      return tryToLoad(business, sheet, options);
    } catch (error) {
      if (error !== OVERTAKEN || attempt === ATTEMPTS) throw error;
    }
  }
}
