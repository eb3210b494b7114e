import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newVersion } from '../device/newVersion';
import { REFUSAL_STATUS } from '../rules/problems.js';
import { routeNewsText } from '../words/routeNews.js';
import { useCrewSync, useSync } from './hooks.js';
import { useRetry } from './useRetry.js';

/** The problems that a second try would meet again. */
const HOPELESS = [
  'fileMissing',
  'proxyTooLarge',
  ...Object.entries(REFUSAL_STATUS).flatMap(([code, status]) => (status < 500 ? code : [])),
];

/** The photos that ran out of tries while the server was in trouble. */
const useStalledPhotoIds = () =>
  useSync(({ unsent }) =>
    unsent
      .filter(({ state, operation }) => state === 'failed' && operation.type === 'photo')
      .filter(({ problem }) => !HOPELESS.includes(problem?.code ?? ''))
      .map(({ operation }) => operation.id),
  );

/**
 * The most pressing thing that Today has to say, with the one tap that answers it.
 * @returns {{ icon: 'route' | 'warning' | 'up', text: string, label: string, answer: () => unknown } | null}
 */
export function useTodayPrompt() {
  const { t } = useTranslation();
  const crew = useCrewSync();
  const news = useSync(({ routeNews }) => routeNewsText(t, routeNews));
  const photoIds = useStalledPhotoIds();
  const retry = useRetry();
  const [hasNewVersion, setHasNewVersion] = useState(false);
  useEffect(() => newVersion.watch(() => setHasNewVersion(true)), []);

  if (news)
    return { icon: 'route', text: news, label: t('action.gotIt'), answer: crew.seeRouteNews };
  if (photoIds.length > 0) {
    const text = t('today.photosFailed', { count: photoIds.length });
    return { icon: 'warning', text, label: t('queue.retry'), answer: () => retry(...photoIds) };
  }
  if (!hasNewVersion) return null;
  const text = t('today.newVersion');
  return { icon: 'up', text, label: t('today.update'), answer: newVersion.start };
}
