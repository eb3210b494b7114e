import { shortDate } from '../dates.js';
import { FormDialog } from '../parts/Dialog.js';
import { closeDialog } from '../parts/DialogHost.js';
import { useScheduleWrite } from './useScheduleWrite.js';

const WORDS = {
  complete: {
    title: (/** @type {string} */ name) => `Mark ${name} complete?`,
    action: 'Yes, mark complete',
    detail: 'It counts as done by that crew on that day, and is recorded under your name.',
  },
  reopen: {
    title: (/** @type {string} */ name) => `Reopen ${name}?`,
    action: 'Yes, reopen',
    detail:
      'It becomes scheduled again, and keeps its photos and notes. A stop of an earlier day then waits under Not done.',
  },
};

/**
 * @param {object} props
 * @param {import('../../server/forms/schedule.js').OfficeStop} props.stop
 * @param {keyof typeof WORDS} props.verb
 */
export function StatusDialog({ stop, verb }) {
  const write = useScheduleWrite(`/stops/${stop.id}/${verb}`);
  const { title, action, detail } = WORDS[verb];
  return (
    <FormDialog
      title={title(stop.customerName)}
      action={action}
      write={write}
      onSubmit={() => write.mutate()}
      onClose={closeDialog}
    >
      <p className="quiet">{`${stop.streetLine} · ${shortDate(stop.date)} · ${stop.crewName}`}</p>
      <p>{detail}</p>
    </FormDialog>
  );
}
