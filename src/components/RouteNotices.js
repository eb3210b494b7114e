/** Bands above a route: what changed in it, and whether it is current. */
import { useTranslation } from 'react-i18next';
import { problemText } from '../utils/words/problems.js';
import { timeSeenFrom } from '../utils/words/times.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

/** @import { SyncState } from '../utils/sync/crewSync.js' */

/** @param {ReturnType<typeof import('../utils/state/useDay.js').useFreshness>} props */
export function StaleNotice({ online, readProblem, staleSince, today }) {
  const { t } = useTranslation();
  return (
    <>
      {readProblem?.code === 'updateApp' && (
        <Notice compact tone="danger">
          {problemText(t, readProblem)}
        </Notice>
      )}
      {staleSince && (
        // Without signal there is a warning on screen already.
        <Notice compact icon="clock" tone={online ? 'caution' : 'raised'}>
          {t('route.staleSince', { time: timeSeenFrom(t, staleSince, today) })}
        </Notice>
      )}
    </>
  );
}

/** @param {{ news: SyncState['routeNews'], onSeen: () => unknown }} props */
export function RouteNews({ news: { gained, lost }, onSeen }) {
  const { t } = useTranslation();
  /** @param {{ customerName: string }[]} stops */
  const namesOf = (stops) => stops.map(({ customerName }) => customerName).join(', ');
  const lines = [
    gained.length > 0 && t('today.gained', { names: namesOf(gained) }),
    lost.length > 0 && t('today.lost', { names: namesOf(lost) }),
  ].filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <Notice
      compact
      tone="caution"
      icon="route"
      action={<Button tone="caution" label={t('action.gotIt')} onPress={onSeen} />}
    >
      {lines.join('\n')}
    </Notice>
  );
}
