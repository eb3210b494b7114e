import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dotted, skipLine } from '../utils/words/stops.js';
import { longDate } from '../utils/words/times.js';
import { Section } from './Page.js';
import { Thumbnail } from './Picture.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';

/**
 * When the yard was last mown and how it looked then, and why it was passed over since.
 * @param {object} props
 * @param {import('../utils/rules/snapshot.js').Stop} props.stop
 * @param {import('./Picture.js').LoadPicture} props.loadThumbnail
 * @param {boolean} props.offline
 * @param {(photoId: string) => void} props.onOpen
 */
export function EarlierVisits({ stop: { lastVisit, lastMown }, loadThumbnail, offline, onOpen }) {
  const { t } = useTranslation();
  const photoId = lastMown?.photoId;
  return (
    <>
      {lastVisit?.skip && (
        <Section title={dotted(t('stop.lastSkipped'), longDate(t, lastVisit.date))}>
          <Text>{skipLine(t, lastVisit.skip)}</Text>
        </Section>
      )}
      {lastMown && (
        <Section title={dotted(t('stop.lastMown'), longDate(t, lastMown.date))}>
          {!!photoId && (
            <Tap onPress={() => onOpen(photoId)} style={styles.photo}>
              <Thumbnail
                id={photoId}
                label={t('stop.lastMownPhoto')}
                load={loadThumbnail}
                retryKey={offline}
              />
            </Tap>
          )}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { alignSelf: 'flex-start' } });
