import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

/** Long news in large text must leave room for the stop itself. */
const MOST_OF_THE_SCREEN = 0.3;

/**
 * @param {object} props
 * @param {import('../utils/words/stopNews.js').NewsItem[]} props.items
 * @param {() => void} [props.onOpenQueue] Answers the news that work was refused.
 */
export function StopNews({ items, onOpenQueue }) {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MOST_OF_THE_SCREEN;
  const toQueue = onOpenQueue && (
    <Button
      small
      tone="danger"
      label={t('queue.title')}
      onPress={onOpenQueue}
      style={styles.toQueue}
    />
  );
  return (
    <ScrollView tabIndex={0} style={{ maxHeight }}>
      {items.map(({ text, tone }) => (
        <Notice
          compact
          key={text}
          tone={tone}
          icon={tone === 'done' ? 'check' : 'warning'}
          action={tone === 'danger' && toQueue}
        >
          {text}
        </Notice>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ toQueue: { width: 108, alignSelf: 'center' } });
