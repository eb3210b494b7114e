import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dotted, skipLine } from '../utils/words/stops.js';
import { longDate } from '../utils/words/times.js';
import { StatusChip } from './Chip.js';
import { Section } from './Page.js';
import { Thumbnail } from './Picture.js';
import { Notes } from './StopFacts.js';
import { Text } from './Text.js';
import { useLargeText } from './theme.js';

/**
 * @param {object} props
 * @param {NonNullable<import('../utils/rules/snapshot.js').Stop['lastVisit']>} props.visit
 * @param {import('./Picture.js').LoadPicture} props.loadThumbnail
 * @param {boolean} props.offline
 */
export function LastVisit({ visit, loadThumbnail, offline }) {
  const { t } = useTranslation();
  const stacked = useLargeText();
  return (
    <Section title={dotted(t('stop.lastVisit'), longDate(t, visit.date))}>
      <View style={[styles.visit, !stacked && styles.row]}>
        <View style={[styles.words, !stacked && styles.beside]}>
          <StatusChip status={visit.status} />
          {visit.skip && <Text>{skipLine(t, visit.skip)}</Text>}
          <Notes notes={visit.notes} date={visit.date} />
        </View>
        {visit.photoId && (
          <Thumbnail
            id={visit.photoId}
            label={t('stop.lastVisitPhoto')}
            load={loadThumbnail}
            chance={offline}
            style={styles.preview}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  visit: { gap: 12 },
  row: { flexDirection: 'row' },
  words: { gap: 6 },
  beside: { flex: 1 },
  preview: { alignSelf: 'flex-start' },
});
