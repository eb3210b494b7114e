/** What the owner should check in a sheet that can be read, but may mean something else. */
import { meaningOf } from './columnNames.js';
import { isKnownStatus } from './rowStatus.js';
import { columnLabel, count, quoted } from './wording.js';

const EXAMPLES = 3;
const SHORTEST_LIKELY_VISIT_MINUTES = 5;
const TOWN_OR_ZIP = /^[\p{L} .]+, ?[A-Z]{2}\b|\b[A-Z]{2},? \d{5}$/u;

/** @param {string[]} items */
const some = (items) =>
  items.slice(0, EXAMPLES).join(', ') +
  (items.length > EXAMPLES ? ` and ${count(items.length - EXAMPLES)} more` : '');

/**
 * @param {import('./openSheet.js').OpenSheet} sheet
 * @param {import('./readSheet.js').SheetRow[]} readRows
 * @param {import('./mapping.js').Column[]} unused
 */
export function* noticesFor({ mapping, table, otherTabs, rows }, readRows, unused) {
  const { byField, choices } = mapping;
  const numbers = new Set(readRows.map(({ row }) => row));
  const loaded = rows.filter(({ number }) => numbers.has(number));

  if (otherTabs.length > 0) {
    yield (
      `Only the tab ${quoted(table.tab ?? '')} is read, and not ` +
      `${some(otherTabs.map(quoted))}. To load another, move it to the front.`
    );
  }
  const hidden = loaded.flatMap(({ number, isHidden }) => (isHidden ? String(number) : []));
  if (hidden.length > 0) yield `Hidden or filtered rows are loaded too: ${some(hidden)}.`;

  for (const column of mapping.columns) {
    const name = columnLabel(column);
    const texts = [...new Set(loaded.flatMap(({ cells }) => cells[column.index] || []))];
    const isStatus = byField.status.includes(column);
    const odd = texts.filter((text) =>
      isStatus ? !isKnownStatus(text) : /^cancell?ed$/i.test(text),
    );
    if (odd.length > 0) {
      const remedy = isStatus ? 'write Cancelled there' : 'choose that column for Status';
      yield `Rows with ${some(odd.map(quoted))} in ${name} are loaded. To leave them out, ${remedy}.`;
    }

    if (!unused.includes(column)) continue;
    const meaning = meaningOf(column.name, mapping.kind);
    if (meaning?.field === 'frequency' && meaning.rank === 0 && !choices.frequency) {
      yield (
        `The rows have dates, so each is one visit, whatever ${name} says. To load them as ` +
        'standing plans, choose that column for Frequency.'
      );
    }
    const isTown = texts.length > 0 && texts.every((text) => TOWN_OR_ZIP.test(text));
    if (isTown && byField.city.length === 0 && !choices.city) {
      yield `The addresses have no town. If ${name} holds it, choose that column for City.`;
    }
  }

  const withMoney = readRows.filter(({ services, instructions, accessNotes }) =>
    /\$ ?\d/.test([services, instructions, accessNotes].join()),
  );
  if (withMoney.length > 0) {
    const where = some(withMoney.map(({ row }) => String(row)));
    yield `Crews will see amounts of money in the services or notes of these rows: ${where}.`;
  }

  const estimates = readRows.flatMap(({ estMinutes }) => estMinutes ?? []);
  const areShort = estimates.every((minutes) => minutes < SHORTEST_LIKELY_VISIT_MINUTES);
  if (byField.minutes.length > 0 && estimates.length > 0 && areShort) {
    yield (
      `Every visit is under ${SHORTEST_LIKELY_VISIT_MINUTES} minutes. If ` +
      `${columnLabel(byField.minutes[0])} holds hours, choose it for Estimated hours.`
    );
  }
}
