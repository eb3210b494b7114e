/** What can be done with the ticked stops. */
import { useState } from 'react';
import { addDays } from '../../src/utils/rules/dates.js';
import { REPEAT_MAX_WEEKS } from '../../server/forms/schedule.js';
import { counted } from '../../server/forms/english.js';
import { useToday } from '../dates.js';
import { DateField } from '../parts/DateField.js';
import { Field } from '../parts/Field.js';
import { CrewField } from './CrewField.js';
import { PreviewDialog } from './PreviewDialog.js';

/**
 * @import { OfficeStop } from '../../server/forms/schedule.js'
 * @typedef {{ stops: OfficeStop[], onDone: () => void }} Props
 */

const USUAL_REPEAT_DAYS = 8 * 7;

/** @param {OfficeStop[]} stops */
const idsOf = (stops) => stops.map(({ id }) => id);

/** @param {OfficeStop[]} stops */
const nameOf = (stops) =>
  stops.length === 1 ? stops[0].customerName : counted(stops.length, 'stop');

/** @param {Props} props */
export function MoveDialog({ stops, onDone }) {
  const today = useToday();
  const [firstDate] = useState(stops.some((stop) => stop.date < today) ? today : '');
  const [date, setDate] = useState(firstDate);
  const [crewId, setCrewId] = useState('');
  const body = { stopIds: idsOf(stops), date: date || undefined, crewId: crewId || undefined };
  return (
    <PreviewDialog
      title={`Move ${nameOf(stops)}`}
      action="Move"
      path="/move"
      body={date || crewId ? body : null}
      missing="Choose a day, a crew or both."
      onDone={onDone}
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
export function CancelDialog({ stops, onDone }) {
  return (
    <PreviewDialog
      title={`Cancel ${nameOf(stops)}?`}
      action="Yes, cancel"
      danger
      path="/cancel"
      body={{ stopIds: idsOf(stops) }}
      onDone={onDone}
    />
  );
}

/** @param {Props} props */
export function RepeatDialog({ stops, onDone }) {
  const today = useToday();
  const latest = stops.reduce((last, { date }) => (date > last ? date : last), today);
  const [firstUntil] = useState(addDays(latest, USUAL_REPEAT_DAYS));
  const [until, setUntil] = useState(firstUntil);
  const [everyWeeks, setEveryWeeks] = useState('1');
  return (
    <PreviewDialog
      title={`Repeat ${nameOf(stops)}`}
      action="Repeat"
      path="/repeat"
      body={everyWeeks && until ? { stopIds: idsOf(stops), everyWeeks, until } : null}
      missing="Enter how often, and until when."
      onDone={onDone}
    >
      <div className="columns">
        <Field
          label="Every how many weeks"
          type="number"
          min={1}
          max={REPEAT_MAX_WEEKS}
          value={everyWeeks}
          onChange={({ target }) => setEveryWeeks(target.value)}
        />
        <DateField
          label="Until"
          hint="At most a year from today."
          min={today}
          defaultValue={firstUntil}
          onDate={setUntil}
        />
      </div>
    </PreviewDialog>
  );
}
