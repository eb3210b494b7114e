// An iPad's browser calls itself a Mac's, and both have Apple Maps.
const isApple = () => /iPhone|iPad|Macintosh/.test(navigator.userAgent);

/**
 * A web page needs a window of its own, or it would replace the app. Any other link is followed in
 * place, because a new window stays behind as a blank sheet over an installed iPhone app.
 * @type {typeof import('./otherApps.js').openInOtherApp}
 */
export async function openInOtherApp(url) {
  if (url.startsWith('https:')) window.open(url, '_blank', 'noopener');
  else location.assign(url);
}

/** @type {typeof import('./otherApps.js').directionsUrl} */
export const directionsUrl = (place) =>
  isApple()
    ? `maps://?daddr=${place}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${place}`;
