import { useState } from 'react';
import { SHEET_MAX_BYTES } from '../src/utils/rules/limits.js';
import { ignoredColumnsLine, messageOf, sheetLoadedLine } from '../src/utils/rules/words.js';
import { hasCode, request } from './request.js';

/** @typedef {{ tone: string, text: string, unclearFile?: File }} Outcome */

/** @param {File} file @param {string} query @returns {Promise<Outcome>} */
async function load(file, query) {
  try {
    if (file.size > SHEET_MAX_BYTES) throw new Error('The sheet is over the limit of 10 MB.');
    const result = await request('PUT', `/sheet${query}`, file);
    const ignored =
      result.ignoredColumns.length > 0 ? ignoredColumnsLine(result.ignoredColumns) : '';
    return { tone: 'done', text: `${sheetLoadedLine(result)} ${ignored}` };
  } catch (error) {
    const text = `${file.name} was not loaded. ${messageOf(error)}`;
    return hasCode(error, 'dateOrderUnclear')
      ? { tone: 'caution', text, unclearFile: file }
      : { tone: 'danger', text };
  }
}

export function SheetUpload() {
  const [outcome, setOutcome] = useState(/** @type {Outcome | null} */ (null));
  const unclearFile = outcome?.unclearFile;

  /** @param {File} file */
  async function upload(file, query = '') {
    setOutcome({ tone: '', text: `Loading ${file.name}…` });
    setOutcome(await load(file, query));
  }

  /** @param {import('react').ChangeEvent<HTMLInputElement>} event */
  function choose({ target }) {
    const [file] = target.files ?? [];
    if (file) upload(file);
    // Lets the same file be chosen again once it is mended.
    target.value = '';
  }

  return (
    <section className="upload">
      <label className="button">
        Upload a route sheet
        <input type="file" accept=".csv,.tsv,.txt" onChange={choose} />
      </label>
      <p className="quiet">
        A CSV file. It replaces the scheduled stops of the crews and days that it names.
      </p>
      {outcome && (
        <div role="status" className={`notice ${outcome.tone}`}>
          <p>{outcome.text}</p>
          {unclearFile && (
            <p className="actions">
              <button onClick={() => upload(unclearFile, '?dates=mdy')}>Month comes first</button>
              <button onClick={() => upload(unclearFile, '?dates=dmy')}>Day comes first</button>
            </p>
          )}
        </div>
      )}
    </section>
  );
}
