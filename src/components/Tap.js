/** Everything that can be pressed is a `Tap`, so that one guard covers every double tap. */
import { Pressable } from 'react-native';
import { PRESSED, TOUCH_SIZE } from './theme.js';

/** A glove's bounce comes within 0.4 s, and a tap that is meant comes no sooner than 0.45 s. */
const DOUBLE_TAP_MS = 425;

/** @type {{ x: number, y: number, time: number } | null} */
let lastTap = null;

/** How far down the window the last tap was. */
export const lastTapY = () => lastTap?.y;

/**
 * True for the second half of a double tap, whatever lies under the finger by then.
 * @param {{ pageX?: number, pageY?: number, detail?: number }} [press]
 */
function isRepeat({ pageX: x, pageY: y, detail } = {}) {
  // A keyboard or a screen reader presses no spot. A browser marks that with a click count of 0.
  if (x === undefined || y === undefined || detail === 0) return false;
  const time = globalThis.performance.now();
  if (
    lastTap &&
    time - lastTap.time < DOUBLE_TAP_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < TOUCH_SIZE
  ) {
    return true;
  }
  lastTap = { x, y, time };
  return false;
}

/**
 * @param {Omit<import('react-native').PressableProps, 'onPress' | 'style'> & {
 *   onPress: () => unknown,
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 * }} props
 */
export function Tap({ onPress, style, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        if (!isRepeat(event?.nativeEvent)) onPress();
      }}
      style={({ pressed }) => [style, pressed && PRESSED]}
    />
  );
}
