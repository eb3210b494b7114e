import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dotted, signature } from '../utils/words/stops.js';
import { Section } from './Page.js';
import { RemoveButton } from './RemoveButton.js';
import { Text } from './Text.js';
import { useLargeText } from './theme.js';

/**
 * @param {object} props
 * @param {import('../utils/rules/snapshot.js').Stop} props.stop
 * @param {(extraId: string) => unknown} [props.onRemove]
 */
export function ExtraWork({ stop, onRemove }) {
  const { t } = useTranslation();
  const stacked = useLargeText();
  if (stop.extraWork.length === 0) return null;
  return (
    <Section title={t('extra.done')}>
      {stop.extraWork.map((extra) => (
        <View key={extra.id} style={[styles.extra, !stacked && styles.row]}>
          <View style={!stacked && styles.words}>
            <Text kind="strong">{extra.service}</Text>
            <Text kind="caption" tone="quiet">
              {dotted(
                signature(t, extra, stop.date),
                stop.photos.some(({ id }) => id === extra.photoId) && t('extra.withPhoto'),
              )}
            </Text>
          </View>
          {onRemove && (
            <RemoveButton
              label={t('extra.remove')}
              question={t('extra.removeQuestion')}
              detail={extra.service}
              confirmLabel={t('extra.removeConfirm')}
              onConfirm={() => onRemove(extra.id)}
            />
          )}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  extra: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
