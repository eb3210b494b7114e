import { useId, useLayoutEffect, useRef, useState } from 'react';
import { WriteError } from './WriteError.js';

/** @import { ReactNode } from 'react' */

/**
 * A modal that is open for as long as it is rendered.
 * @param {{ title: string, onClose: () => void, wide?: boolean, children: ReactNode }} props
 */
export function Dialog({ title, onClose, wide = false, children }) {
  const dialog = useRef(/** @type {HTMLDialogElement | null} */ (null));
  const titleId = useId();
  useLayoutEffect(() => {
    const element = dialog.current;
    element?.showModal();
    // Closing, unlike removal, gives the focus back to the button that opened it.
    return () => element?.close();
  }, []);

  /** @param {import('react').SyntheticEvent} event */
  function leave(event) {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  return (
    <dialog
      ref={dialog}
      className={wide ? 'wide' : undefined}
      aria-labelledby={titleId}
      onCancel={(event) => event.target === event.currentTarget && leave(event)}
      // A browser closes the dialog itself at a second Escape, unless the key is handled.
      onKeyDown={(event) => event.key === 'Escape' && !event.defaultPrevented && leave(event)}
    >
      <h2 id={titleId}>{title}</h2>
      {children}
    </dialog>
  );
}

/** @param {{ onKeep: () => void, onDiscard: () => void }} props */
export function DiscardDialog({ onKeep, onDiscard }) {
  return (
    <Dialog title="Discard what you entered?" onClose={onKeep}>
      <div className="actions end">
        <button onClick={onKeep}>Keep editing</button>
        <button className="danger" onClick={onDiscard}>
          Discard
        </button>
      </div>
    </Dialog>
  );
}

/**
 * A dialog that makes one write, shows its error, and asks before it drops what was typed.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.action The main button's label.
 * @param {import('./WriteError.js').Write & { isPending: boolean }} props.write
 * @param {(event: import('react').SyntheticEvent<HTMLFormElement>) => void} props.onSubmit
 * @param {() => void} props.onClose
 * @param {boolean} [props.danger]
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.dirty]
 * @param {boolean} [props.wide]
 * @param {ReactNode} [props.summary] Stays in sight above the buttons, however long the form is.
 * @param {ReactNode} [props.children]
 */
export function FormDialog({ title, action, write, onSubmit, onClose, children, ...options }) {
  const { danger, disabled, dirty, wide, summary } = options;
  const [asking, setAsking] = useState(false);
  const leave = () => (dirty ? setAsking(true) : onClose());

  /** @param {import('react').SyntheticEvent<HTMLFormElement>} event */
  function submit(event) {
    event.preventDefault();
    if (!write.isPending) onSubmit(event);
  }

  return (
    <Dialog title={title} onClose={leave} wide={wide}>
      <form className="stack" onSubmit={submit}>
        {children}
        <div className="dialog-foot">
          <WriteError write={write} />
          {summary}
          <div className="actions end">
            <button type="button" onClick={leave}>
              Back
            </button>
            <button
              className={danger ? 'danger' : 'next'}
              disabled={disabled}
              aria-busy={write.isPending}
            >
              {action}
            </button>
          </div>
        </div>
      </form>
      {asking && <DiscardDialog onKeep={() => setAsking(false)} onDiscard={onClose} />}
    </Dialog>
  );
}
