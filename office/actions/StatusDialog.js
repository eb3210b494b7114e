import { useState } from 'react';
import { shortDate, useToday } from '../dates.js';
import { DateField } from '../parts/DateField.js';
import { FormDialog } from '../parts/Dialog.js';
import { closeDialog } from '../parts/DialogHost.js';
import { useScheduleWrite } from './useScheduleWrite.js';

const WORDS = {
  complete: {
    title: (/** @type {string} */ name) => `Mark ${name} complete?`,
    action: 'Yes, mark complete',
    detail:
      'It counts as done by that crew on that day, and shows as entered in the office by you.',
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
  const today = useToday();
  const [date, setDate] = useState(stop.date);
  const { title, action, detail } = WORDS[verb];
  return (
    <FormDialog
      title={title(stop.customerName)}
      action={action}
      write={write}
      onSubmit={() => write.mutate(date === stop.date ? {} : { date })}
      onClose={closeDialog}
    >
      <p className="quiet">{`${stop.streetLine} · ${shortDate(stop.date)} · ${stop.crewName}`}</p>
      {verb === 'complete' && (
        <DateField label="Done on" required max={today} defaultValue={stop.date} onDate={setDate} />
      )}
      <p>{detail}</p>
    </FormDialog>
  );
}
