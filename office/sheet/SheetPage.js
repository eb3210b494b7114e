import { useState } from 'react';
import { Link } from 'react-router';
import { SHEET_MAX_BYTES } from '../../server/forms/sheet.js';
import { useScheduleWrite } from '../actions/useScheduleWrite.js';
import { ErrorNotice, Notice } from '../parts/Notice.js';
import { Page } from '../parts/Page.js';
import { SheetDraft } from './SheetDraft.js';
import './sheet.css';

/** @import { SheetLoad } from '../../server/forms/sheet.js' */

/** @typedef {{ number: number, name: string, file: Blob }} Upload */

const UPLOAD = 'Upload a route sheet or list';

let uploads = 0;

/**
 * Takes a copy, so that the sheet that is loaded is the one that was previewed.
 * @param {File} file
 * @returns {Promise<Upload>}
 */
async function copyOf(file) {
  if (file.size > SHEET_MAX_BYTES) {
    const limit = `${SHEET_MAX_BYTES / 2 ** 20} MB`;
    throw new Error(`${file.name} was not loaded. It is over the limit of ${limit}.`);
  }
  return { number: ++uploads, name: file.name, file: new Blob([await file.arrayBuffer()]) };
}

/** @param {{ loaded: SheetLoad, onUndone: () => void }} props */
function Result({ loaded: { summary, kind, firstDate, newCrews, undo }, onUndone }) {
  const undoing = useScheduleWrite('/undo', onUndone);
  return (
    <Notice tone="done">
      <p>{summary}</p>
      <p className="actions">
        <Link className="button" to={firstDate ? `/office?date=${firstDate}` : '/office'}>
          See the routes
        </Link>
        {kind === 'list' && (
          <Link className="button" to="/office/customers">
            See the customers
          </Link>
        )}
        {newCrews.length > 0 && (
          <Link className="button" to="/office/people">
            Add the crews’ people
          </Link>
        )}
        {undo && (
          <button disabled={undoing.isPending} onClick={() => undoing.mutate(undo)}>
            Undo
          </button>
        )}
      </p>
      <ErrorNotice error={undoing.error} />
    </Notice>
  );
}

export function SheetPage() {
  const [state, setState] = useState(
    /** @type {{ upload?: Upload, loaded?: SheetLoad, error?: unknown }} */ ({}),
  );
  const { upload, loaded, error } = state;

  /** @param {File | undefined} file */
  const open = (file) =>
    file &&
    copyOf(file).then(
      (copy) => setState({ upload: copy }),
      (reason) => setState({ error: reason }),
    );

  const picker = (
    <label className={upload || loaded ? 'button' : 'button next'}>
      {upload ? 'Another file' : UPLOAD}
      <input
        className="unseen"
        aria-label={upload && `Another file. ${UPLOAD}`}
        type="file"
        accept=".csv,.tsv,.txt,.xlsx"
        onChange={async ({ currentTarget: input }) => {
          await open(input.files?.[0]);
          // So that the same file, once mended, can be chosen again.
          input.value = '';
        }}
      />
    </label>
  );

  return (
    <Page title="Sheet" narrow actions={upload && picker}>
      <ErrorNotice error={error} />
      {loaded && <Result loaded={loaded} onUndone={() => setState({})} />}
      {upload ? (
        <SheetDraft
          key={upload.number}
          name={upload.name}
          file={upload.file}
          onLoaded={(load) => setState({ loaded: load })}
          onDiscard={() => setState({})}
        />
      ) : (
        <section className="sheet-start">
          <h2>Load a spreadsheet from Excel, Google Sheets or another product</h2>
          <p>
            A <b>customer list</b> sets up the season. Each row has a customer, an address, a
            frequency such as “Every other week”, and a weekday.
          </p>
          <p>
            A <b>route sheet</b> has one visit a row, with its date, crew, customer and address.
          </p>
          <p className="quiet">
            Either can be CSV or .xlsx. You see what it will change before anything does.
          </p>
          {picker}
        </section>
      )}
    </Page>
  );
}
