import { useTranslation } from 'react-i18next';
import { problemText } from '../utils/words/problems.js';
import { timeSeenFrom } from '../utils/words/times.js';
import { Notice } from './Notice.js';

/**
 * Says when the route on screen may be out of date.
 * @param {ReturnType<typeof import('../utils/state/useDay.js').useFreshness>} props
 */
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
