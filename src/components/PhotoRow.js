import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dotted } from '../utils/words/stops.js';
import { Chip, UploadChip } from './Chip.js';
import { Section } from './Page.js';
import { Thumbnail } from './Picture.js';
import { SideScroll } from './SideScroll.js';
import { Tap } from './Tap.js';

/** @import { Photo } from '../utils/rules/snapshot.js' */

/**
 * @param {object} props
 * @param {import('../utils/rules/forms.js').Phase} props.phase
 * @param {Photo[]} props.photos
 * @param {(photo: Photo) => import('./Chip.js').UploadState} props.stateOf
 * @param {import('./Picture.js').LoadPicture} props.loadThumbnail
 * @param {boolean} props.offline
 * @param {(photoId: string) => void} props.onOpen
 */
export function PhotoRow({ phase, photos, stateOf, loadThumbnail, offline, onOpen }) {
  const { t } = useTranslation();
  const count = photos.length;
  const failed = photos.filter((photo) => stateOf(photo) === 'failed').length;
  return (
    <Section
      title={dotted(t(`phase.${phase}`), count > 0 ? t('photo.count', { count }) : t('photo.none'))}
      aside={
        failed > 0 && (
          <Chip label={t('upload.failedCount', { count: failed })} icon="warning" tone="danger" />
        )
      }
    >
      {count > 0 && (
        <SideScroll>
          {photos.map((photo, n) => (
            <Tap key={photo.id} onPress={() => onOpen(photo.id)} style={styles.photo}>
              <Thumbnail
                id={photo.id}
                label={t(`photo.name.${phase}`, { number: n + 1 })}
                load={loadThumbnail}
                retryKey={`${offline} ${photo.received}`}
              />
              <UploadChip state={stateOf(photo)} />
            </Tap>
          ))}
        </SideScroll>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ photo: { gap: 4 } });
