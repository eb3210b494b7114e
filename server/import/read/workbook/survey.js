/**
 * What read-excel-file does not tell: how large a workbook is before it is read, and what makes a
 * cell look other than its value.
 */
import path from 'node:path';
import { unzipSync } from 'fflate';
// @ts-expect-error It ships no types.
import { Parser } from 'saxen';
import { NO_RESULT } from '../cells/text.js';
import { MAX_CELLS, WORKBOOK_MAX_BYTES } from '../limits.js';
import { SheetError } from '../SheetError.js';
import { count, quoted } from '../wording.js';

/**
 * Counted from 0.
 * @typedef {{ row: number, column: number }} Position
 */

/**
 * @typedef {object} TabSurvey
 * @property {string} name
 * @property {Set<number>} hiddenRows Numbered from 1.
 * @property {Position[][]} merged The first and last cell of each range.
 * @property {(Position & { digits: number })[]} padded Numbers that show with leading zeros.
 * @property {Map<string, string>} failed By address, a formula's error, or that it has no result.
 */

/**
 * @callback OnTag
 * @param {string} name
 * @param {() => Record<string, string>} attributes
 * @param {(text: string) => string} unescape
 * @returns {void}
 */

const CHUNK_BYTES = 65_536;

/** @param {string | undefined} attribute */
const isTrue = (attribute) => attribute === '1' || attribute === 'true';

/** @param {string} address */
export function positionOf(address) {
  const [, letters = '', number] = /^([A-Z]+)(\d+)$/.exec(address) ?? [];
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { row: Number(number) - 1, column: column - 1 };
}

/**
 * @param {Uint8Array | undefined} xml
 * @param {OnTag} onTag
 * @param {(text: string) => void} [onText]
 */
function eachTag(xml, onTag, onText) {
  if (!xml) return;
  const parser = new Parser();
  /** @type {OnTag} */
  const onOpenTag = (name, attributes, unescape) =>
    onTag(name.slice(name.indexOf(':') + 1), attributes, unescape);
  parser.on('openTag', onOpenTag);
  if (onText) parser.on('text', onText);
  const decoder = new TextDecoder();
  for (let start = 0; start < xml.length; start += CHUNK_BYTES) {
    parser.write(decoder.decode(xml.subarray(start, start + CHUNK_BYTES), { stream: true }));
  }
  parser.end();
}

/** @param {Uint8Array} bytes */
function unpack(bytes) {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += originalSize;
      if (total <= WORKBOOK_MAX_BYTES) return !name.endsWith('sharedStrings.xml');
      throw new SheetError(
        `The workbook unpacks to more than ${WORKBOOK_MAX_BYTES / 2 ** 20} MB. ` +
          'Save the tab with the stops as "CSV UTF-8", or split it.',
      );
    },
  });
}

/**
 * For each cell style, the digits of a format such as 00000, or else 0.
 * @param {Uint8Array | undefined} xml
 */
function paddingByStyle(xml) {
  const codes = new Map();
  /** @type {number[]} */
  const digits = [];
  let list = '';
  eachTag(xml, (name, attributes) => {
    if (name === 'cellXfs' || name === 'cellStyleXfs') list = name;
    if (name === 'numFmt' && !list) codes.set(attributes().numFmtId, attributes().formatCode);
    if (name === 'xf' && list === 'cellXfs') {
      digits.push(/^00+(?=$|;)/.exec(codes.get(attributes().numFmtId))?.[0].length ?? 0);
    }
  });
  return digits;
}

/**
 * @param {Uint8Array} xml
 * @param {number[]} padding
 */
function surveyTab(xml, padding) {
  /** @type {Omit<TabSurvey, 'name'>} */
  const tab = { hiddenRows: new Set(), merged: [], padded: [], failed: new Map() };
  /** @type {Record<string, string>} */
  let cell = {};
  let [rows, columns] = [0, 0];
  let lastTag = '';

  /** @type {OnTag} */
  function onTag(name, attributes) {
    lastTag = name;
    if (name === 'c') cell = attributes();
    if (name === 'row' && isTrue(attributes().hidden)) tab.hiddenRows.add(Number(attributes().r));
    if (name === 'mergeCell') tab.merged.push(attributes().ref.split(':').map(positionOf));
    if (name !== 'v' && name !== 'is' && name !== 'f') return;

    const position = positionOf(cell.r);
    rows = Math.max(rows, position.row + 1);
    columns = Math.max(columns, position.column + 1);
    // A formula whose result is text may well be empty.
    if (name === 'f' && cell.t !== 'str') tab.failed.set(cell.r, NO_RESULT);
    const digits = padding[Number(cell.s)];
    if (digits) tab.padded.push({ ...position, digits });
  }

  /** @param {string} text */
  function onText(text) {
    if (lastTag !== 'v' || !text.trim()) return;
    if (cell.t === 'e') tab.failed.set(cell.r, text);
    else tab.failed.delete(cell.r);
  }

  eachTag(xml, onTag, onText);
  return { ...tab, cells: rows * columns };
}

/**
 * Surveys the tabs that are not hidden, and refuses a workbook that is too large to read.
 * @param {Uint8Array} bytes
 * @returns {{ tabs: TabSurvey[], misreadEpoch: boolean }}
 */
export function surveyWorkbook(bytes) {
  const files = unpack(bytes);
  const worksheets = new Map();
  eachTag(files['xl/_rels/workbook.xml.rels'], (name, attributes) => {
    const { Id, Type, Target } = attributes();
    if (name === 'Relationship' && Type.endsWith('/worksheet')) {
      worksheets.set(Id, files[path.posix.resolve('/xl', Target).slice(1)]);
    }
  });

  const padding = paddingByStyle(files['xl/styles.xml']);
  /** @type {TabSurvey[]} */
  const tabs = [];
  let [misreadEpoch, cells] = [false, 0];
  eachTag(files['xl/workbook.xml'], (tag, attributes, unescape) => {
    // The library knows the 1904 calendar only where it is marked "1".
    if (tag === 'workbookPr' && attributes().date1904 === 'true') misreadEpoch = true;
    const { name, state = 'visible', 'r:id': id } = attributes();
    if (tag !== 'sheet' || !worksheets.has(id)) return;
    const tab = surveyTab(worksheets.get(id), padding);
    if (state === 'visible') tabs.push({ name: unescape(name), ...tab });
    cells += tab.cells;
    if (cells > MAX_CELLS) {
      throw new SheetError(
        `The workbook spans more than ${count(MAX_CELLS)} cells. Delete what lies far ` +
          `below or beside the table in the tab ${quoted(unescape(name))}, or save it as "CSV UTF-8".`,
      );
    }
  });
  return { tabs, misreadEpoch };
}
