/** The look that LOOK.md describes. Every text colour has a contrast of 7:1 on its ground. */
import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

const NAVY = '#0B1F4B';
const ORANGE = '#FF9A2E';
const WHITE = '#FFFFFF';

/** A tone is a text colour with its ground. */
const light = {
  plain: { text: NAVY, ground: WHITE },
  quiet: { text: '#3B4A68', ground: WHITE },
  raised: { text: NAVY, ground: '#EAEFF7' },
  strong: { text: WHITE, ground: NAVY },
  header: { text: WHITE, ground: NAVY },
  next: { text: NAVY, ground: ORANGE },
  done: { text: '#07502B', ground: '#D9F5E3' },
  caution: { text: '#5C3A00', ground: '#FFEDC2' },
  danger: { text: '#8C1111', ground: '#FFE6E3' },
};

/** @type {typeof light} */
const dark = {
  plain: { text: '#F4F7FC', ground: '#081226' },
  quiet: { text: '#BCC8E0', ground: '#081226' },
  raised: { text: '#F4F7FC', ground: '#16264A' },
  strong: { text: NAVY, ground: '#F4F7FC' },
  header: { text: WHITE, ground: '#16264A' },
  next: light.next,
  done: { text: '#A6F0C1', ground: '#0C3520' },
  caution: { text: '#FFDD99', ground: '#3D2A05' },
  danger: { text: '#FFC4BD', ground: '#47110E' },
};

/** @typedef {keyof typeof light} Tone */

export const GUTTER = 16;
export const TOUCH_SIZE = 48;
export const MAIN_ACTION_SIZE = 56;
export const ROUND = 28;
export const PRESSED = { opacity: 0.6 };

const ThemeContext = createContext({ tones: light, textScale: 1, systemScale: 1 });

/**
 * `textScale` is for a platform that does not enlarge text by itself.
 * @param {{ textScale: number, children: import('react').ReactNode }} props
 */
export function ThemeProvider({ textScale, children }) {
  const tones = useColorScheme() === 'dark' ? dark : light;
  const systemScale = useWindowDimensions().fontScale;
  const theme = useMemo(() => ({ tones, textScale, systemScale }), [tones, textScale, systemScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** True when text is so large that things side by side should stack. */
export function useLargeText() {
  const { textScale, systemScale } = useTheme();
  return textScale * systemScale > 1.35;
}
