import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { stopNews } from '../words/stopNews.js';
import { useFrame, useSync } from './hooks.js';
import { useFailedWork } from './useStop.js';

/**
 * The stop that a screen is about, and that screen's frame, with the stop's news in it. A stop that
 * leaves the route stays on screen, so that its work can be finished.
 * @param {string} stopId
 * @param {{ readOnly?: boolean, offersUndo?: boolean }} [options]
 *   A stop that is opened to be read shows as it is planned now, even if it was today's before.
 */
export function useStopFrame(stopId, { readOnly, offersUndo } = {}) {
  const { t } = useTranslation();
  const frame = useFrame(stopId);
  const failed = useFailedWork(stopId);
  const { planned, gone, userId } = useSync(({ stopsById, goneStops, user }) => ({
    planned: stopsById.get(stopId),
    gone: readOnly ? undefined : goneStops.get(stopId),
    userId: user.id,
  }));
  const [opened] = useState(gone ?? planned);
  const stop = gone ?? planned ?? opened;
  const hasLeft = stop !== planned;
  return {
    stop,
    frame: {
      ...frame,
      // The camera and the forms have lower footers, where Undo would lie under the last tap.
      toasts: frame.toasts.filter(({ undo }) => offersUndo || !undo),
      news:
        stop && opened && frame.inFront
          ? stopNews(t, { stop, opened, hasLeft, userId, failed })
          : [],
    },
  };
}
