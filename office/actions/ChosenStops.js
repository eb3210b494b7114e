/** What can be done with the ticked stops. */
import { useState } from 'react';
import { repeatForm } from '../../server/forms/schedule.js';
import { counted } from '../../server/forms/english.js';
import { useToday } from '../dates.js';
import { ChangeDialog } from '../forms/ChangeDialog.js';
import { DayField, FormField } from '../forms/fields.js';
import { useCheckedForm } from '../forms/useCheckedForm.js';
import { DateField } from '../parts/DateField.js';
import { CrewField } from './CrewField.js';
import { PreviewDialog } from './PreviewDialog.js';

/**
 * @import { OfficeStop } from '../../server/forms/schedule.js'
 * @typedef {{ stops: OfficeStop[], onDone?: () => void, version?: number }} Props
 */

/** @param {OfficeStop[]} stops */
const idsOf = (stops) => stops.map(({ id }) => id);

/** @param {OfficeStop[]} stops */
const nameOf = (stops) =>
  stops.length === 1 ? stops[0].customerName : counted(stops.length, 'stop');

/** @param {Props} props */
export function MoveDialog({ stops, ...dialog }) {
  const today = useToday();
  const [firstDate] = useState(stops.some((stop) => stop.date < today) ? today : '');
  const [date, setDate] = useState(firstDate);
  const [crewId, setCrewId] = useState('');
  const body = {
    stopIds: idsOf(stops),
    date: date || undefined,
    crewId: crewId || undefined,
    bestSlot: true,
  };
  return (
    <PreviewDialog
      title={`Move ${nameOf(stops)}`}
      action="Move"
      wide
      path="/move"
      body={date || crewId ? body : null}
      missing="Choose a day, a crew or both."
      {...dialog}
    >
      <div className="columns">
        <DateField
          label="To day"
          hint="Left empty, the day stays."
          min={today}
          defaultValue={firstDate}
          onDate={setDate}
        />
        <CrewField
          label="To crew"
          none="The same crew"
          value={crewId}
          onChange={({ target }) => setCrewId(target.value)}
        />
      </div>
    </PreviewDialog>
  );
}

/** @param {Props} props */
export function CancelDialog({ stops, ...dialog }) {
  return (
    <PreviewDialog
      title={`Cancel ${nameOf(stops)}?`}
      action="Yes, cancel"
      danger
      path="/cancel"
      body={{ stopIds: idsOf(stops) }}
      {...dialog}
    />
  );
}

/** @param {Props} props */
export function BringBackDialog({ stops, ...dialog }) {
  return (
    <PreviewDialog
      title={`Bring back ${nameOf(stops)}?`}
      action="Bring back"
      path="/bring-back"
      body={{ stopIds: idsOf(stops) }}
      {...dialog}
    />
  );
}

/** @param {Props} props */
export function RepeatDialog({ stops, ...dialog }) {
  const checked = useCheckedForm(repeatForm, { everyWeeks: '1', until: '' }, (values) => ({
    stopIds: idsOf(stops),
    ...values,
  }));
  return (
    <ChangeDialog
      title={`Repeat ${nameOf(stops)}`}
      action="Repeat"
      path="/repeat"
      checked={checked}
      {...dialog}
    >
      <p>Each stop becomes a plan, or carries on the one that it has.</p>
      <div className="columns">
        <FormField name="everyWeeks" label="Every how many weeks" inputMode="numeric" />
        <DayField name="until" hint="Left empty, it goes on." />
      </div>
    </ChangeDialog>
  );
}
