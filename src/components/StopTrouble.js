import { useTranslation } from 'react-i18next';
import { decidingChange, overruledChange } from '../utils/rules/stops.js';
import { operationName } from '../utils/words/operations.js';
import { problemText } from '../utils/words/problems.js';
import { changeLine } from '../utils/words/stops.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

/**
 * Says why a stop is not as this user left it: the server refused, or someone else's change won.
 * @param {object} props
 * @param {import('../utils/rules/snapshot.js').Stop} props.stop
 * @param {string} props.userId
 * @param {import('../utils/sync/outbox.js').Entry[]} props.failed This stop's failed work.
 * @param {() => void} props.onOpenQueue
 */
export function StopTrouble({ stop, userId, failed, onOpenQueue }) {
  const { t } = useTranslation();
  const overruled = overruledChange(stop, userId);
  const deciding = decidingChange(stop);
  // Ten photos that failed alike are one line.
  const refusals = new Set(
    failed.map(({ operation, problem }) =>
      t('stop.refused', {
        what: operationName(t, operation),
        why: problem ? problemText(t, problem) : '',
      }),
    ),
  );
  return (
    <>
      {overruled && deciding && (
        <Notice tone="caution">
          {t(`stop.overruled.${overruled.status}`, { change: changeLine(t, deciding, stop.date) })}
        </Notice>
      )}
      {refusals.size > 0 && (
        <Notice
          tone="danger"
          action={<Button tone="danger" label={t('queue.title')} onPress={onOpenQueue} />}
        >
          {[...refusals].join('\n')}
        </Notice>
      )}
    </>
  );
}
