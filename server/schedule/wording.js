import { dayInWords } from './calendar.js';

/** @import { Slot } from '../../src/utils/rules/schedule.js' */

/** @param {number} count */
export const stopCount = (count) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? 'stop' : 'stops'}`;

/** @param {{ customerName: string }[]} stops */
export const nameOrCount = (stops) =>
  stops.length === 1 ? stops[0].customerName : stopCount(stops.length);

/** @param {Slot} slot */
export const slotInWords = ({ crew, date }) => `${crew} on ${dayInWords(date)}`;

/** @param {{ customerName: string, streetLine: string }} place */
export const placeInWords = ({ customerName, streetLine }) => `${customerName} (${streetLine})`;
