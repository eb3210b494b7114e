/** A list's words for a rhythm that the reader did not understand. */
import { grouped } from '../../db/bulk.js';
import { rhythmInWords } from '../../forms/rhythm.js';
import { recall, SOURCES } from '../memory.js';

/**
 * @import { Rhythm } from '../../forms/rhythm.js'
 * @import { SheetRow } from '../read/readSheet.js'
 * @import { Draft } from './Draft.js'
 */

/**
 * Asks once for each wording that gives no rhythm, and remembers the answer.
 * @param {Draft} draft
 * @param {SheetRow[]} rows
 * @returns {SheetRow[]} Without those whose question is open.
 */
export function withRhythms(draft, rows) {
  const memory = recall(draft.business, SOURCES.words);
  /** @type {Map<string | undefined, Rhythm | null | undefined>} */
  const meanings = new Map();
  for (const [id, [{ row, unclear }, ...others]] of grouped(rows, (one) =>
    one.unclear?.text.toLowerCase(),
  )) {
    if (!id || !unclear) continue;
    const hasDays = unclear.weekdays.length > 0;
    /** @type {Rhythm[]} */
    const rhythms = (hasDays ? [1, 2, 3, 4] : [1, 2]).flatMap((everyWeeks) =>
      (hasDays ? [unclear.weekdays] : [[1], [2], [3], [4], [5], [6]]).map((weekdays) => ({
        kind: /** @type {const} */ ('weeks'),
        everyWeeks,
        weekdays,
      })),
    );
    /** @type {(rhythm?: Rhythm | null) => string} */
    const answerOf = (rhythm) => (rhythm ? rhythmInWords(rhythm) : 'no plan');
    const options = [...rhythms, null]
      .map(answerOf)
      .map((answer) => ({ answer, label: answer[0].toUpperCase() + answer.slice(1) }));
    const where = `Row ${row}${others.length > 0 ? ` and ${others.length} more` : ''}`;
    const text = `${where}: "${unclear.text}" ${unclear.reason}. How often is it?`;
    const last = memory.get(id);
    const answer = draft.ask(
      { id: `rhythm:${id}`, kind: 'rhythm', text, options },
      last && answerOf(last.said.rhythm),
    );
    if (!answer) continue;
    const rhythm = rhythms.find((one) => answerOf(one) === answer) ?? null;
    meanings.set(id, rhythm);
    draft.remember(SOURCES.words, { id, said: { rhythm } }, last);
  }
  return rows
    .map((row) =>
      row.unclear ? { ...row, rhythm: meanings.get(row.unclear.text.toLowerCase()) } : row,
    )
    .filter(({ rhythm }) => rhythm !== undefined);
}
