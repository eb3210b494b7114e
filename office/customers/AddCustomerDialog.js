import { JOB_FIELD_NAMES, pick } from '../../server/forms/fields.js';
import { addCustomerForm, addPlanForm } from '../../server/forms/schedule.js';
import { useCrews } from '../api/schedule.js';
import { useToday } from '../dates.js';
import { ChangeDialog } from '../forms/ChangeDialog.js';
import { WhoFor, whoForIn, whoForTexts } from '../forms/CustomerFields.js';
import { DayField, FormCrewField } from '../forms/fields.js';
import { JobFields } from '../forms/JobFields.js';
import { RhythmFields, rhythmIn, rhythmTexts } from '../forms/RhythmFields.js';
import { SlotField, slotIn } from '../forms/SlotField.js';
import { fieldsIn } from '../forms/typed.js';
import { useCheckedForm } from '../forms/useCheckedForm.js';

/** @param {import('react-hook-form').FieldValues} values */
const hasPlan = ({ rhythm, known }) => rhythm !== '' || known !== null;

/** @param {import('react-hook-form').FieldValues} values */
const bodyOf = (values) => ({
  ...whoForIn(values),
  ...(hasPlan(values) && {
    ...fieldsIn(pick(values, JOB_FIELD_NAMES)),
    ...pick(values, ['crewId', 'firstDay', 'lastDay']),
    rhythm: rhythmIn(values),
    after: slotIn(values)?.after,
  }),
});

/**
 * A new customer with or without a plan, or one more plan for a known customer.
 * @param {{ customer?: import('../forms/CustomerFields.js').Known }} props
 */
export function AddCustomerDialog({ customer }) {
  const crews = useCrews().data?.crews ?? [];
  const checked = useCheckedForm(
    (values) => (hasPlan(values) ? addPlanForm : addCustomerForm),
    {
      ...whoForTexts(customer),
      ...rhythmTexts(),
      rhythm: '1',
      crewId: crews.length === 1 ? crews[0].id : '',
      firstDay: useToday(),
      lastDay: '',
    },
    bodyOf,
  );
  const { values } = checked;
  return (
    <ChangeDialog
      title={values.known ? 'Add a plan' : 'Add a customer'}
      action={values.known ? 'Add plan' : 'Add customer'}
      path={hasPlan(values) ? '/plans' : '/properties'}
      long
      checked={checked}
    >
      <WhoFor />
      <hr />
      <RhythmFields none="No plan yet" />
      {hasPlan(values) && (
        <>
          <div className="columns">
            <FormCrewField />
            <DayField name="firstDay" />
            <DayField name="lastDay" hint="Left empty, it goes on." />
          </div>
          {values.rhythm > 0 && <SlotField everyWeeks={Number(values.rhythm)} />}
          <JobFields />
        </>
      )}
    </ChangeDialog>
  );
}
