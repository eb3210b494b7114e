/** The business's settings, as the office's form and the API take them. */
import { z } from 'zod';
import { positionForm } from './routes.js';

const NAME_MAX_CHARACTERS = 200;
const HOURS = 'Enter a number of hours from 1 to 24.';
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
    /** A crew's day with more work than this is overloaded. */
    dayHours: z.number(HOURS).min(1, HOURS).max(24, HOURS),
    shop: positionForm.nullable(),
    trackHours: z.boolean(),
    privacyUrl: z.union(
      [z.literal(''), z.url({ protocol: /^https?$/, error: LINK }).max(2000)],
      LINK,
    ),
  })
  .partial();

/** @typedef {Required<z.output<typeof settingsForm>>} Settings */
