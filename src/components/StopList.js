import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { problemText } from '../utils/words/problems.js';
import { Button } from './Button.js';
import { Message } from './Message.js';
import { StopRow } from './StopRow.js';

/** @import { Stop } from '../utils/rules/snapshot.js' */

// As on phones. A browser would draw twice as far ahead, which slows the opening of Today.
const DRAW_AHEAD = 250;
// A reorder should move the rows, not the scroll position.
const LET_ROWS_MOVE = { disabled: true };

/** @param {Stop} stop */
const keyOf = (stop) => stop.id;

/**
 * Opens the list at the next stop, and brings each later one to the top in its turn.
 * @param {Stop[] | undefined} stops
 * @param {string | undefined} nextStopId
 * @param {boolean} inFront A list that is covered has no size in a browser, and cannot scroll.
 */
function useScrollToNext(stops, nextStopId, inFront) {
  const list = useRef(
    /** @type {import('@shopify/flash-list').FlashListRef<Stop> | null} */ (null),
  );
  const index = stops?.findIndex(({ id }) => id === nextStopId) ?? -1;
  const [firstIndex] = useState(index);
  const shownId = useRef(nextStopId);
  useEffect(() => {
    if (!inFront || index < 0 || shownId.current === nextStopId) return;
    shownId.current = nextStopId;
    if (index === 0) list.current?.scrollToTop({ animated: false });
    else list.current?.scrollToIndex({ index, animated: false });
  }, [inFront, index, nextStopId]);
  return { list, firstIndex };
}

/**
 * @param {object} props
 * @param {import('../utils/state/useDay.js').DayState} props.day
 * @param {import('react').ReactElement} props.header
 * @param {import('react').ReactElement} props.whenEmpty
 * @param {string} [props.nextStopId] The list opens at this stop, and comes back to it.
 * @param {boolean} [props.inFront] False while another screen covers the list.
 * @param {(stopId: string) => void} props.onOpen
 */
export function StopList({ day, header, whenEmpty, nextStopId, inFront = true, onOpen }) {
  const { t } = useTranslation();
  const { stops, failedStopIds, fetching, readProblem, refetch } = day;
  const { list, firstIndex } = useScrollToNext(stops, nextStopId, inFront);

  const notFetched =
    fetching && !readProblem ? (
      <Message title={t('route.loading')} />
    ) : (
      <Message
        icon="warning"
        title={t('route.notLoaded')}
        detail={readProblem && problemText(t, readProblem)}
      >
        <Button main label={t('action.tryAgain')} onPress={refetch} />
      </Message>
    );
  return (
    <FlashList
      ref={list}
      initialScrollIndex={firstIndex > 0 ? firstIndex : undefined}
      data={stops ?? []}
      drawDistance={DRAW_AHEAD}
      keyExtractor={keyOf}
      maintainVisibleContentPosition={LET_ROWS_MOVE}
      ListHeaderComponent={header}
      ListEmptyComponent={stops ? whenEmpty : notFetched}
      tabIndex={0}
      renderItem={({ item, index }) => (
        <StopRow
          stop={item}
          isLast={index + 1 === stops?.length}
          isNext={item.id === nextStopId}
          hasFailedWork={failedStopIds.includes(item.id)}
          onOpen={onOpen}
        />
      )}
    />
  );
}
