/** What the server tells the office about a route sheet. */

/**
 * Which column holds which field.
 * @typedef {object} Layout
 * @property {string | null} tab The workbook's tab that was read.
 * @property {{ label: string, samples: string[] }[]} columns
 * @property {{ name: string, required: boolean, chosen: boolean, columns: string[] }[]} fields
 */

/**
 * @typedef {object} SheetProblem
 * @property {'invalid' | 'conflict' | 'dateOrderUnclear'} code
 * @property {string} message
 * @property {boolean} needsColumns Choosing a field's column would mend it.
 */

/**
 * @typedef {{ layout: Layout | null, ignoredColumns: string[], notices: string[] }} Reading
 * @typedef {Reading & import('./schedule.js').Plan & { problem: null, summary: string }} SheetPlan
 * @typedef {SheetPlan | (Reading & { problem: SheetProblem })} SheetPreview
 */

export {};
