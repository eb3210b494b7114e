import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../Text.js';
import { GUTTER } from '../theme.js';
import logo from './mapbox-logo.svg?no-inline';
import { tileStyle, useStreetLayers, useStyleName } from './streetLayers.js';

/**
 * @typedef {typeof import('./maplibre.web.js')} Library
 * @typedef {{ library: Library, map: import('maplibre-gl').Map }} Drawn
 */

/** @param {import('./streetLayers.js').StreetMapProps} props */
export function StreetMap({ mapbox, pins, onLoad, onFail, onPick, ...drawing }) {
  const { t } = useTranslation();
  const container = useRef(/** @type {HTMLDivElement | null} */ (null));
  const [drawn, setDrawn] = useState(/** @type {Drawn | null} */ (null));
  const { wholeRoute, onZoom, pinPositions, layers } = useStreetLayers(drawing);
  const styleName = useStyleName();

  const pick = useEffectEvent((/** @type {import('maplibre-gl').MapMouseEvent} */ event) =>
    onPick?.(event.lngLat.wrap().toArray()),
  );

  const makeMap = useEffectEvent((/** @type {Library} */ library) => {
    const map = new library.Map({
      container: /** @type {HTMLElement} */ (container.current),
      style: tileStyle(mapbox, styleName),
      ...wholeRoute,
      attributionControl: false,
      dragRotate: false,
      maxPitch: 0,
      // One finger scrolls the page that the map is on.
      cooperativeGestures: true,
      locale: {
        'Map.Title': t('map.streets'),
        'CooperativeGesturesHandler.MobileHelpText': t('map.twoFingers'),
        'CooperativeGesturesHandler.WindowsHelpText': t('map.zoomWithKey', { key: 'Ctrl' }),
        'CooperativeGesturesHandler.MacHelpText': t('map.zoomWithKey', { key: '⌘' }),
      },
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.on('zoomend', () => onZoom(map.getZoom()));
    map.on('click', (event) => pick(event));
    map.on('webglcontextlost', onFail);
    // Once the map is up, a tile that fails leaves only a gap.
    let isUp = false;
    map.on('error', () => isUp || onFail());
    map.once('load', () => {
      isUp = true;
      setDrawn({ library, map });
      onLoad();
    });
    return map;
  });

  useEffect(() => {
    let isWanted = true;
    const making = import('./maplibre.web.js')
      .then((library) => (isWanted ? makeMap(library) : undefined))
      .catch(onFail);
    return () => {
      isWanted = false;
      making.then((map) => map?.off('webglcontextlost', onFail).remove());
    };
  }, [onFail]);

  useEffect(() => void drawn?.map.jumpTo(wholeRoute), [drawn, wholeRoute]);

  useEffect(() => {
    if (!drawn) return;
    const { map } = drawn;
    for (const { id, shape, color, width } of layers) {
      /** @type {import('maplibre-gl').GeoJSONSource | undefined} */
      const source = map.getSource(id);
      if (source) source.setData(shape);
      else {
        map.addSource(id, { type: 'geojson', data: shape }).addLayer({
          id,
          type: 'line',
          source: id,
          layout: { 'line-cap': 'round', 'line-join': 'round' },
          paint: { 'line-color': color, 'line-width': width },
        });
      }
    }
  }, [drawn, layers]);

  return (
    <div ref={container} style={drawing.size}>
      {drawn && <MapboxLogo />}
      {drawn &&
        pins.map((pin, n) => (
          <Marker key={pin.key} drawn={drawn} position={pinPositions[n]}>
            {pin}
          </Marker>
        ))}
    </div>
  );
}

/**
 * @param {object} props
 * @param {Drawn} props.drawn
 * @param {import('../../utils/rules/geography.js').Position} props.position
 * @param {import('react').ReactNode} props.children
 */
function Marker({ drawn: { library, map }, position, children }) {
  const marker = useMemo(
    () => new library.Marker({ element: document.createElement('div') }).setLngLat([0, 0]),
    [library],
  );
  useEffect(() => void marker.setLngLat(position), [marker, position]);
  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);
  return createPortal(children, marker.getElement());
}

/** Mapbox's terms require its logo on the map itself. A tap goes through it to any pin below. */
const MapboxLogo = () => <img src={logo} alt="Mapbox" width={88} height={23} style={LOGO} />;

/** The credits that Mapbox asks for beside its tiles. */
export function StreetCredits() {
  const { t } = useTranslation();
  const credits = [
    ['© Mapbox', 'https://www.mapbox.com/about/maps/'],
    ['© OpenStreetMap', 'https://www.openstreetmap.org/copyright'],
    [t('map.improve'), 'https://apps.mapbox.com/feedback/'],
  ];
  return (
    <Text kind="caption" tone="quiet" style={styles.credits}>
      {credits.map(([name, href]) => (
        <a key={href} href={href} target="_blank" rel="noreferrer" style={LINK}>
          {name}
        </a>
      ))}
    </Text>
  );
}

/** @type {import('react').CSSProperties} */
const LOGO = { position: 'absolute', left: 6, bottom: 6, zIndex: 1, pointerEvents: 'none' };
const LINK = { display: 'inline-block', padding: '6px 12px 6px 0', color: 'inherit' };
const styles = StyleSheet.create({ credits: { paddingLeft: GUTTER } });
