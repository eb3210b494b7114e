import { count } from '../import/read/wording.js';
import { dayInWords } from './calendar.js';

/** @import { Slot } from '../forms/schedule.js' */

/** @param {number} stops */
export const stopCount = (stops) => `${count(stops)} ${stops === 1 ? 'stop' : 'stops'}`;

/** @param {{ customerName: string }[]} stops */
export const nameOrCount = (stops) =>
  stops.length === 1 ? stops[0].customerName : stopCount(stops.length);

/** @param {Slot} slot */
export const slotInWords = ({ crew, date }) => `${crew} on ${dayInWords(date)}`;

/** @param {{ customerName: string, streetLine: string }} place */
export const placeInWords = ({ customerName, streetLine }) => `${customerName} (${streetLine})`;
