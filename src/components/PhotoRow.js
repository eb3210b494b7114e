import { useEffect, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { PHASE_WORDS } from '../utils/rules/words.js';
import { UploadChip } from './Chip.js';
import { Icon } from './Icon.js';
import { Section } from './Page.js';
import { Text } from './Text.js';
import { useTheme } from './theme.js';

/** @typedef {(photoId: string) => Promise<string>} LoadThumbnail */

/** @param {{ id: string, label: string, load: LoadThumbnail, offline: boolean }} props */
function Thumbnail({ id, label, load, offline }) {
  const [uri, setUri] = useState('');
  const { ground } = useTheme().tones.raised;
  // Another phone's photo needs signal: it shows as an icon, and is tried again when signal returns.
  useEffect(() => {
    if (!uri) load(id).then(setUri, () => {});
  }, [id, load, offline, uri]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: ground }]}
    >
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : <Icon name="camera" />}
    </View>
  );
}

/**
 * @param {object} props
 * @param {import('../utils/rules/operations.js').Phase} props.phase
 * @param {{ id: string, state: import('./Chip.js').UploadState }[]} props.photos
 * @param {LoadThumbnail} props.loadThumbnail
 * @param {boolean} props.offline
 * @param {import('react').ReactNode} props.children The button that adds one.
 */
export function PhotoRow({ phase, photos, loadThumbnail, offline, children }) {
  return (
    <Section title={PHASE_WORDS[phase]}>
      {photos.length > 0 && (
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.strip}>
          {photos.map(({ id, state }, n) => (
            <View key={id} style={styles.photo}>
              <Thumbnail
                id={id}
                label={`${PHASE_WORDS[phase]} photo ${n + 1}`}
                load={loadThumbnail}
                offline={offline}
              />
              <UploadChip state={state} />
            </View>
          ))}
        </ScrollView>
      )}
      {children || (photos.length === 0 && <Text>No photos</Text>)}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 10, paddingBottom: 4 },
  photo: { gap: 4 },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 112,
    height: 84,
    borderRadius: 12,
    overflow: 'hidden',
  },
});
