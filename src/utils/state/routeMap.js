/** What the map knows from outside. Mapbox's terms keep its answers in memory, and off the disk. */
import { createStore } from 'zustand/vanilla';
import { mapSettingsSchema } from '../rules/drive.js';

/**
 * @import { Drive, Mapbox } from '../rules/drive.js'
 * @import { Position } from '../rules/geography.js'
 *
 * @typedef {object} Answer
 * @property {string} route The waypoints that it is about.
 * @property {'asking' | 'answered' | 'notSetUp' | 'failed'} phase
 * @property {Mapbox | null} mapbox
 * @property {Drive | null} drive
 */

/** @type {Answer} */
export const NO_ANSWER = { route: '', phase: 'asking', mapbox: null, drive: null };

/**
 * @param {object} outside
 * @param {import('../sync/crewSync.js').CrewSync['call']} outside.call
 * @param {typeof import('../api/directions.js').fetchDrive} outside.fetchDrive
 */
export function createRouteMap({ call, fetchDrive }) {
  const store = createStore(() => NO_ANSWER);
  let shows = 0;
  const askSettings = () => call(mapSettingsSchema, { method: 'GET', url: '/map' });

  /**
   * @param {Position[]} waypoints
   * @returns {Promise<Partial<Answer>>}
   */
  async function answerFor(waypoints) {
    const { mapbox } = await askSettings();
    if (!mapbox) return { phase: 'notSetUp' };
    const drive = waypoints.length > 1 ? await fetchDrive(mapbox, waypoints) : null;
    return { phase: 'answered', mapbox, drive };
  }

  /**
   * The signal may return while a request from before is still failing, which earns another try.
   * @param {Position[]} waypoints
   * @returns {Promise<Partial<Answer>>}
   */
  function answerOrFailure(waypoints) {
    const showsBefore = shows;
    return answerFor(waypoints).catch(() => {
      const isWanted = shows > showsBefore && store.getState().route === JSON.stringify(waypoints);
      return isWanted ? answerOrFailure(waypoints) : { phase: 'failed' };
    });
  }

  return {
    store,

    /**
     * Asks Mapbox only about a route that it has not answered for.
     * @param {Position[]} waypoints
     */
    async show(waypoints) {
      const route = JSON.stringify(waypoints);
      const known = store.getState();
      shows += 1;
      if (known.route === route && known.phase === 'asking') return;
      const isAnswered = known.route === route && known.phase === 'answered';
      if (!isAnswered) store.setState({ ...NO_ANSWER, route });
      // An answer is kept without signal, but the business may have changed its token.
      const news = await (isAnswered
        ? askSettings().catch(() => ({}))
        : answerOrFailure(waypoints));
      if (store.getState().route === route) store.setState(news);
    },
  };
}
