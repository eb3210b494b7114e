import { hoursForm } from '../../server/forms/reports.js';
import { PreviewDialog } from '../actions/PreviewDialog.js';
import { useRead } from '../api/queries.js';
import { businessTime, fullDate } from '../dates.js';
import { ChangeDialog } from '../forms/ChangeDialog.js';
import { DayField, FormField } from '../forms/fields.js';
import { useCheckedForm } from '../forms/useCheckedForm.js';
import { showDialog } from '../parts/DialogHost.js';
import { Choice } from '../parts/Field.js';

/** @import { HoursDay } from '../../server/forms/reports.js' */

function WhoAndWhen() {
  /** @type {import('@tanstack/react-query').UseQueryResult<import('../../server/api/office/people.js').PeopleReply>} */
  const { data } = useRead('/people');
  return (
    <div className="columns">
      <FormField name="personId" as="select">
        <option value="">Choose a person</option>
        {data?.people.map(({ id, displayName }) => (
          <option key={id} value={id}>
            {displayName}
          </option>
        ))}
      </FormField>
      <DayField name="date" />
    </div>
  );
}

/**
 * Corrects a day, or adds one that nobody tapped. An end that was never tapped is not guessed.
 * @param {{ day?: HoursDay }} props
 */
export function HoursDialog({ day }) {
  const end = day?.end ? businessTime(day.end) : null;
  const which = day && { date: day.date, dayId: day.id, basedOn: day.corrections.length };
  const checked = useCheckedForm(
    hoursForm,
    {
      personId: day?.personId ?? '',
      date: day?.date ?? '',
      start: day ? businessTime(day.start).format('HH:mm') : '',
      end: end?.format('HH:mm') ?? '',
      endsNextDay: Boolean(day && end && end.format('YYYY-MM-DD') > day.date),
      breakMinutes: String(Math.round(day?.breakMinutes ?? 0)),
    },
    (values) => ({ ...values, ...which }),
  );
  const removal = which && (
    <PreviewDialog
      title="Remove this day"
      action="Remove"
      danger
      path="/hours/remove"
      body={which}
    />
  );
  return (
    <ChangeDialog
      title={day ? `Correct ${day.name}’s hours` : 'Add a day'}
      action="Save"
      path="/hours"
      checked={checked}
    >
      {day ? <p className="quiet">{fullDate(day.date)}</p> : <WhoAndWhen />}
      <div className="columns narrow">
        <FormField name="start" type="time" />
        <FormField name="end" type="time" />
        <FormField name="breakMinutes" inputMode="numeric" />
      </div>
      <div className="actions">
        <Choice label="It ended after midnight" {...checked.form.register('endsNextDay')} />
        {day && !day.removed && (
          <button type="button" className="plain" onClick={() => showDialog(removal)}>
            Remove this day
          </button>
        )}
      </div>
    </ChangeDialog>
  );
}
