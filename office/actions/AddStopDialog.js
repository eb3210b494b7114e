import { JOB_FIELD_NAMES, pick } from '../../server/forms/fields.js';
import { addStopForm } from '../../server/forms/schedule.js';
import { isWholeDate, useToday } from '../dates.js';
import { ChangeDialog } from '../forms/ChangeDialog.js';
import { WhoFor, whoForIn, whoForTexts } from '../forms/CustomerFields.js';
import { DayField, FormCrewField } from '../forms/fields.js';
import { JobFields } from '../forms/JobFields.js';
import { SlotField, slotIn } from '../forms/SlotField.js';
import { fieldsIn } from '../forms/typed.js';
import { useCheckedForm } from '../forms/useCheckedForm.js';
import { Choice } from '../parts/Field.js';

/**
 * One extra visit. On an earlier day, it is recorded as done.
 * @param {{ date: string, crewId?: string, customer?: import('../forms/CustomerFields.js').Known,
 *   texts?: Record<string, string> }} props `texts` fills in fields, by their names.
 */
export function AddStopDialog({ date, crewId = '', customer, texts }) {
  const today = useToday();
  /** @param {import('react-hook-form').FieldValues} values */
  const isDone = (values) =>
    isWholeDate(values.date) && (values.date === today ? values.done : values.date < today);
  const checked = useCheckedForm(
    addStopForm,
    { ...whoForTexts(customer), ...texts, date, crewId, done: false },
    (values) => ({
      ...whoForIn(values),
      ...fieldsIn(pick(values, JOB_FIELD_NAMES)),
      ...pick(values, ['date', 'crewId']),
      after: slotIn(values)?.after,
      done: isDone(values),
    }),
  );
  const { form, values } = checked;
  return (
    <ChangeDialog
      title={isDone(values) ? 'Record a visit' : 'Add a stop'}
      action={isDone(values) ? 'Record as done' : 'Add stop'}
      path="/stops"
      long
      checked={checked}
    >
      <WhoFor />
      <hr />
      <div className="columns">
        <DayField name="date" label="On day" hint="An earlier day records a visit that was made." />
        <FormCrewField />
      </div>
      {values.date === today && <Choice label="It is done already" {...form.register('done')} />}
      {!isDone(values) && <SlotField />}
      <JobFields />
    </ChangeDialog>
  );
}
