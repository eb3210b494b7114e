/** What a yard's other visits tell the next crew: notes, the last visit and the last mown photo. */
import { grouped } from '../db/bulk.js';
import { logRoutes, routesVisiting } from '../schedule/log.js';
import { earlierVisits, stopsWithIds } from '../schedule/stops.js';
import { withWork } from './stops.js';

/**
 * @import { Stop, YardNote } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @typedef {Pick<Stop, 'pinnedNotes' | 'recentNotes' | 'lastVisit' | 'lastMown'>} Yard
 */

const VISITS_LOOKED_BACK = 10;
const RECENT_NOTES = 5;

const ON_THESE_STOPS = 'stop_id IN (SELECT value FROM json_each(?))';
const PINNED = "body ->> 'pinned'";

/**
 * Oldest first.
 * @param {Business} business
 * @param {string} condition
 * @param {string[]} parameters
 * @returns {(Omit<YardNote, 'date'> & { stopId: string })[]}
 */
const notesWhere = ({ db }, condition, ...parameters) =>
  db.all(
    `SELECT operations.id, at, user_id AS authorId, display_name AS authorName,
      body ->> 'text' AS text, stop_id AS stopId
    FROM operations JOIN users ON users.id = user_id
    WHERE type = 'note' AND ${condition} ORDER BY at, position`,
    ...parameters,
  );

/**
 * The notes that are pinned to any yard, oldest first.
 * @param {Business} business
 */
export function pinnedNotes(business) {
  const notes = notesWhere(
    business,
    `${PINNED} AND operations.id NOT IN (SELECT body ->> 'noteId' FROM operations WHERE type = 'unpin')`,
  );
  const stops = stopsWithIds(business, [...new Set(notes.map(({ stopId }) => stopId))]);
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  return notes.flatMap((note) => {
    const stop = stopsById.get(note.stopId);
    return stop ? { ...note, date: stop.date, propertyId: stop.propertyId } : [];
  });
}

/**
 * Has the phones read a stop's yard again. A trigger does this for work that arrives on its own stop.
 * @param {Business} business
 * @param {string} stopId
 */
export function logYard(business, stopId) {
  const propertyIds = stopsWithIds(business, [stopId]).map(({ propertyId }) => propertyId);
  logRoutes(business, routesVisiting(business, propertyIds));
}

/** @param {Stop} visit */
const afterPhotoOf = ({ photos }) =>
  photos.findLast(({ phase, received }) => phase === 'after' && received !== 'record')?.id ?? null;

/**
 * Gives a way to look up each of these stops' yards.
 * @param {Business} business
 * @param {string[]} stopIds
 * @returns {(stop: { id: string, propertyId: string }) => Yard}
 */
export function readYards(business, stopIds) {
  const earlier = earlierVisits(business, stopIds, VISITS_LOOKED_BACK);
  const earlierIds = JSON.stringify(earlier.map(({ id }) => id));
  const pinned = grouped(
    stopIds.length > 0 ? pinnedNotes(business) : [],
    (note) => note.propertyId,
  );
  const notes = notesWhere(business, `${ON_THESE_STOPS} AND ${PINNED} IS NOT 1`, earlierIds);
  const [earlierOf, notesOf] = [
    grouped(earlier, ({ stopId }) => stopId),
    grouped(notes, ({ stopId }) => stopId),
  ];
  const photoSql = `SELECT DISTINCT stop_id FROM operations WHERE type = 'photo' AND ${ON_THESE_STOPS}`;
  const withPhotos = new Set(business.db.all(photoSql, earlierIds).map(({ stop_id }) => stop_id));

  /** @param {(visit: (typeof earlier)[number]) => boolean} isWanted */
  const latest = (isWanted) =>
    new Map(
      earlier
        .filter(isWanted)
        .reverse()
        .map(({ stopId, id }) => [stopId, id]),
    );
  const finishedIds = latest(({ status }) => status !== 'scheduled');
  const mownIds = latest(({ id, status }) => status === 'completed' && withPhotos.has(id));
  const wanted = stopsWithIds(business, [...finishedIds.values(), ...mownIds.values()]);
  const visits = new Map(withWork(business, wanted).map((visit) => [visit.id, visit]));

  return ({ id, propertyId }) => {
    const [last, mown] = [finishedIds, mownIds].map((ids) => visits.get(ids.get(id) ?? ''));
    const photoId = mown && afterPhotoOf(mown);
    return {
      pinnedNotes: pinned.get(propertyId) ?? [],
      recentNotes: (earlierOf.get(id) ?? [])
        .flatMap(({ id: visitId, date }) =>
          (notesOf.get(visitId) ?? []).toReversed().map((note) => ({ ...note, date })),
        )
        .slice(0, RECENT_NOTES),
      lastVisit: last ? { ...last, photoId: afterPhotoOf(last) } : null,
      lastMown: photoId ? { date: mown.date, photoId } : null,
    };
  };
}
