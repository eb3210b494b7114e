import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';

export const FIRST_TAB = 'xl/worksheets/sheet1.xml';

/** Rows of cells by the tab's name. */
export const workbookWithTabs = (tabs) =>
  writeWorkbook(Object.entries(tabs).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

export const workbookOf = (rows) => workbookWithTabs({ Routes: rows });

/** Changes a workbook's XML, for what Excel writes and the library does not. */
export function edited(workbook, file, change) {
  const files = unzipSync(workbook);
  const before = strFromU8(files[file]);
  const after = change(before);
  if (after === before) throw new Error(`The change does not apply to ${file}.`);
  return Buffer.from(zipSync({ ...files, [file]: strToU8(after) }));
}
