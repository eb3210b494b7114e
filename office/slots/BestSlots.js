import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { WEEKDAY_NAMES } from '../../server/forms/rhythm.js';
import { miles, slotsForm } from '../../server/forms/routes.js';
import { request } from '../api/request.js';
import { shortDate } from '../dates.js';
import { Choice } from '../parts/Field.js';
import { hoursOf } from '../week/WeekGrid.js';
import './slots.css';

/** @import { OfferedSlot } from '../../server/forms/routes.js' */

/** @param {{ slot: OfferedSlot, isPlan: boolean }} props */
function SlotInWords({ slot, isPlan }) {
  const { crew, date, weekday, afterName, addedMeters, late, load } = slot;
  const place = afterName ? `, after ${afterName}` : load.stops > 1 ? ', first' : '';
  return (
    <>
      <strong>
        {crew}, {isPlan ? WEEKDAY_NAMES[weekday - 1] : shortDate(date)}
        {place}:
      </strong>{' '}
      {addedMeters !== null && `${miles(addedMeters)} more, `}
      {hoursOf(load)} in all {isPlan && <span className="quiet">from {shortDate(date)}</span>}{' '}
      {load.overloaded && <span className="chip danger">Overloaded</span>}
      {late && <span className="chip caution">Misses a time window</span>}
    </>
  );
}

/**
 * The three places in the routes where a new visit or plan fits best.
 * @param {object} props
 * @param {object} props.asked What `slotsForm` takes.
 * @param {Pick<OfferedSlot, 'crewId' | 'date' | 'after'> | null} props.chosen
 * @param {(slot: OfferedSlot) => void} props.onChoose
 */
export function BestSlots({ asked, chosen, onChoose }) {
  const name = useId();
  const body = slotsForm.safeParse(asked).data;
  /** @type {import('@tanstack/react-query').UseQueryResult<{ slots: OfferedSlot[] }>} */
  const { data } = useQuery({
    queryKey: ['slots', body],
    queryFn: () => request('PUT', '/slots', body, { writes: false }),
    enabled: body !== undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!data || data.slots.length === 0) return null;
  const isMeasured = data.slots.some(({ addedMeters }) => addedMeters !== null);
  return (
    <fieldset className="slots">
      <legend>{isMeasured ? 'Fits best' : 'Lightest days'}</legend>
      {!isMeasured && (
        <p className="quiet">With a position, these would be the routes that pass nearest.</p>
      )}
      {data.slots.map((slot) => (
        <Choice
          key={slot.crewId + slot.date}
          type="radio"
          name={name}
          label={<SlotInWords slot={slot} isPlan={Boolean(body?.everyWeeks)} />}
          checked={
            chosen?.crewId === slot.crewId &&
            chosen.date === slot.date &&
            chosen.after === slot.after
          }
          onChange={() => onChoose(slot)}
        />
      ))}
    </fieldset>
  );
}
