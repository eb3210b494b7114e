import { Link, useSearchParams } from 'react-router';
import { PreviewDialog } from './actions/PreviewDialog.js';
import { useRead } from './api/queries.js';
import { dateAndTime } from './dates.js';
import { showDialog } from './parts/DialogHost.js';
import { Loaded, Page } from './parts/Page.js';

/**
 * @import { HistoryEntry } from '../server/forms/schedule.js'
 * @typedef {{ changes: HistoryEntry[], more: boolean }} History
 */

/** @param {HistoryEntry} props */
function Change({ id, at, author, summary, undone, canUndo }) {
  const askToUndo = () =>
    showDialog(
      <PreviewDialog
        title="Undo this change?"
        action="Undo"
        path="/undo"
        body={{ changeId: id }}
      />,
    );
  return (
    <li>
      <div>
        <p>{summary}</p>
        <p className="quiet facts">
          <span>{dateAndTime(at)}</span> <span>{author}</span>
        </p>
      </div>
      {undone && <span className="chip">Undone</span>}
      {canUndo && (
        <button aria-label={`Undo: ${summary}`} onClick={askToUndo}>
          Undo
        </button>
      )}
    </li>
  );
}

export function HistoryPage() {
  const before = Number(useSearchParams()[0].get('before'));
  /** @type {import('@tanstack/react-query').UseQueryResult<History>} */
  const history = useRead(before ? `/history?before=${before}` : '/history');
  return (
    <Page title="History" narrow>
      <p>Every change made in the office. One can be undone while nothing has built on it.</p>
      <Loaded read={history}>
        {({ changes, more }) => (
          <>
            {changes.length === 0 && <p className="empty">Nothing has been changed yet.</p>}
            <ul className="rows" aria-label="Changes">
              {changes.map((change) => (
                <Change key={change.id} {...change} />
              ))}
            </ul>
            <div className="actions">
              {before > 0 && (
                <Link className="button" to="/office/history">
                  Latest changes
                </Link>
              )}
              {more && (
                <Link className="button" to={`?before=${changes.at(-1)?.id}`}>
                  Earlier changes
                </Link>
              )}
            </div>
          </>
        )}
      </Loaded>
    </Page>
  );
}
