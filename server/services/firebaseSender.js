/** Turns the schedule's changes into Firebase messages. It groups them, and never holds up a write. */
import pLimit from 'p-limit';
import { addDays, localDate } from '../../src/utils/rules/dates.js';
import { dropPushToken, phonesOfCrew } from '../accounts/pushTokens.js';

/**
 * @typedef {{ crewId: string, date: string, stopId: string }} Change
 * @typedef {Change & { isUrgent: boolean }} News It is urgent if any of it is the office's.
 * @typedef {object} Phone
 * @property {News | null} news What it has not been told yet.
 * @property {number} failures
 * @property {() => void} cancel
 */

const BURST_MS = 2000;
// A crewmate's photos change a stop many times a minute, and both platforms throttle such senders.
const QUIET_MS = 60_000;
const RETRY_WAITS_MS = [10_000, 20_000, 40_000, 80_000, 160_000];
const LONGEST_WAIT_MS = 3_600_000;
const AT_ONCE = 8;
// The days that a phone holds, and one more at each end for a phone in another time zone.
const FIRST_DAY = -2;
const LAST_DAY = 7;

/**
 * A phone reads its whole week on any message, so one message names the earliest day for all.
 * @param {News | null | undefined} known
 * @param {News} change
 * @returns {News}
 */
function merge(known, change) {
  if (known?.crewId !== change.crewId) return change;
  const sameStop = known.date === change.date && known.stopId === change.stopId;
  return {
    ...(known.date < change.date ? known : change),
    stopId: sameStop ? known.stopId : '',
    isUrgent: known.isUrgent || change.isUrgent,
  };
}

/**
 * @param {Change[]} batch
 * @param {string} today
 * @param {boolean} isUrgent
 */
function newsByCrew(batch, today, isUrgent) {
  const [first, last] = [addDays(today, FIRST_DAY), addDays(today, LAST_DAY)];
  /** @type {Map<string, News>} */
  const news = new Map();
  for (const { crewId, stopId, ...change } of batch) {
    const date = change.date || today;
    if (date < first || date > last) continue;
    news.set(crewId, merge(news.get(crewId), { crewId, date, stopId, isUrgent }));
  }
  return news;
}

/**
 * @param {object} options
 * @param {import('../db/business.js').Business} options.business
 * @param {import('./firebase.js').Firebase} options.firebase
 * @param {(message: string) => void} options.warn
 */
export function createFirebaseSender({ business, firebase, warn }) {
  const { clock } = business;
  const limit = pLimit(AT_ONCE);
  /**
   * By session: the phones that have news waiting, or were told a moment ago.
   * @type {Map<string, Phone>}
   */
  const phones = new Map();
  let pausedUntil = 0;
  let closed = false;

  /**
   * Gives the wait before this phone's next turn.
   * @param {string} sessionId
   * @param {Phone} phone
   * @param {News} news
   */
  async function tell(sessionId, phone, news) {
    // The session may have ended, or its user changed crews, during the wait.
    const { pushToken } =
      phonesOfCrew(business, news.crewId).find((each) => each.sessionId === sessionId) ?? {};
    if (!pushToken) return 0;

    const type = news.stopId ? 'stopChanged' : 'routeDayChanged';
    const routeDayId = `${news.crewId}/${news.date}`;
    const outcome = await firebase.send(pushToken, { type, routeDayId }, news.isUrgent);
    if (closed) return 0;
    if (outcome.result === 'deadToken') dropPushToken(business, pushToken);
    if ('reason' in outcome) warn(`Firebase took no message: ${outcome.reason}`);
    if (outcome.result !== 'later' || phone.failures === RETRY_WAITS_MS.length) {
      phone.failures = 0;
      return QUIET_MS;
    }

    const backOff = Math.round(RETRY_WAITS_MS[phone.failures++] * (1 + Math.random() / 4));
    const wait = Math.min(Math.max(backOff, outcome.notBeforeMs), LONGEST_WAIT_MS);
    // The trouble is Google's or the project's, so the other phones wait too.
    pausedUntil = Math.max(pausedUntil, clock.now() + wait);
    phone.news = merge(news, phone.news ?? news);
    return wait;
  }

  /**
   * @param {string} sessionId
   * @param {Phone} phone
   */
  async function takeTurn(sessionId, phone) {
    const { news } = phone;
    if (!news || closed) return void phones.delete(sessionId);
    const pause = pausedUntil - clock.now();
    if (pause > 0) return schedule(sessionId, phone, pause);
    phone.news = null;
    const wait = await tell(sessionId, phone, news).catch((error) => {
      warn(`A Firebase message was dropped: ${error.message}`);
      return QUIET_MS;
    });
    if (!closed) schedule(sessionId, phone, wait);
  }

  /**
   * @param {string} sessionId
   * @param {Phone} phone
   * @param {number} ms
   */
  function schedule(sessionId, phone, ms) {
    phone.cancel = clock.after(ms, () => limit(takeTurn, sessionId, phone));
  }

  /**
   * @param {string} sessionId
   * @param {News} news
   */
  function keepFor(sessionId, news) {
    const phone = phones.get(sessionId) ?? { news: null, failures: 0, cancel() {} };
    phone.news = merge(phone.news, news);
    if (phones.has(sessionId)) return;
    phones.set(sessionId, phone);
    schedule(sessionId, phone, BURST_MS);
  }

  return {
    /**
     * Only takes note, and never throws: it runs as a write ends.
     * @param {Change[]} batch
     * @param {string | null} madeBy The session of the phone that made the changes, and so knows
     *   of them. The office and the command line have none.
     */
    changed(batch, madeBy) {
      try {
        const today = localDate(clock.now());
        for (const [crewId, news] of newsByCrew(batch, today, madeBy === null)) {
          for (const { sessionId } of phonesOfCrew(business, crewId)) {
            if (sessionId !== madeBy) keepFor(sessionId, news);
          }
        }
      } catch (error) {
        warn(`A Firebase message was dropped: ${/** @type {Error} */ (error).message}`);
      }
    },

    close() {
      closed = true;
      for (const phone of phones.values()) phone.cancel();
      firebase.close();
    },
  };
}
