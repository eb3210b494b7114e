/** Runs an office action, for good or only to say what it would do. */
import { listCrews } from '../../accounts/crews.js';
import { Refusal } from '../../Refusal.js';
import { officeToday } from '../calendar.js';
import { detailsOf, propertiesBy } from '../entries.js';

/**
 * @import { NamedStop, Outcome } from '../../forms/schedule.js'
 * @import { User } from '../../../src/utils/rules/snapshot.js'
 * @import { Business } from '../../db/business.js'
 * @import { Entry, Route } from '../entries.js'
 * @typedef {{ business: Business, today: string, admin: User }} Office
 */

/**
 * An outcome whose summary is still in parts: the verb, as in "will move" and in "moved", and the
 * rest. Without them nothing was changed.
 * @typedef {Partial<Omit<Outcome, 'summary'>> & { did?: [string, string, string] }} Result
 */

/** Thrown to roll a preview back. */
const PREVIEW_ENDS = new Error('A preview changes nothing.');

/**
 * A preview takes the very same steps and is rolled back, so it cannot say anything else.
 * @param {Business} business
 * @param {{ admin: User, today?: string, preview?: boolean }} request
 * @param {(office: Office) => Result} action
 * @returns {Outcome}
 */
export function perform(business, { admin, today, preview }, action) {
  const office = { business, admin, today: officeToday(business, today) };
  let result = /** @type {Result} */ ({});
  try {
    business.db.transaction(() => {
      result = action(office);
      if (preview) throw PREVIEW_ENDS;
    });
  } catch (error) {
    if (error !== PREVIEW_ENDS) throw error;
  }
  const { did, undo = null, ...lists } = result;
  const summary = did && `${preview ? `This will ${did[0]}` : did[1]} ${did[2]}.`;
  return {
    summary: summary ?? (preview ? 'This will change nothing.' : 'Nothing was changed.'),
    stops: [],
    unchanged: [],
    warnings: [],
    ...lists,
    undo: preview ? null : undo,
  };
}

/**
 * @param {Business} business
 * @param {string} id
 */
export function crewById(business, id) {
  const crew = listCrews(business).find((one) => one.id === id);
  if (!crew) throw new Refusal('notFound', 'The server does not know this crew.');
  return crew;
}

/**
 * Names these stops, and any route.
 * @param {Business} business
 * @param {Entry[]} entries
 */
export function namesFor(business, entries) {
  const crews = new Map(listCrews(business).map(({ id, name }) => [id, name]));
  const ids = entries.map(({ propertyId }) => propertyId);
  const places = new Map(Array.from(propertiesBy(business.db, 'id', ids), (one) => [one.id, one]));

  /** @param {Route} route */
  const slot = ({ crewId, date }) => ({ date, crew: crews.get(crewId) ?? '' });

  /**
   * @param {Entry} entry
   * @returns {NamedStop}
   */
  function stop(entry) {
    const { customerName = '', streetLine = '' } = {
      ...places.get(entry.propertyId),
      ...detailsOf(entry),
    };
    return { id: entry.id, customerName, streetLine, ...slot(entry) };
  }

  return { slot, stop };
}

/**
 * Parts the stops that an action takes from those that it leaves, with the reason.
 * @param {Entry[]} entries
 * @param {ReturnType<typeof namesFor>} names
 * @param {(entry: Entry) => string | false} reasonToLeave
 */
export function sortOut(entries, names, reasonToLeave) {
  const reasons = entries.map(reasonToLeave);
  return {
    taken: entries.filter((_, n) => !reasons[n]),
    unchanged: reasons.flatMap((reason, n) =>
      reason ? { ...names.stop(entries[n]), reason } : [],
    ),
  };
}
