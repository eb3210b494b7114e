import { useState } from 'react';
import { useToday } from '../dates.js';
import { DateField } from '../parts/DateField.js';
import { showDialog } from '../parts/DialogHost.js';
import { CustomersToTell } from '../week/CustomersToTell.js';
import { CrewField } from './CrewField.js';
import { PreviewDialog } from './PreviewDialog.js';

/** @param {{ date: string, crewId: string }} shown */
export function PushWeekDialog(shown) {
  const today = useToday();
  const [from, setFrom] = useState(shown.date);
  const [crewId, setCrewId] = useState(shown.crewId);
  const [lastDayTo, setLastDayTo] = useState('');
  return (
    <PreviewDialog
      title="Push the rest of the week back a day"
      action="Push back"
      wide
      path="/push-week"
      body={from ? { from, crewId: crewId || undefined, lastDayTo: lastDayTo || undefined } : null}
      onDone={(outcome) => outcome.changed && showDialog(<CustomersToTell outcome={outcome} />)}
      missing="Choose the first day to push."
    >
      <div className="columns">
        <DateField label="Starting with" defaultValue={shown.date} onDate={setFrom} />
        <CrewField
          label="Crew"
          none="Every crew"
          value={crewId}
          onChange={({ target }) => setCrewId(target.value)}
        />
      </div>
      <DateField
        label="The last day's stops go to"
        hint="Left empty, they go to the next working day."
        min={today}
        onDate={setLastDayTo}
      />
    </PreviewDialog>
  );
}
