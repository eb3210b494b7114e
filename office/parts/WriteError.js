import { messageOf } from '../../server/forms/english.js';
import { paramsOf } from '../api/request.js';
import { ErrorNotice, Notice } from './Notice.js';

/** @typedef {{ error: unknown, version?: number, acknowledge?: (changeId: number) => void }} Write */

/**
 * Why a write failed. If someone else's change was in its way, the user can say that they have seen it.
 * @param {{ write: Write }} props
 */
export function WriteError({ write: { error, version = Infinity, acknowledge } }) {
  const { changeId = 0 } = paramsOf(error);
  if (changeId <= version) return <ErrorNotice error={error} />;
  return (
    <Notice tone="danger">
      <div className="actions">
        <p className="grow">{messageOf(error)}</p>
        <button type="button" onClick={() => acknowledge?.(changeId)}>
          I have seen that
        </button>
      </div>
    </Notice>
  );
}
