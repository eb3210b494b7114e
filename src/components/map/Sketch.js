import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { PIN_ROOM, pointAt, spread, viewOf } from '../../utils/rules/geography.js';
import { useTheme } from '../theme.js';

/**
 * Pins and straight lines, which need no map library and no signal.
 * @param {object} props
 * @param {import('../../utils/rules/geography.js').Position[]} props.positions
 * @param {import('react').ReactElement[]} props.pins One for each position.
 * @param {import('../../utils/rules/geography.js').Size} props.size
 */
export function Sketch({ positions, pins, size }) {
  const { tones } = useTheme();
  const points = useMemo(() => {
    const view = viewOf(positions, size);
    return spread(
      positions.map((position) => pointAt(position, view)),
      size,
    ).map(({ x, y }) => ({ x: x + size.width / 2, y: y + size.height / 2 }));
  }, [positions, size]);
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: tones.raised.ground }]}>
      <Svg {...size} aria-hidden>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={tones.plain.text}
          strokeWidth={5}
          strokeLinejoin="round"
        />
      </Svg>
      {points.map(({ x, y }, n) => (
        <View key={pins[n].key} style={[styles.pin, { left: x, top: y }]}>
          {pins[n]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pin: { position: 'absolute', margin: -PIN_ROOM / 2 } });
