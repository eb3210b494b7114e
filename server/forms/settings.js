/** The business's settings, as the office's form and the API take them. */
import { z } from 'zod';

const NAME_MAX_CHARACTERS = 200;
const SHOP = 'Enter a latitude from -90 to 90 and a longitude from -180 to 180.';
const LINK = 'Enter a whole address, such as https://example.com/privacy.';

/** @param {string} timeZone */
function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

/** A field that is left out stays as it is. */
export const settingsForm = z
  .object({
    name: z
      .string('Enter a name.')
      .trim()
      .max(NAME_MAX_CHARACTERS, `Shorten this to ${NAME_MAX_CHARACTERS} characters.`),
    timeZone: z.string().refine(isTimeZone, 'Choose a time zone, such as America/Chicago.'),
    /** Monday is 1, and Sunday 7. */
    workingDays: z
      .array(z.int().min(1).max(7))
      .min(1, 'Choose at least one day.')
      .overwrite((days) => [...new Set(days)].sort()),
    shop: z
      .object({
        lat: z.number(SHOP).min(-90, SHOP).max(90, SHOP),
        lng: z.number(SHOP).min(-180, SHOP).max(180, SHOP),
      })
      .nullable(),
    trackHours: z.boolean(),
    privacyUrl: z.union(
      [z.literal(''), z.url({ protocol: /^https?$/, error: LINK }).max(2000)],
      LINK,
    ),
  })
  .partial();

/** @typedef {Required<z.output<typeof settingsForm>>} Settings */
