/** A sheet's rows while they are merged, and how they are paired with what is there. */
import { grouped } from '../../db/bulk.js';
import { digestOf } from '../../db/ids.js';
import { spellingKey } from '../../schedule/spelling.js';

/**
 * @import { FieldChange } from '../../forms/merge.js'
 * @import { OwnFields, Property, ScheduledStop } from '../../forms/schedule.js'
 * @import { Remembered, Said } from '../memory.js'
 * @import { SheetRow } from '../read/readSheet.js'
 */

/**
 * A row, and what is found out about it.
 * @typedef {object} Line
 * @property {SheetRow} row
 * @property {string} key The spelling key of its name and street.
 * @property {Property} [property]
 * @property {ScheduledStop} [stop]
 * @property {Remembered} [base] What it last said.
 * @property {boolean} [corrects] It is known to be its customer's, however it spells the name and street.
 * @property {OwnFields} [own] Details of the customer that hold for this visit only.
 * @property {FieldChange[]} [changes] What it changes of its customer.
 * @property {string[]} [held] Fields of a conflict that nobody has settled yet.
 */

/** @type {(row: SheetRow) => Line} */
export const lineOf = (row) => ({ row, key: spellingKey(row) });

/**
 * Finds the earlier sheets of which this one is an edit: it has most of their rows that still count.
 * @param {Remembered[]} rows
 * @param {{ has: (id: string) => boolean }} found The ids of those that it has.
 * @param {Line[]} lines
 */
export function earlierSheets(rows, found, lines) {
  const sheets = grouped(rows, ({ sheet }) => sheet);
  sheets.delete(undefined);
  const edited = [...sheets]
    .filter(([, some]) => some.filter(({ id }) => found.has(id)).length * 2 > some.length)
    .map(([sheet]) => sheet);
  const fresh = digestOf(lines.map(({ key, row }) => [key, row.date])).slice(0, 12);
  return {
    edited: new Set(edited),
    /**
     * A row that has left an edited sheet is no longer one of its rows.
     * @type {(last: Remembered, gone: Remembered['gone']) => Remembered}
     */
    asGone: ({ sheet, ...last }, gone) => ({
      ...last,
      ...(sheet && !edited.includes(sheet) && { sheet }),
      gone,
    }),
    /** @param {Remembered} [base] */
    sheetFor: (base) => edited[0] ?? base?.sheet ?? fresh,
  };
}

/**
 * Pairs lines with things that have their key, each at most once. Where several have it, `likenesses`
 * tell them apart, the closest first.
 * @template {{ id: string }} Thing
 * @template {Line} Row
 * @param {Map<string, Row>} pairs Each thing's line, by the thing's id. This adds to it.
 * @param {Row[]} lines
 * @param {Thing[]} things
 * @param {[(line: Row) => string, (thing: Thing) => string]} keys
 * @param {((line: Row, thing: Thing) => unknown)[]} likenesses
 */
export function pairUp(pairs, lines, things, [lineKey, thingKey], likenesses) {
  const paired = new Set(pairs.values());
  const loose = lines.filter((line) => !paired.has(line));
  if (loose.length === 0 || things.length === 0) return;
  const alike = grouped(things, thingKey);
  for (const [key, group] of grouped(loose, lineKey)) {
    for (const isLike of likenesses) {
      for (const line of group.filter((one) => !paired.has(one))) {
        const thing = alike.get(key)?.find((one) => !pairs.has(one.id) && isLike(line, one));
        if (thing && paired.add(line)) pairs.set(thing.id, line);
      }
    }
  }
}

/**
 * Likenesses for `pairUp` that compare a line's row with a thing's job.
 * @template Thing
 * @param {((row: Said, job: Said) => boolean)[]} likenesses
 * @param {(thing: Thing) => Said} jobOf
 * @returns {((line: Line, thing: Thing) => boolean)[]}
 */
export const byJob = (likenesses, jobOf) =>
  likenesses.map((isLike) => (line, thing) => isLike(line.row, jobOf(thing)));

/**
 * What a line is remembered as saying. A column that it lacks keeps what it said before.
 * @param {Line} line
 * @returns {Said}
 */
export function saidBy({ row, base, held = [] }) {
  const { row: _, stopId, downloadId, readAs, unclear, ...fields } = row;
  for (const name of held) Reflect.deleteProperty(fields, name);
  return { ...base?.said, ...fields };
}
