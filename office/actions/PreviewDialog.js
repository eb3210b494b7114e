import { useEffect, useState } from 'react';
import { paramsOf } from '../api/request.js';
import { usePreview } from '../api/schedule.js';
import { FormDialog } from '../parts/Dialog.js';
import { closeDialog } from '../parts/DialogHost.js';
import { Notice } from '../parts/Notice.js';
import { Consequences } from './Consequences.js';
import { useScheduleWrite } from './useScheduleWrite.js';
import './actions.css';

/** @import { Outcome } from '../../server/forms/schedule.js' */

const TYPING_PAUSE_MS = 250;

/**
 * The body once it has stood still for a moment, and null until then.
 * @param {object | null} body
 */
function useSettled(body) {
  const text = JSON.stringify(body);
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled === text ? body : null;
}

/**
 * @typedef {object} PreviewDialogProps
 * @property {string} title
 * @property {string} action
 * @property {string} path
 * @property {object | null} body Null while the form is incomplete.
 * @property {string} [missing] What the incomplete form still needs.
 * @property {() => void} [onIncomplete] With this, the main button works on an incomplete form too.
 * @property {boolean} [danger]
 * @property {boolean} [dirty]
 * @property {boolean} [wide]
 * @property {(outcome: Outcome) => void} [onDone]
 * @property {number} [version] What its author was shown, if that was before the dialog opened.
 * @property {(outcome: Outcome) => import('react').ReactNode} [details] More of the preview.
 * @property {import('react').ReactNode} [news] What others have done meanwhile.
 * @property {import('react').ReactNode} [children] The form's fields.
 */

/**
 * Says what a change will do before it lets the change be made.
 * @param {PreviewDialogProps} props
 */
export function PreviewDialog({ path, body, missing, onIncomplete, children, ...rest }) {
  const { onDone, version, details, news, ...dialog } = rest;
  const write = useScheduleWrite(path, onDone, version);
  const { data, error } = usePreview(path, useSettled(body), write.version);
  const outcome = error ? undefined : data;
  const waiting = body ? 'Working out what this will do…' : missing;
  const summary = (
    <>
      {news}
      {!error && !paramsOf(write.error).changeId && <Notice>{outcome?.summary ?? waiting}</Notice>}
    </>
  );
  return (
    <FormDialog
      {...dialog}
      write={{ ...write, error: error ?? write.error }}
      summary={summary}
      disabled={body ? !outcome?.changed : !onIncomplete}
      onSubmit={() => (body ? write.mutate(body, outcome) : onIncomplete?.())}
      onClose={closeDialog}
    >
      {children}
      <div className="consequences">
        {outcome && <Consequences outcome={outcome}>{details?.(outcome)}</Consequences>}
      </div>
    </FormDialog>
  );
}
