/** Hours by person and day: what the phones tapped, and the office's corrections over that. */
import { randomUUID } from 'node:crypto';
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import { authorOf } from '../../src/utils/words/stops.js';
import { accountsWhere } from '../accounts/accounts.js';
import { grouped } from '../db/bulk.js';
import { settingsOf } from '../db/settings.js';
import { english } from '../forms/english.js';
import { pick } from '../forms/fields.js';
import { Refusal } from '../Refusal.js';
import { dayInWords, daysAfter, refuseFarDay } from '../schedule/calendar.js';
import { workedDaysBetween } from '../work/hours.js';
import { reportFile } from './csv.js';
import { wallClockIn } from './wallClock.js';

/**
 * @import { z } from 'zod'
 * @import { Business } from '../db/business.js'
 * @import { HoursDay, hoursForm, Range, removeHoursForm, Times } from '../forms/reports.js'
 * @import { Office } from '../schedule/edits.js'
 * @import { Result } from '../schedule/perform.js'
 */

const MINUTE_MS = 60_000;

/** @param {Times} times */
const minutesOf = ({ start, end, breakMinutes }) =>
  end === null ? null : (Date.parse(end) - Date.parse(start)) / MINUTE_MS - breakMinutes;

/**
 * A day that was never ended may have gone on for all of its date.
 * @type {(one: Times & { date: string }, other: Times & { date: string }) => boolean}
 */
function overlap(one, other) {
  const [first, second] = one.start <= other.start ? [one, other] : [other, one];
  return first.end === null ? first.date === second.date : second.start < first.end;
}

/**
 * By name and start. A correction replaces its own day's taps, and any others that overlap it, so a
 * second phone's taps that arrive later never double a day.
 * @param {Business} business
 * @param {Range} range
 * @returns {HoursDay[]}
 */
export function hoursBetween(business, { from, to }) {
  const around = { from: daysAfter(from, -1), to: daysAfter(to, 1) };
  const names = new Map(
    accountsWhere(business, 'TRUE').map(({ user }) => [
      user.id,
      authorOf(english, { authorName: user.displayName || null }),
    ]),
  );
  const tapped = workedDaysBetween(business, around).map((day) => ({
    ...pick(day, ['id', 'personId', 'date', 'start', 'end']),
    breakMinutes: day.breakMs / MINUTE_MS,
  }));
  const rows = business.db.all(
    `SELECT day_id AS id, person_id AS personId, date, started_at AS start, ended_at AS end,
      break_minutes AS breakMinutes, removed, author_id, at
    FROM hours_corrections WHERE date BETWEEN ? AND ? ORDER BY position`,
    ...[around.from, around.to],
  );

  const replaced = new Set();
  const corrected = [...grouped(rows, ({ id }) => id).values()].map((own) => {
    const corrections = own.map((row) => ({
      ...pick(row, ['start', 'end', 'breakMinutes', 'at']),
      removed: row.removed === 1,
      author: names.get(row.author_id) ?? null,
    }));
    const { author: _author, at: _at, ...latest } = corrections[corrections.length - 1];
    const day = { ...pick(own[0], ['id', 'personId', 'date']), ...latest };
    const originals = tapped.filter(
      (one) =>
        one.id === day.id || (!day.removed && one.personId === day.personId && overlap(one, day)),
    );
    for (const original of originals) replaced.add(original);
    return {
      ...day,
      corrections,
      tapped: originals.map((one) => pick(one, ['start', 'end', 'breakMinutes'])),
    };
  });
  const asTapped = tapped
    .filter((day) => !replaced.has(day))
    .map((day) => ({ ...day, removed: false, corrections: [], tapped: [] }));
  return [...asTapped, ...corrected]
    .filter(({ date }) => from <= date && date <= to)
    .map((day) => ({
      ...day,
      name: names.get(day.personId) ?? '',
      minutes: day.removed ? null : minutesOf(day),
    }))
    .sort(
      (a, b) =>
        a.name.localeCompare(b.name) ||
        a.personId.localeCompare(b.personId) ||
        a.start.localeCompare(b.start),
    );
}

/**
 * @param {Business} business
 * @param {HoursDay[]} days
 */
export function hoursCsv(business, days) {
  const clock = wallClockIn(settingsOf(business).timeZone);
  /** @param {string | null} at */
  const timeCell = (at) => at && clock.shows(at).slice(-5);
  return reportFile([
    ['Name', 'Date', 'Start', 'End', 'Break minutes', 'Hours'],
    ...days
      .filter(({ removed }) => !removed)
      .map(({ name, date, start, end, breakMinutes, minutes }) => [
        ...[name, date, timeCell(start), timeCell(end), Math.round(breakMinutes)],
        minutes === null ? null : (minutes / 60).toFixed(2),
      ]),
  ]);
}

/**
 * @param {HoursDay[]} days
 * @param {{ dayId?: string, basedOn?: number }} form
 */
function chosenDay(days, { dayId, basedOn }) {
  const day = days.find(({ id }) => id === dayId);
  if (!day)
    throw new Refusal('conflict', 'This day has changed. Look at it again, then correct it.');
  if (basedOn === undefined || basedOn === day.corrections.length) return day;
  throw new Refusal(
    'conflict',
    `${day.corrections.at(-1)?.author} has corrected this day since. Look at it again.`,
  );
}

/**
 * @param {Office} office
 * @param {Times & Pick<HoursDay, 'id' | 'personId' | 'date' | 'removed'>} day
 */
const addCorrection = ({ business: { db, now }, authorId }, day) =>
  db.run(
    `INSERT INTO hours_corrections (day_id, person_id, date, started_at, ended_at, break_minutes, removed, author_id, at)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    ...[
      day.id,
      day.personId,
      day.date,
      day.start,
      day.end ?? day.start,
      Math.round(day.breakMinutes),
    ],
    ...[Number(day.removed), authorId, utcTimestamp(now())],
  );

/** @type {(office: Office, form: z.output<typeof hoursForm>) => Result} */
export function correctHours(office, form) {
  const { business, today } = office;
  const { personId, date, dayId, endsNextDay, breakMinutes } = form;
  refuseFarDay(date, today);
  const [account] = accountsWhere(business, 'users.id = ?', personId);
  if (!account) throw new Refusal('notFound', 'The server does not know this person.');
  const days = hoursBetween(business, { from: daysAfter(date, -1), to: daysAfter(date, 1) }).filter(
    (one) => one.personId === personId,
  );
  const old = dayId
    ? chosenDay(
        days.filter((one) => one.date === date),
        form,
      )
    : undefined;

  const clock = wallClockIn(settingsOf(business).timeZone);
  /**
   * A time that was left as it was shown keeps its seconds.
   * @type {(shown: string, was?: string | null) => string}
   */
  const momentOf = (shown, was) =>
    was && clock.shows(was) === shown ? was : clock.momentOf(shown);
  const start = momentOf(`${date} ${form.start}`, old?.start);
  const end = momentOf(`${daysAfter(date, Number(endsNextDay))} ${form.end}`, old?.end);
  const day = {
    id: old?.id ?? randomUUID(),
    personId,
    date,
    start,
    end,
    breakMinutes,
    removed: false,
  };

  if (Date.parse(end) > business.now())
    throw new Refusal('invalid', 'End: that time has not come yet.');
  if ((minutesOf(day) ?? 0) <= 0)
    throw new Refusal('invalid', 'Break minutes: the break is as long as the day, or longer.');
  const other = days.find((one) => one !== old && !one.removed && overlap(one, day));
  if (other) {
    const until = other.end ? `to ${clock.shows(other.end)}` : 'with no end';
    throw new Refusal(
      'invalid',
      `This overlaps ${other.name}'s day from ${clock.shows(other.start)} ${until}. Correct or remove that one first.`,
    );
  }
  if (
    old &&
    !old.removed &&
    old.start === start &&
    old.end === end &&
    Math.round(old.breakMinutes) === breakMinutes
  )
    return {};

  addCorrection(office, day);
  // The history is kept when an account is erased, so it names nobody.
  const what = `hours of ${dayInWords(date)}: ${form.start} to ${form.end}, with a break of ${breakMinutes} min`;
  return { did: old ? ['correct', 'Corrected', what] : ['add', 'Added', what] };
}

/** @type {(office: Office, form: z.output<typeof removeHoursForm>) => Result} */
export function removeHours(office, form) {
  const day = chosenDay(hoursBetween(office.business, { from: form.date, to: form.date }), form);
  if (day.removed) return {};
  addCorrection(office, { ...day, removed: true });
  return { did: ['remove', 'Removed', `hours of ${dayInWords(day.date)}`] };
}
