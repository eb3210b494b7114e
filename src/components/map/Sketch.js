import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { PIN_ROOM, pointAt, spread, viewOf } from '../../utils/rules/geography.js';
import { useTheme } from '../theme.js';

/**
 * Pins and straight lines, which need no map library and no signal.
 * Without `lines`, one line runs through every pin.
 * @param {import('./streetLayers.js').Drawing} props
 */
export function Sketch({ positions, pins, size, lines, frame = positions, pinRoom = PIN_ROOM }) {
  const { tones } = useTheme();
  const points = useMemo(() => {
    const view = viewOf(frame, size, pinRoom);
    return spread(
      positions.map((position) => pointAt(position, view)),
      size,
      pinRoom,
    ).map(({ x, y }) => ({ x: x + size.width / 2, y: y + size.height / 2 }));
  }, [positions, frame, size, pinRoom]);
  const { now, before } = lines ?? { now: [...positions.keys()], before: [] };
  /** @type {(indexes: number[], width: number) => import('react').ReactElement} */
  const line = (indexes, width) => (
    <Polyline
      points={indexes.map((n) => `${points[n].x},${points[n].y}`).join(' ')}
      fill="none"
      stroke={tones.plain.text}
      strokeWidth={width}
      strokeLinejoin="round"
    />
  );
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: tones.raised.ground }]}>
      <Svg {...size} aria-hidden>
        {before.length > 0 && line(before, 1)}
        {line(now, 5)}
      </Svg>
      {points.map(({ x, y }, n) => (
        <View key={pins[n].key} style={[styles.pin, { left: x, top: y, margin: -pinRoom / 2 }]}>
          {pins[n]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pin: { position: 'absolute' } });
