/** Everything that can be pressed is a `Tap`, so that one guard covers every double tap. */
import { useId } from 'react';
import { Pressable } from 'react-native';
import { PRESSED, TOUCH_SIZE } from './theme.js';

const DOUBLE_TAP_MS = 700;

/** @type {{ control: string | null, x: number, y: number, since: number } | null} */
let lastTap = null;

/** Call it when a screen or a sheet comes or goes: a slow change catches a late second tap too. */
export function screenChanged() {
  if (lastTap) lastTap = { ...lastTap, control: null, since: globalThis.performance.now() };
}

/**
 * True for a tap at about the last one's spot, soon after something else came to lie there.
 * @param {string} control
 * @param {{ pageX?: number, pageY?: number, detail?: number }} [press]
 */
function fallsThrough(control, { pageX: x, pageY: y, detail } = {}) {
  // A keyboard or a screen reader presses no spot. A browser marks that with a click count of 0.
  if (x === undefined || y === undefined || detail === 0) return false;
  const now = globalThis.performance.now();
  if (
    lastTap &&
    lastTap.control !== control &&
    now - lastTap.since < DOUBLE_TAP_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < TOUCH_SIZE
  ) {
    return true;
  }
  lastTap = { control, x, y, since: now };
  return false;
}

/**
 * @param {Omit<import('react-native').PressableProps, 'onPress' | 'style'> & {
 *   onPress: () => unknown,
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 * }} props
 */
export function Tap({ onPress, style, ...props }) {
  const control = useId();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        if (!fallsThrough(control, event?.nativeEvent)) onPress();
      }}
      style={({ pressed }) => [style, pressed && PRESSED]}
    />
  );
}
