/** What has happened to the stop in hand that its user did not do, or did not expect. */
import { decidingChange, overruledChange } from '../rules/stops.js';
import { operationName } from './operations.js';
import { problemText } from './problems.js';
import { authorOf, changeLine, skipLine } from './stops.js';
import { longDate } from './times.js';

/**
 * @import { TFunction } from 'i18next'
 * @import { GoneStop, Stop } from '../rules/snapshot.js'
 * @typedef {{ text: string, tone: 'caution' | 'done' | 'danger' }} NewsItem
 */

/** What a crew reads once, on arriving, and would not look at again. */
const DETAILS = /** @type {const} */ (['addressLine', 'accessNotes', 'services', 'instructions']);

/**
 * @param {TFunction} t
 * @param {Stop | GoneStop} stop
 */
function leavingNews(t, stop) {
  if (!('gone' in stop)) return t('stop.gone');
  const { cause, date, crewName: crew } = stop.gone;
  const why = {
    cancelled: t('news.cancelled'),
    crewChanged: crew && t('news.crewChanged', { crew }),
    moved: crew
      ? t('news.givenAway', { crew })
      : date && t('news.moved', { date: longDate(t, date) }),
  }[cause];
  return [why || t('stop.gone'), stop.status === 'scheduled' && t('news.stillCounts')]
    .filter(Boolean)
    .join(' ');
}

/**
 * @param {TFunction} t
 * @param {Stop} stop
 * @param {string} userId
 */
function statusNews(t, stop, userId) {
  const deciding = decidingChange(stop);
  if (!deciding || deciding.authorId === userId) return null;
  const change = [changeLine(t, deciding, stop.date), deciding.skip && skipLine(t, deciding.skip)]
    .filter(Boolean)
    .join('. ');
  const overruled = overruledChange(stop, userId);
  return overruled ? t(`stop.overruled.${overruled.status}`, { change }) : change;
}

/**
 * @param {TFunction} t
 * @param {Stop} stop
 * @param {Stop} opened
 * @param {string} userId
 */
function newsSinceOpening(t, stop, opened, userId) {
  const changed = DETAILS.filter((name) => String(stop[name]) !== String(opened[name]));
  const newNotes = stop.notes.filter(
    ({ id, authorId }) => authorId !== userId && !opened.notes.some((note) => note.id === id),
  );
  return [
    ...changed.map((name) =>
      t(`news.changed.${name}`, { now: [stop[name]].flat().join(', ') || t('news.nothing') }),
    ),
    ...newNotes.map((note) => t('news.note', { author: authorOf(t, note), text: note.text })),
  ];
}

/**
 * Each item names the customer, since the camera and the forms show little else of the stop.
 * @param {TFunction} t
 * @param {object} facts
 * @param {Stop} facts.stop
 * @param {Stop} facts.opened The stop as it was when this screen opened.
 * @param {boolean} facts.hasLeft
 * @param {string} facts.userId
 * @param {import('../sync/outbox.js').Entry[]} facts.failed The stop's work that was refused.
 * @returns {NewsItem[]}
 */
export function stopNews(t, { stop, opened, hasLeft, userId, failed }) {
  // Ten photos that failed alike are one line.
  const refusals = new Set(
    failed.map(({ operation, problem }) =>
      t('stop.refused', {
        what: operationName(t, operation),
        why: problem ? problemText(t, problem) : '',
      }),
    ),
  );
  /** @type {(tone: NewsItem['tone'], news: string | null | false) => NewsItem[]} */
  const item = (tone, news) =>
    news ? [{ tone, text: t('news.about', { name: stop.customerName, news }) }] : [];
  return [
    ...item('caution', hasLeft && leavingNews(t, stop)),
    ...item(stop.status === 'completed' ? 'done' : 'caution', statusNews(t, stop, userId)),
    ...newsSinceOpening(t, stop, opened, userId).flatMap((news) => item('caution', news)),
    ...item('danger', [...refusals].join('\n')),
  ];
}
