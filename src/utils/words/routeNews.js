/** @import { TFunction } from 'i18next' */

const MOST_NAMES = 3;

/**
 * "Alder, Birch, Cedar and 24 more"
 * @param {TFunction} t
 * @param {{ customerName: string }[]} stops
 */
function namesOf(t, stops) {
  const names = stops
    .slice(0, MOST_NAMES)
    .map(({ customerName }) => customerName)
    .join(', ');
  const more = stops.length - MOST_NAMES;
  return more > 0 ? t('today.andMore', { names, more }) : names;
}

/**
 * What has changed in today's route since the crew last saw it. It is empty when nothing has.
 * @param {TFunction} t
 * @param {import('../sync/crewSync.js').SyncState['routeNews']} news
 */
export function routeNewsText(t, { gained, lost, newCrewName }) {
  if (newCrewName) return t('today.newCrew', { crewName: newCrewName });
  return [
    gained.length > 0 && t('today.gained', { names: namesOf(t, gained) }),
    lost.length > 0 && t('today.lost', { names: namesOf(t, lost) }),
  ]
    .filter(Boolean)
    .join('\n');
}
