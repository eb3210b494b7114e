import { useId } from 'react';
import { useCrews } from '../api/schedule.js';
import { useToday } from '../dates.js';
import { DateField } from '../parts/DateField.js';
import { Field } from '../parts/Field.js';

/** @import { Choices } from './useSheetDraft.js' */

/**
 * What a customer list may leave unsaid: from when it holds, and who does its work.
 * @param {object} props
 * @param {Choices} props.choices
 * @param {boolean} props.asksCrew
 * @param {string} [props.crewError]
 * @param {(change: Partial<Choices>) => void} props.onChange
 */
export function ListStart({ choices, asksCrew, crewError, onChange }) {
  const crewsId = useId();
  const today = useToday();
  const crews = useCrews().data?.crews ?? [];
  return (
    <div className="columns sheet-list-start">
      <DateField
        label="Start on"
        hint="New plans begin on this day, and changes hold from it."
        defaultValue={choices.start ?? today}
        error={choices.start === '' ? 'Choose a day.' : undefined}
        onDate={(start) => onChange({ start })}
      />
      {asksCrew && (
        <Field
          label="Crew"
          hint="For the rows that name none. A new name starts a crew."
          error={crewError}
          list={crewsId}
          defaultValue={choices.crew}
          onChange={({ target }) => onChange({ crew: target.value.trim() })}
        />
      )}
      <datalist id={crewsId}>
        {crews.map(({ id, name }) => (
          <option key={id} value={name} />
        ))}
      </datalist>
    </div>
  );
}
