import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Message } from './Message.js';
import { Notice } from './Notice.js';
import { Page } from './Page.js';
import { usePicture } from './Picture.js';

/**
 * A photo as large as the screen allows. Its preview stands in until the full file has come.
 * @param {object} props
 * @param {string} props.id
 * @param {string} props.label
 * @param {import('./Picture.js').LoadPicture} props.loadThumbnail
 * @param {import('./Picture.js').LoadPicture} props.loadPhoto
 * @param {unknown} props.retryKey As for `usePicture`.
 */
export function FullPhoto({ id, label, loadThumbnail, loadPhoto, retryKey }) {
  const { t } = useTranslation();
  const preview = usePicture(id, loadThumbnail, retryKey);
  const full = usePicture(id, loadPhoto, retryKey);
  const uri = full.uri || preview.uri;
  if (!uri) {
    return (
      <Page>
        {full.failed && preview.failed ? (
          <Message icon="camera" title={t('photo.notLoaded')} detail={t('photo.notLoadedDetail')} />
        ) : (
          <Message title={t('photo.loading')} />
        )}
      </Page>
    );
  }
  return (
    <>
      <View accessible role="img" aria-label={label} style={styles.frame}>
        <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      </View>
      {full.failed && (
        <Notice compact tone="raised" icon="camera">
          {t('photo.previewOnly')}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: 'black' } });
