import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { useTheme } from './theme.js';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

/** @typedef {(photoId: string) => Promise<string>} LoadPicture */

/**
 * A picture's address, once it has loaded. Until then it is tried again and again, ever more slowly.
 * @param {string} id
 * @param {LoadPicture} load
 * @param {unknown} retryKey When this changes, as when signal returns, the next try is at once.
 */
export function usePicture(id, load, retryKey) {
  const [result, setResult] = useState({ id: '', uri: '' });
  const uri = result.id === id ? result.uri : '';

  useEffect(() => {
    if (uri) return;
    let wanted = true;
    /** @type {ReturnType<typeof setTimeout> | undefined} */
    let timer;
    /** @param {number} waitMs */
    async function attempt(waitMs) {
      const loaded = await load(id).catch(() => '');
      if (!wanted) return;
      setResult({ id, uri: loaded });
      if (!loaded) timer = setTimeout(attempt, waitMs, Math.min(waitMs * 2, LONGEST_RETRY_MS));
    }
    attempt(FIRST_RETRY_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [id, load, retryKey, uri]);

  return { uri, failed: result.id === id && !uri };
}

/**
 * Another phone's photo needs signal, and shows as an icon until it has come.
 * @param {object} props
 * @param {string} props.id
 * @param {string} props.label
 * @param {LoadPicture} props.load
 * @param {unknown} [props.retryKey] As for `usePicture`.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function Thumbnail({ id, label, load, retryKey, style }) {
  const { uri } = usePicture(id, load, retryKey);
  const { ground } = useTheme().tones.raised;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: ground }, style]}
    >
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : <Icon name="camera" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 112,
    height: 84,
    borderRadius: 12,
    overflow: 'hidden',
  },
});
