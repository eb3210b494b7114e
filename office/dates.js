/** Dates as the office reads them: in English, and with the year. */
import moment from 'moment';
import { create } from 'zustand';
import { localDate } from '../src/utils/rules/dates.js';

// Checked often, and not timed for midnight, because a sleeping computer's timers stand still.
const CLOCK_CHECK_MS = 1_000;

/** @param {string} date */
export const fullDate = (date) => moment(date).format('dddd, MMM D, YYYY');

/**
 * Leaves out the year when it is this one.
 * @param {string} date
 */
export const shortDate = (date) =>
  moment(date).format(moment().isSame(date, 'year') ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');

/** @param {string} timestamp */
export const dateAndTime = (timestamp) => moment(timestamp).format('MMM D, YYYY, h:mm A');

const useClock = create(() => ({ today: localDate(Date.now()) }));
setInterval(() => useClock.setState({ today: localDate(Date.now()) }), CLOCK_CHECK_MS);

export const useToday = () => useClock(({ today }) => today);

/** Keeps a date input's year to four digits. */
export const LAST_DATE = '9999-12-31';

/**
 * A year that is still being typed reads 0002, 0020, then 0202.
 * @param {string} text
 */
export const isWholeDate = (text) => text >= '1000' && moment(text, 'YYYY-MM-DD', true).isValid();
