import { useRef } from 'react';

/**
 * A button that asks first, for what the office cannot take back.
 * @param {{ label: string, question: string, detail: string, onConfirm: () => void }} props
 */
export function ConfirmButton({ label, question, detail, onConfirm }) {
  const dialog = useRef(/** @type {HTMLDialogElement | null} */ (null));
  return (
    <>
      <button onClick={() => dialog.current?.showModal()}>{label}</button>
      <dialog ref={dialog} aria-label={question}>
        <form method="dialog">
          <h2>{question}</h2>
          <p>{detail}</p>
          <div className="actions">
            <button>Cancel</button>
            <button className="danger" onClick={onConfirm}>
              {`Yes, ${label.toLowerCase()}`}
            </button>
          </div>
        </form>
      </dialog>
    </>
  );
}
