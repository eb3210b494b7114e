import { useState } from 'react';
import { useWrite } from '../api/queries.js';
import { FormDialog } from './Dialog.js';

/**
 * @typedef {object} Question
 * @property {string} label
 * @property {string} question
 * @property {string} detail
 * @property {() => Promise<unknown>} onConfirm
 * @property {boolean} [danger]
 */

/** @param {Question & { onClose: () => void }} props */
function ConfirmDialog({ label, question, detail, onConfirm, onClose, danger = true }) {
  const write = useWrite(onConfirm, { onSuccess: onClose });
  return (
    <FormDialog
      title={question}
      action={`Yes, ${label.toLowerCase()}`}
      danger={danger}
      write={write}
      onSubmit={() => write.mutate()}
      onClose={onClose}
    >
      <p>{detail}</p>
    </FormDialog>
  );
}

/**
 * A button that asks first, for what the office cannot take back.
 * @param {Question & { className?: string }} props
 */
export function ConfirmButton({ className, ...question }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <button type="button" className={className} onClick={() => setAsking(true)}>
        {question.label}
      </button>
      {asking && <ConfirmDialog {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
