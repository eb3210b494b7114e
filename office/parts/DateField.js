import { isWholeDate, LAST_DATE } from '../dates.js';
import { Field } from './Field.js';

/**
 * Reports a whole date, or '' for anything less. The browser keeps the text, since writing to a date
 * input while someone types moves their digits to the wrong part.
 * @param {{ onDate: (date: string) => void } & Parameters<typeof Field>[0]} props
 */
export function DateField({ onDate, ...field }) {
  return (
    <Field
      type="date"
      max={LAST_DATE}
      onChange={({ target }) => onDate(isWholeDate(target.value) ? target.value : '')}
      {...field}
    />
  );
}
