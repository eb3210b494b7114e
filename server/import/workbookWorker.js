/** Writes rows as an .xlsx workbook. That takes seconds for a season, so it has a thread of its own. */
import { parentPort, workerData } from 'node:worker_threads';
import { utils, write } from '@e965/xlsx';

const WIDTH_MAX = 36;

/** @type {(string | number | null)[][]} */
const rows = workerData;
const sheet = utils.aoa_to_sheet(rows, { dense: true });
// The format "@" keeps a cell as text when it is typed over.
for (const cell of sheet['!data']?.flat() ?? []) if (cell?.t === 's') cell.z = '@';
sheet['!cols'] = rows[0].map((_, n) => ({
  wch: Math.min(
    WIDTH_MAX,
    2 + Math.max(...rows.slice(0, 100).map((row) => `${row[n] ?? ''}`.length)),
  ),
}));
const options = /** @type {const} */ ({ type: 'buffer', bookSST: true, compression: true });
parentPort?.postMessage(write(utils.book_new(sheet, 'Schedule'), options));
