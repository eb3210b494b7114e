/** The drive along a route, as Mapbox estimates it. */
import { z } from 'zod';

export const MAPBOX_HOST = 'https://api.mapbox.com';

/** The reply to GET /map. */
export const mapSettingsSchema = z.object({
  mapbox: z.object({ url: z.string(), token: z.string().min(1) }).nullable(),
});

/**
 * @typedef {NonNullable<z.infer<typeof mapSettingsSchema>['mapbox']>} Mapbox
 * @typedef {{ seconds: number, meters: number, line: import('./geography.js').Position[] }} Drive
 */

const METERS_IN = { mi: 1609.344, km: 1000 };
// English with no region is taken for American.
const DRIVES_IN_MILES = /^en$|-(US|PR|GB|LR|MM)\b/;

/**
 * @param {Pick<Drive, 'seconds' | 'meters'>} drive
 * @param {string} locale The phone's own, since a crew in Texas reads miles in Spanish too.
 */
export function driveFigures({ seconds, meters }, locale) {
  const minutes = Math.max(1, Math.round(seconds / 60));
  const unit = DRIVES_IN_MILES.test(locale) ? 'mi' : 'km';
  const distance = meters / METERS_IN[unit];
  // Android adds a script and settings to its locale, in a form that Intl refuses.
  const [language] = locale.split('-#');
  const digits = { maximumFractionDigits: distance < 10 ? 1 : 0 };
  return {
    hours: Math.floor(minutes / 60),
    minutes: minutes % 60,
    distance: new Intl.NumberFormat(language, digits).format(Math.max(0.1, distance)),
    unit,
  };
}
