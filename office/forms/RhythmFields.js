/** How often a plan comes round, as a form asks it. */
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Choice } from '../parts/Field.js';
import { DayField, FormField, WeekdaysField } from './fields.js';

/** @import { Rhythm } from '../../server/forms/rhythm.js' */

const USUAL_WEEKS = [1, 2, 3, 4, 5, 6, 8, 12];
const NTH = { 1: 'First', 2: 'Second', 3: 'Third', 4: 'Fourth', '-1': 'Last' };

/**
 * The form's `rhythm` holds a number of weeks, a monthly kind, or nothing.
 * @param {Rhythm} [rhythm]
 */
export const rhythmTexts = (rhythm) => ({
  rhythm: rhythm?.kind === 'weeks' ? String(rhythm.everyWeeks) : (rhythm?.kind ?? ''),
  weekdays: rhythm ? weekdaysOf(rhythm) : [],
  inWeekOf: '',
  day: rhythm?.kind === 'monthDay' ? String(rhythm.day) : '',
  nth: rhythm?.kind === 'monthWeekday' ? String(rhythm.nth) : '1',
});

/** @param {Rhythm} rhythm */
export function weekdaysOf(rhythm) {
  if (rhythm.kind === 'monthDay') return [];
  return rhythm.kind === 'weeks' ? rhythm.weekdays : [rhythm.weekday];
}

/** @param {import('react-hook-form').FieldValues} values */
export function rhythmIn({ rhythm, weekdays, inWeekOf, day, nth }) {
  if (rhythm === '') return undefined;
  if (rhythm === 'monthDay') return { kind: rhythm, day: Number(day) };
  if (rhythm === 'monthWeekday') return { kind: rhythm, nth: Number(nth), weekday: weekdays[0] };
  return { kind: 'weeks', everyWeeks: Number(rhythm), weekdays, inWeekOf: inWeekOf || undefined };
}

/**
 * @param {object} props
 * @param {string} [props.none] What choosing no rhythm means, where that is allowed.
 * @param {boolean} [props.hasDaysAlone] Weekdays can be chosen without a rhythm.
 */
export function RhythmFields({ none, hasDaysAlone = false }) {
  const { watch, setValue } = useFormContext();
  const [rhythm, weekdays] = watch(['rhythm', 'weekdays']);
  // A tap on Friday moves the visit. It adds a second one only when that was asked for.
  const [takesSeveral, setTakesSeveral] = useState(weekdays.length > 1);
  const isMonthly = rhythm.startsWith('month');
  const weeks = [...new Set([...USUAL_WEEKS, Number(rhythm) || 1])].sort((a, b) => a - b);
  const hasWeekdays = rhythm === '' ? hasDaysAlone : rhythm !== 'monthDay';

  /** @param {boolean} several */
  function allowSeveral(several) {
    setTakesSeveral(several);
    if (!several) setValue('weekdays', weekdays.slice(0, 1));
  }

  return (
    <>
      <div className="columns">
        <FormField name="rhythm" as="select">
          {none && <option value="">{none}</option>}
          {weeks.map((count) => (
            <option key={count} value={count}>
              {count === 1 ? 'Every week' : `Every ${count} weeks`}
            </option>
          ))}
          <option value="monthDay">Monthly, on a date</option>
          <option value="monthWeekday">Monthly, on a weekday</option>
        </FormField>
        {rhythm > 1 && <DayField name="inWeekOf" label="In the week of" hint="Optional." />}
        {rhythm === 'monthDay' && (
          <FormField name="day" label="Day of the month" inputMode="numeric" />
        )}
        {rhythm === 'monthWeekday' && (
          <FormField name="nth" label="Which of the month" as="select">
            {Object.entries(NTH).map(([nth, word]) => (
              <option key={nth} value={nth}>
                {word}
              </option>
            ))}
          </FormField>
        )}
      </div>
      {hasWeekdays && (
        <div>
          <WeekdaysField name="weekdays" label="Weekday" onlyOne={isMonthly || !takesSeveral} />
          {!isMonthly && (
            <Choice
              label="On several days of the week"
              checked={takesSeveral}
              onChange={({ target }) => allowSeveral(target.checked)}
            />
          )}
        </div>
      )}
    </>
  );
}
