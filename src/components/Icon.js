import { View } from 'react-native';
import { useTheme } from './theme.js';

const GRID = 24;
const STROKE = 2.6;

/**
 * Drawn on a grid of 24. A path is x, y, x, y…; a ring is x, y, radius.
 * @satisfies {Record<string, { paths?: number[][], rings?: number[][] }>}
 */
// prettier-ignore
const SHAPES = {
  account: { rings: [[12, 7.5, 4]], paths: [[4, 21, 5, 17.5, 8.5, 15.5, 15.5, 15.5, 19, 17.5, 20, 21]] },
  back: { paths: [[15, 4, 7, 12, 15, 20]] },
  camera: { rings: [[12, 13, 3.2]], paths: [[2, 7, 7, 7, 9, 4, 15, 4, 17, 7, 22, 7, 22, 20, 2, 20, 2, 7]] },
  check: { paths: [[4, 13, 9.5, 18.5, 20, 6]] },
  clock: { rings: [[12, 12, 9]], paths: [[12, 7.5, 12, 12.5, 15, 14.5]] },
  down: { paths: [[5, 9, 12, 16, 19, 9]] },
  forward: { paths: [[9, 4, 17, 12, 9, 20]] },
  navigate: { paths: [[21, 3, 13.5, 21, 11, 13, 3, 10.5, 21, 3]] },
  note: { paths: [[4, 6, 20, 6], [4, 12, 20, 12], [4, 18, 13, 18]] },
  offline: { paths: [[4, 20, 4, 17], [10, 20, 10, 15], [16, 20, 16, 14], [14, 3, 21, 10], [21, 3, 14, 10]] },
  route: { rings: [[6, 5.5, 3], [18, 18.5, 3]], paths: [[9, 5.5, 16, 5.5, 18, 8.7, 16, 12, 8, 12, 6, 15.2, 8, 18.5, 15, 18.5]] },
  skip: { paths: [[5, 5, 13, 12, 5, 19], [18, 5, 18, 19]] },
  up: { paths: [[5, 15, 12, 8, 19, 15]] },
  upload: { paths: [[12, 16, 12, 4], [6.5, 9, 12, 3.5, 17.5, 9], [4, 20.5, 20, 20.5]] },
  warning: { paths: [[12, 2.5, 22.5, 21, 1.5, 21, 12, 2.5], [12, 10, 12, 13.5], [12, 17.2, 12, 17.3]] },
  week: { paths: [[3, 5, 21, 5, 21, 21, 3, 21, 3, 5], [3, 10.5, 21, 10.5], [8, 2, 8, 5], [16, 2, 16, 5]] },
};

/** @typedef {keyof typeof SHAPES} IconName */

/**
 * Each stroke and ring as a box around its centre.
 * @param {{ paths?: number[][], rings?: number[][] }} shape
 */
function boxesOf({ paths = [], rings = [] }) {
  const boxes = rings.map(([x, y, radius]) => ({
    x,
    y,
    width: radius * 2,
    height: radius * 2,
    angle: 0,
  }));
  for (const path of paths) {
    for (let n = 2; n < path.length; n += 2) {
      const [dx, dy] = [path[n] - path[n - 2], path[n + 1] - path[n - 1]];
      const [x, y] = [path[n] - dx / 2, path[n + 1] - dy / 2];
      boxes.push({ x, y, width: Math.hypot(dx, dy), height: 0, angle: Math.atan2(dy, dx) });
    }
  }
  return boxes;
}

/** Decoration: the word beside it carries the meaning. @param {{ name: IconName, tone?: import('./theme.js').Tone, size?: number }} props */
export function Icon({ name, tone = 'plain', size = GRID }) {
  const color = useTheme().tones[tone].text;
  const unit = size / GRID;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {boxesOf(SHAPES[name]).map(({ x, y, width, height, angle }, n) => (
        <View
          key={n}
          style={{
            position: 'absolute',
            left: (x - (width + STROKE) / 2) * unit,
            top: (y - (height + STROKE) / 2) * unit,
            width: (width + STROKE) * unit,
            height: (height + STROKE) * unit,
            borderRadius: size,
            transform: [{ rotate: `${angle}rad` }],
            ...(height > 0
              ? { borderWidth: STROKE * unit, borderColor: color }
              : { backgroundColor: color }),
          }}
        />
      ))}
    </View>
  );
}
