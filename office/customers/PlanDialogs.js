/** What can be done with one plan or many. Each is one change, from a date. */
import { counted } from '../../server/forms/english.js';
import { centsOf, JOB_FIELD_NAMES, pick } from '../../server/forms/fields.js';
import {
  changePlansForm,
  endPlansForm,
  nextSeasonForm,
  pauseForm,
  plansForm,
  raisePricesForm,
} from '../../server/forms/schedule.js';
import { useToday } from '../dates.js';
import { ChangeDialog } from '../forms/ChangeDialog.js';
import { DayField, FormCrewField, FormField, Question } from '../forms/fields.js';
import { JobFields } from '../forms/JobFields.js';
import { RhythmFields, rhythmIn, rhythmTexts } from '../forms/RhythmFields.js';
import { fieldsIn, textsOf } from '../forms/typed.js';
import { useCheckedForm } from '../forms/useCheckedForm.js';

/**
 * @import { FieldValues } from 'react-hook-form'
 * @import { PlanToday } from '../../server/forms/schedule.js'
 * @typedef {{ plans: (PlanToday & { customer: { customerName: string } })[], onDone?: () => void, version?: number }} Props
 */

/** @param {Props} props */
const nameOf = ({ plans }) =>
  plans.length === 1 ? `${plans[0].customer.customerName}'s plan` : counted(plans.length, 'plan');

/**
 * The props that these dialogs share, with their form.
 * @param {Props} props
 * @param {import('zod').ZodType} schema
 * @param {FieldValues} firstValues
 * @param {(values: FieldValues, changed: FieldValues) => object} [bodyOf]
 */
function usePlansForm({ plans, ...dialog }, schema, firstValues, bodyOf = (values) => values) {
  const planIds = plans.map(({ id }) => id);
  const checked = useCheckedForm(schema, firstValues, (...form) => ({
    planIds,
    ...bodyOf(...form),
  }));
  return { checked, ...dialog };
}

/**
 * New weekdays alone leave how often each plan comes, and which weeks.
 * @param {FieldValues} values
 * @param {FieldValues} changed
 */
function changesIn(values, changed) {
  const isNewRhythm = ['rhythm', 'inWeekOf', 'day', 'nth'].some((name) => name in changed);
  return {
    from: values.from,
    ...(isNewRhythm ? { rhythm: rhythmIn(values) } : pick(changed, ['weekdays'])),
    ...pick(changed, ['crewId']),
    ...fieldsIn(changed),
  };
}

/** @param {Props} props */
export function ChangePlansDialog(props) {
  const only = props.plans.length === 1 ? props.plans[0] : undefined;
  const firstValues = {
    from: useToday(),
    ...rhythmTexts(only?.rhythm),
    crewId: only?.crewId ?? '',
    ...textsOf(JOB_FIELD_NAMES, only),
  };
  return (
    <ChangeDialog
      title={`Change ${nameOf(props)}`}
      action="Change"
      path="/plans/change"
      long
      {...usePlansForm(props, changePlansForm, firstValues, changesIn)}
    >
      {!only && <p>Whatever you leave empty stays as each plan has it.</p>}
      <div className="columns">
        <DayField name="from" />
        <FormCrewField none={only ? undefined : 'The same crew'} />
      </div>
      <RhythmFields none={only ? undefined : 'As often as now'} hasDaysAlone />
      <JobFields />
    </ChangeDialog>
  );
}

/** @param {Props} props */
export function PauseDialog(props) {
  return (
    <ChangeDialog
      title={`Pause ${nameOf(props)}`}
      action="Pause"
      path="/plans/pause"
      {...usePlansForm(props, pauseForm, { from: useToday(), to: '' })}
    >
      <div className="columns">
        <DayField name="from" />
        <DayField name="to" hint="The last day without a visit." />
      </div>
    </ChangeDialog>
  );
}

/** @param {Props} props */
export function ResumeDialog(props) {
  return (
    <ChangeDialog
      title={`Resume ${nameOf(props)}`}
      action="Resume"
      path="/plans/resume"
      {...usePlansForm(props, plansForm, { from: useToday() })}
    >
      <DayField name="from" />
    </ChangeDialog>
  );
}

/** @param {Props} props */
export function EndDialog(props) {
  const today = useToday();
  const lastDay = (props.plans.length === 1 && props.plans[0].lastDay) || today;
  const hasEnd = props.plans.some((plan) => plan.lastDay);
  const form = usePlansForm(props, endPlansForm, { lastDay });
  return (
    <ChangeDialog
      title={`End ${nameOf(props)}`}
      action={form.checked.values.lastDay ? 'End' : 'Go on'}
      path="/plans/end"
      {...form}
    >
      <DayField name="lastDay" hint={hasEnd ? 'Left empty, there is no last day.' : undefined} />
    </ChangeDialog>
  );
}

/** @param {FieldValues} values */
const riseIn = ({ from, by, percent, addCents, roundToCents }) =>
  by === 'percent'
    ? { from, percent: Number(percent.replace('%', '') || NaN), roundToCents: Number(roundToCents) }
    : { from, addCents: centsOf(addCents) };

/** @param {Props} props */
export function RaisePricesDialog(props) {
  const firstValues = {
    from: useToday(),
    by: 'percent',
    percent: '',
    addCents: '',
    roundToCents: '1',
  };
  const form = usePlansForm(props, raisePricesForm, firstValues, riseIn);
  return (
    <ChangeDialog
      title={`Raise the price of ${nameOf(props)}`}
      action="Raise prices"
      path="/plans/raise-prices"
      {...form}
    >
      <DayField name="from" />
      <Question
        name="by"
        label="By"
        answers={[
          ['percent', 'A percentage'],
          ['amount', 'An amount for each visit'],
        ]}
      />
      {form.checked.values.by === 'percent' ? (
        <div className="columns narrow">
          <FormField name="percent" inputMode="decimal" />
          <FormField name="roundToCents" label="Round to" as="select">
            <option value="1">The cent</option>
            <option value="50">50 cents</option>
            <option value="100">The dollar</option>
            <option value="500">5 dollars</option>
          </FormField>
        </div>
      ) : (
        <FormField name="addCents" inputMode="decimal" />
      )}
    </ChangeDialog>
  );
}

/** @param {Props} props */
export function NextSeasonDialog(props) {
  return (
    <ChangeDialog
      title={`Start the next season of ${nameOf(props)}`}
      action="Start season"
      path="/plans/next-season"
      {...usePlansForm(props, nextSeasonForm, { firstDay: '', lastDay: '' })}
    >
      <p>Each plan that has ended comes back with its day, crew, price and place in the route.</p>
      <div className="columns">
        <DayField name="firstDay" />
        <DayField name="lastDay" hint="Left empty, it goes on." />
      </div>
    </ChangeDialog>
  );
}
