/** The columns that no field uses, whose cells are kept with each stop for the billing export. */

/** @import { Column, Mapping } from './mapping.js' */

/** What the billing export says of the crews' work. */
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
];

/** The export adds this to an extra that is named like another of its columns. */
export const CLASH_MARK = ' (sheet)';

/** @param {string[]} names */
function amongNames(names) {
  const known = new Set(names.map((name) => name.toLowerCase()));
  return (/** @type {string} */ name) => known.has(name.toLowerCase());
}

/**
 * Each is labelled as it is to be stored. Of our own export, the work columns are not kept, and
 * the extras get their names back, or the next export would hold both twice.
 * @param {Mapping} mapping
 * @param {Column[]} unused
 * @returns {Column[]}
 */
export function extraColumns({ columns, byField }, unused) {
  const names = columns.map(({ name }) => name);
  const isOurs = byField.stopId.length > 0 || WORK_COLUMNS.every(amongNames(names));
  if (!isOurs) return unused;

  const isWork = amongNames(WORK_COLUMNS);
  const isTaken = amongNames([...names, ...WORK_COLUMNS]);
  return unused
    .filter(({ label }) => !isWork(label))
    .map((column) => {
      const label = column.label.slice(0, -CLASH_MARK.length);
      return column.label.endsWith(CLASH_MARK) && isTaken(label) ? { ...column, label } : column;
    });
}
