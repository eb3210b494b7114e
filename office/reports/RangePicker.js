import moment from 'moment';
import { useState } from 'react';
import { localDate } from '../../src/utils/rules/dates.js';
import { useToday } from '../dates.js';
import { DateField } from '../parts/DateField.js';
import { Field } from '../parts/Field.js';

/** @import { Range } from '../../server/forms/reports.js' */

/** Each is the unit, and how many of those ago it starts and ends. */
const PERIODS = /** @type {const} */ ({
  'This week': ['isoWeek', 0, 0],
  'Last week': ['isoWeek', 1, 1],
  'This month': ['month', 0, 0],
  'Last month': ['month', 1, 1],
  'The last 8 weeks': ['isoWeek', 7, 0],
});

/** @typedef {keyof typeof PERIODS} Period */

/**
 * @param {Period} period
 * @param {string} today
 * @returns {Range}
 */
export function rangeOf(period, today) {
  const [unit, ...ago] = PERIODS[period];
  const [first, last] = ago.map((n) =>
    moment(today).subtract(n, unit === 'month' ? 'months' : 'weeks'),
  );
  return { from: localDate(+first.startOf(unit)), to: localDate(+last.endOf(unit)) };
}

/** @param {{ range: Range, onRange: (range: Range) => void }} props */
export function RangePicker({ range, onRange }) {
  const today = useToday();
  // A date field keeps its own text, so choosing a period gives it a new key.
  const [chosen, setChosen] = useState({ range, times: 0 });
  const periods = /** @type {Period[]} */ (Object.keys(PERIODS));
  const period = periods.find(
    (one) => JSON.stringify(rangeOf(one, today)) === JSON.stringify(range),
  );

  /** @param {Range} next */
  function choose(next) {
    setChosen({ range: next, times: chosen.times + 1 });
    onRange(next);
  }

  /** @type {(label: string, end: keyof Range) => import('react').ReactNode} */
  const dayField = (label, end) => (
    <DateField
      key={`${end} ${chosen.times}`}
      label={label}
      defaultValue={chosen.range[end]}
      onDate={(date) => date && onRange({ ...range, [end]: date })}
    />
  );
  return (
    <div className="range no-print">
      <Field
        as="select"
        label="Period"
        value={period ?? ''}
        onChange={({ target }) => choose(rangeOf(/** @type {Period} */ (target.value), today))}
      >
        {!period && <option value="">Other days</option>}
        {periods.map((one) => (
          <option key={one}>{one}</option>
        ))}
      </Field>
      {dayField('First day', 'from')}
      {dayField('Last day', 'to')}
    </div>
  );
}
