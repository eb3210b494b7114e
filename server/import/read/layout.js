import { FIELDS_OF, labelOf, REQUIRED_FIELDS } from './columnNames.js';
import { excerpt } from './wording.js';

const SAMPLES = 3;
/** How many rows below the header are offered in its place. */
const ROWS_BELOW = 5;

/**
 * Which row became the header and which column which field, with some of their cells.
 * @param {import('./openSheet.js').OpenSheet} sheet
 * @returns {import('../../forms/sheet.js').Layout}
 */
export function layoutOf({ table, header, mapping, rows }) {
  const { kind, byField, fallbacks, choices, missing } = mapping;
  /** @param {string[]} texts */
  const samplesOf = (texts) => [...new Set(texts.filter(Boolean))].slice(0, SAMPLES).map(excerpt);
  return {
    kind,
    tab: table.tab ?? null,
    headerRow: header.number,
    topRows: table.topRows
      .filter(({ number, cells }) => number <= header.number + ROWS_BELOW && cells.some(Boolean))
      .map(({ number, cells }) => ({ number, samples: samplesOf(cells) })),
    columns: mapping.columns.flatMap(({ index, name, label }) => {
      const samples = samplesOf(rows.map(({ cells }) => cells[index]));
      return name || samples.length > 0 ? { label, samples } : [];
    }),
    fields: FIELDS_OF[kind].map((field) => ({
      name: labelOf(field),
      required:
        REQUIRED_FIELDS[kind].includes(field) &&
        (missing.includes(field) || byField[field].length > 0),
      chosen: field in choices,
      columns: byField[field].map(({ label }) => label),
      fallbacks: (fallbacks[field] ?? []).map(({ label }) => label),
    })),
  };
}
