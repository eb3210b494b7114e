import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { problemText } from '../utils/words/problems.js';
import { Button } from './Button.js';
import { Message } from './Message.js';
import { StopRow } from './StopRow.js';

// A reorder should move the rows, not the scroll position.
const LET_ROWS_MOVE = { disabled: true };

/** @param {import('../utils/rules/snapshot.js').Stop} stop */
const keyOf = (stop) => stop.id;

/**
 * @param {object} props
 * @param {import('../utils/state/useDay.js').DayState} props.day
 * @param {import('react').ReactElement} props.header
 * @param {import('react').ReactElement} props.whenEmpty
 * @param {string} [props.nextStopId]
 * @param {string} [props.news] Whenever this changes to a text, the list scrolls up to its header.
 * @param {(stopId: string) => void} props.onOpen
 */
export function StopList({ day, header, whenEmpty, nextStopId, news, onOpen }) {
  const { t } = useTranslation();
  const { stops, failedStopIds, fetching, readProblem, refetch } = day;
  const list = useRef(/** @type {import('@shopify/flash-list').FlashListRef<any> | null} */ (null));
  useEffect(() => {
    if (news) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [news]);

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
      data={stops ?? []}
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
