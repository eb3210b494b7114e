/** The app's own map, in the office. It brings React Native's web build, so it is loaded late. */
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../server/forms/english.js';
import { MapLayers } from '../../src/components/map/MapLayers.js';
import { StreetCredits } from '../../src/components/map/StreetMap';
import { useStreets } from '../../src/components/map/useStreets.js';
import { ThemeProvider } from '../../src/components/theme.js';

/** @import { Drawing, Streets } from '../../src/components/map/streetLayers.js' */

/**
 * Fresh reads bring equal values, which must not move a map that someone has zoomed.
 * @template Value
 * @param {Value} value
 * @returns {Value}
 */
function useSteady(value) {
  const text = JSON.stringify(value);
  return useMemo(() => text && JSON.parse(text), [text]);
}

/**
 * @param {Omit<Drawing, 'size'> & Pick<Streets, 'onPick'> &
 *   { label: string, mapbox: Streets['mapbox'] | null }} props
 */
export default function DrawnMap({ label, mapbox, positions, frame, lines, ...rest }) {
  const box = useRef(/** @type {HTMLDivElement | null} */ (null));
  const [measured, setSize] = useState({ width: 0, height: 0 });
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) =>
      setSize({ width: contentRect.width, height: contentRect.height }),
    );
    if (box.current) observer.observe(box.current);
    return () => observer.disconnect();
  }, []);
  const drawing = {
    size: useSteady(measured),
    positions: useSteady(positions),
    frame: useSteady(frame),
    lines: useSteady(lines),
  };
  const streets = useStreets(mapbox, '');

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider textScale={1}>
        <div ref={box} className="map-box" role="group" aria-label={label}>
          {measured.width > 0 && (
            <MapLayers {...rest} {...drawing} streets={streets} mapbox={mapbox} drive={null} />
          )}
        </div>
        {streets.progress === 'loaded' && <StreetCredits />}
        {streets.progress === 'failed' && <p className="quiet">The streets didn’t load.</p>}
      </ThemeProvider>
    </I18nextProvider>
  );
}
