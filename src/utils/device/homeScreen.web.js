/** On an iPhone the installed app shares no storage with Safari, which may clear its own. */
const DISMISSED = 'lawn-care-crew/install-guide-dismissed';

// Only Apple's browsers have `standalone`, and a Mac's have no touch screen.
const inAppleBrowser = () =>
  'standalone' in navigator && !navigator.standalone && navigator.maxTouchPoints > 0;

/** @type {typeof import('./homeScreen.js').installGuide} */
export const installGuide = {
  isDue: () => inAppleBrowser() && !localStorage.getItem(DISMISSED),
  dismiss: () => localStorage.setItem(DISMISSED, 'yes'),
};
