/** What the server tells the office about a route sheet or a customer list. */

export const SHEET_MAX_BYTES = 10 * 1024 * 1024;
export const SHEET_MAX_ROWS = 50_000;

/** What the export of visits says of the crews' work. The reader knows our own export by these. */
export const WORK_COLUMNS = [
  'Status',
  'When',
  'Time zone',
  'By',
  'Skip reason',
  'Crew notes',
  'Before photos',
  'After photos',
  'Done after cancellation',
  'Extra work',
  'Extra price',
];

/** The export adds this to a column of the owner's that is named like one of its own. */
export const CLASH_MARK = ' (sheet)';

/**
 * A row of a route sheet is one visit, and a row of a customer list is a standing plan.
 * @typedef {'route' | 'list'} SheetKind
 */

/**
 * Which column holds which field.
 * @typedef {object} Layout
 * @property {SheetKind} kind
 * @property {string | null} tab The workbook's tab that was read.
 * @property {number} headerRow
 * @property {{ number: number, samples: string[] }[]} topRows Those that may be the header.
 * @property {{ label: string, samples: string[] }[]} columns
 * @property {LayoutField[]} fields
 */

/**
 * @typedef {object} LayoutField
 * @property {string} name
 * @property {boolean} required
 * @property {boolean} chosen By the owner, now or for an earlier sheet.
 * @property {string[]} columns
 * @property {string[]} fallbacks The columns that are read for a row whose own cell is empty.
 */

/**
 * @typedef {object} SheetProblem
 * @property {'invalid' | 'conflict' | 'dateOrderUnclear'} code
 * @property {string} message
 * @property {boolean} needsColumns Choosing a field's column would mend it.
 */

/**
 * @typedef {{ layout: Layout | null, ignoredColumns: string[], notices: string[] }} Reading
 * @typedef {Reading & import('./merge.js').Merge & { problem: null, summary: string }} SheetMerge
 * @typedef {SheetMerge & import('./merge.js').Load} SheetLoad
 * @typedef {SheetMerge | (Reading & { problem: SheetProblem })} SheetPreview
 */
