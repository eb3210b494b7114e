import { Text as NativeText } from 'react-native';
import { useTheme } from './theme.js';

/** Titles are large already, and labels sit in fixed shapes, so both stop growing sooner. */
const KINDS = /** @type {const} */ ({
  title: { size: 26, weight: '800', maxScale: 1.4 },
  heading: { size: 19, weight: '700', maxScale: 1.8 },
  barTitle: { size: 19, weight: '700', maxScale: 1.15 },
  body: { size: 17, weight: '400', maxScale: 2 },
  strong: { size: 17, weight: '700', maxScale: 2 },
  caption: { size: 14, weight: '600', maxScale: 2 },
  label: { size: 15, weight: '700', maxScale: 1.3 },
  small: { size: 14, weight: '700', maxScale: 1.15 },
});

/**
 * @param {keyof typeof KINDS} kind
 * @param {import('./theme.js').Tone} tone
 */
export function useTextStyle(kind, tone) {
  const { tones, textScale } = useTheme();
  const { size, weight, maxScale } = KINDS[kind];
  const fontSize = size * Math.min(textScale, maxScale);
  return { fontSize, lineHeight: fontSize * 1.3, fontWeight: weight, color: tones[tone].text };
}

/** @param {import('react-native').TextProps & { kind?: keyof typeof KINDS, tone?: import('./theme.js').Tone }} props */
export function Text({ kind = 'body', tone = 'plain', style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={KINDS[kind].maxScale}
      style={[useTextStyle(kind, tone), { flexShrink: 1 }, style]}
      {...props}
    />
  );
}
