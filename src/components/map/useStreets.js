import { useCallback, useEffect, useState } from 'react';
import { useStyleName } from './streetLayers.js';

const LOAD_TIMEOUT_MS = 15_000;

/** @typedef {'loading' | 'loaded' | 'failed'} Progress */

/**
 * How far the street map has come. One that is up stays up when the signal goes.
 * @param {import('../../utils/rules/drive.js').Mapbox | null} mapbox Null while none is wanted.
 * @param {string} attempt
 */
export function useStreets(mapbox, attempt) {
  const isWanted = mapbox !== null;
  // Another look or token takes a new map.
  const key = `${useStyleName()} ${mapbox?.token}`;
  const [progress, setProgress] = useState(/** @type {Progress} */ ('loading'));
  const onFail = useCallback(() => setProgress('failed'), []);
  const onLoad = useCallback(() => setProgress((now) => (now === 'failed' ? now : 'loaded')), []);

  useEffect(() => setProgress('loading'), [key]);
  useEffect(() => setProgress((now) => (now === 'failed' ? 'loading' : now)), [attempt]);
  useEffect(() => {
    if (!isWanted || progress !== 'loading') return undefined;
    const timer = setTimeout(onFail, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWanted, progress, onFail]);

  return { progress: isWanted ? progress : null, key, onLoad, onFail };
}
