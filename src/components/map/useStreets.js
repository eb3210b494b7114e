import { useCallback, useEffect, useState } from 'react';
import { useStyleName } from './streetLayers.js';

const LOAD_TIMEOUT_MS = 15_000;

/** @typedef {'loading' | 'loaded' | 'failed'} Progress */

/**
 * How far the street map has come. One that is up stays up when the signal goes.
 * @param {import('../../utils/state/useRouteMap.js').RouteMapState} map
 * @param {boolean} isWanted
 */
export function useStreets({ attempt }, isWanted) {
  const styleName = useStyleName();
  const [progress, setProgress] = useState(/** @type {Progress} */ ('loading'));
  const onFail = useCallback(() => setProgress('failed'), []);
  const onLoad = useCallback(() => setProgress((now) => (now === 'failed' ? now : 'loaded')), []);

  useEffect(() => setProgress('loading'), [isWanted, styleName]);
  useEffect(() => setProgress((now) => (now === 'failed' ? 'loading' : now)), [attempt]);
  useEffect(() => {
    if (!isWanted || progress !== 'loading') return undefined;
    const timer = setTimeout(onFail, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWanted, progress, onFail]);

  return { progress: isWanted ? progress : null, styleName, onLoad, onFail };
}
