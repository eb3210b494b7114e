/** The one message at the bottom edge: what was just done, with its Undo, or what failed. */
import { create } from 'zustand';
import { messageOf } from '../../server/forms/english.js';
import { useWrite } from '../api/queries.js';
import { Notice } from './Notice.js';

/** @typedef {{ text: string, tone: 'done' | 'caution' | 'danger', undo?: () => Promise<unknown> }} Shown */

const useMessage = create(() => /** @type {{ shown: Shown | null }} */ ({ shown: null }));

/**
 * @param {string} text
 * @param {Partial<Omit<Shown, 'text'>>} [more] An `undo` tells of its own result.
 */
export const tell = (text, more) => useMessage.setState({ shown: { text, tone: 'done', ...more } });

/** @param {unknown} error */
export const tellFailure = (error) => tell(messageOf(error), { tone: 'danger' });

export const dismissMessage = () => useMessage.setState({ shown: null });

export function Message() {
  const { shown } = useMessage();
  const undoing = useWrite((/** @type {() => Promise<unknown>} */ undo) => undo(), {
    onError: (error, undo) => tell(messageOf(error), { tone: 'danger', undo }),
  });
  if (!shown) return null;
  const { text, tone, undo } = shown;
  return (
    <Notice tone={tone}>
      <div className="actions">
        <p className="grow">{text}</p>
        {undo && (
          <button disabled={undoing.isPending} onClick={() => undoing.mutate(undo)}>
            Undo
          </button>
        )}
        <button className="plain" onClick={dismissMessage}>
          Dismiss
        </button>
      </div>
    </Notice>
  );
}
