/** Makes one change of the office: whole or not at all, once, and never over someone else's. */
import { officeToday } from './calendar.js';
import { layOutVisits } from './followPlans.js';
import {
  addToHistory,
  conflictWith,
  earlierReply,
  editsAfter,
  keepReply,
  mainEdits,
  scheduleVersion,
} from './history.js';
import { refuseOverfullRoutes } from './limits.js';
import { logRoutes, NO_ROUTE } from './log.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Outcome } from '../forms/schedule.js'
 * @import { Office } from './edits.js'
 */

/**
 * @typedef {object} Asked
 * @property {string | null} [authorId] None for the command line.
 * @property {string} [today] The caller's date, for a business that has chosen no time zone.
 * @property {boolean} [preview]
 * @property {{ key: string, request: string }} [once] Its Idempotency-Key, and a digest of the request.
 * @property {number} [version] The schedule's version that its author was shown.
 */

/**
 * What an action gives back: parts of its outcome, and these.
 * - `did` is its summary in three parts, such as ['move', 'Moved', 'Ada to Friday']. The first is
 *   for a preview. Without `did`, nothing was changed.
 * - `undoes` is the change that it takes back.
 * - `final` means that neither it nor any earlier change can be undone.
 * - `isWork` means that an action of its own takes it back, such as Reopen, and Undo does not.
 * @typedef {Partial<Omit<Outcome, 'summary' | 'changed' | 'undo' | 'version'>> &
 *   { did?: [string, string, string], undoes?: number, final?: boolean, isWork?: boolean }} Result
 */

/** Thrown to roll a preview back. */
const PREVIEW_ENDS = new Error('A preview changes nothing.');

/**
 * @param {Office} office
 * @param {number} version
 */
function refuseIfChangedSince({ business, edits }, version) {
  const mine = new Set(mainEdits([...edits.values()]).map(({ kind, id }) => `${kind} ${id}`));
  const theirs = editsAfter(business, version).find(({ kind, id }) => mine.has(`${kind} ${id}`));
  if (theirs)
    throw conflictWith(
      business,
      theirs.changeId,
      'Nothing of yours was saved. Look again, and then repeat it if you still want to.',
    );
}

/**
 * A preview takes the very same steps and is rolled back, so it cannot say anything else.
 * @template {Result} Reply
 * @param {Business} business
 * @param {Asked} asked
 * @param {(office: Office) => Reply} action
 * @returns {Outcome & Omit<Reply, keyof Result>}
 */
export function perform(business, { authorId = null, today, preview, once, version }, action) {
  /** @type {Office} */
  const office = {
    business,
    authorId,
    today: officeToday(business, today),
    edits: new Map(),
    routes: [],
  };

  function act() {
    const { did, undoes, final, isWork, ...rest } = action(office);
    if (version !== undefined) refuseIfChangedSince(office, version);
    refuseOverfullRoutes(office);
    if (isWork) office.edits.clear();
    const nothing = preview ? 'This will change nothing.' : 'Nothing was changed.';
    const summary = did ? `${preview ? `This will ${did[0]}` : did[1]} ${did[2]}.` : nothing;
    let undo = null;
    if (did && !preview) {
      const changeId = addToHistory(office, { summary, undoes, final });
      if (office.edits.size > 0 && !undoes && !final) undo = { changeId };
      logRoutes(business, [NO_ROUTE, ...office.routes]);
    }
    return {
      summary,
      changed: Boolean(did),
      stops: [],
      unchanged: [],
      plans: [],
      warnings: [],
      ...rest,
      undo,
      version: scheduleVersion(business),
    };
  }

  /** @type {any} */
  let reply;
  layOutVisits(business);
  try {
    business.db.transaction(() => {
      reply = !preview && once && earlierReply(business, once);
      if (reply) return;
      reply = act();
      if (preview) throw PREVIEW_ENDS;
      if (once) keepReply(business, once, reply);
    });
  } catch (error) {
    if (error !== PREVIEW_ENDS) throw error;
  }
  return reply;
}
