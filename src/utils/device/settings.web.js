const DEFAULT_FONT_PX = 16;

/** @type {import('./contracts.js').Device['openSettings']} */
export async function openSettings() {
  throw new Error("A page cannot open the browser's settings.");
}

/** react-native-web sets text in pixels, which the browser's text size setting does not reach. */
export const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;
