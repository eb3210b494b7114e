/** The controls of a form inside a `FormProvider`, labelled as the server's errors name them. */
import { useController, useFormContext } from 'react-hook-form';
import { labelOf } from '../../server/forms/fields.js';
import { WEEKDAY_NAMES } from '../../server/forms/rhythm.js';
import { CrewField } from '../actions/CrewField.js';
import { LAST_DATE } from '../dates.js';
import { Choice, Field } from '../parts/Field.js';

/** @typedef {{ name: string } & Partial<Parameters<typeof Field>[0]>} Props */

/** @param {string} name */
function useRegistered(name) {
  const { register, formState } = useFormContext();
  const error = /** @type {string | undefined} */ (formState.errors[name]?.message);
  return { error, ...register(name) };
}

/** @param {Props} props */
export const FormField = ({ name, ...field }) => (
  <Field label={labelOf(name)} autoComplete="off" {...field} {...useRegistered(name)} />
);

/** @param {Props} props */
export const DayField = (props) => <FormField type="date" max={LAST_DATE} {...props} />;

/** @param {{ none?: string }} props */
export function FormCrewField({ none = 'Choose a crew' }) {
  const { field, fieldState } = useController({ name: 'crewId' });
  return (
    <CrewField label={labelOf('crewId')} none={none} error={fieldState.error?.message} {...field} />
  );
}

/** @param {{ label: string, error?: { message?: string }, children: import('react').ReactNode }} props */
const Group = ({ label, error, children }) => (
  <fieldset>
    <legend>{label}</legend>
    {children}
    {error && <p className="field-error">{error.message}</p>}
  </fieldset>
);

/**
 * A question whose answers all show.
 * @param {{ name: string, label: string, answers: [value: unknown, label: string][] }} props
 */
export function Question({ name, label, answers }) {
  const { field, fieldState } = useController({ name });
  return (
    <Group label={label} error={fieldState.error}>
      {answers.map(([value, words], n) => (
        <Choice
          key={words}
          ref={n === 0 ? field.ref : undefined}
          type="radio"
          name={name}
          label={words}
          checked={field.value === value}
          onChange={() => field.onChange(value)}
        />
      ))}
    </Group>
  );
}

/**
 * Holds a list of weekdays, in which Monday is 1.
 * @param {{ name: string, label?: string, onlyOne?: boolean }} props
 */
export function WeekdaysField({ name, label = labelOf(name), onlyOne = false }) {
  const { field, fieldState } = useController({ name });
  const chosen = /** @type {number[]} */ (field.value);

  /** @param {number} day */
  function toggle(day) {
    const others = onlyOne ? [] : chosen.filter((one) => one !== day);
    field.onChange(chosen.includes(day) ? others : [...others, day].sort());
  }

  return (
    <Group label={label} error={fieldState.error}>
      <div className="weekdays">
        {WEEKDAY_NAMES.map((weekday, n) => (
          <label key={weekday}>
            <input
              ref={n === 0 ? field.ref : undefined}
              type="checkbox"
              aria-label={weekday}
              checked={chosen.includes(n + 1)}
              onChange={() => toggle(n + 1)}
            />
            {weekday.slice(0, 3)}
          </label>
        ))}
      </div>
    </Group>
  );
}
