/** The best places in the routes for a new stop or plan. Choosing one fills in the crew and the day. */
import { useFormContext } from 'react-hook-form';
import { pick } from '../../server/forms/fields.js';
import { BestSlots } from '../slots/BestSlots.js';
import { filledIn } from './typed.js';

/** @import { FieldValues } from 'react-hook-form' */

/**
 * The slot that was chosen, for as long as the form still has its crew and day.
 * @param {FieldValues} values
 */
export function slotIn({ slot, crewId, date, firstDay = date, weekdays = [slot?.weekday] }) {
  const holds =
    slot?.crewId === crewId && slot.date === firstDay && `${weekdays}` === `${slot.weekday}`;
  return holds ? slot : null;
}

/** @param {{ everyWeeks?: number }} props Given for a plan. */
export function SlotField({ everyWeeks }) {
  const { watch, setValue } = useFormContext();
  const values = watch();
  const { known, position, streetLine, estMinutes } = values;
  if (!known && !streetLine) return null;
  const chosen = slotIn(values);
  const dayName = everyWeeks ? 'firstDay' : 'date';
  // Searching from the chosen day would offer other slots under the user's finger.
  const from = chosen?.from ?? values[dayName];

  /** @param {import('../../server/forms/routes.js').OfferedSlot} slot */
  function choose(slot) {
    const fields = {
      slot: { ...slot, from },
      crewId: slot.crewId,
      [dayName]: slot.date,
      ...(everyWeeks && { weekdays: [slot.weekday], inWeekOf: '' }),
    };
    for (const [name, value] of Object.entries(fields))
      setValue(name, value, { shouldValidate: true });
  }

  const asked = {
    ...(known ? { propertyId: known.id } : position),
    ...filledIn(pick(values, ['windowStart', 'windowEnd'])),
    estMinutes: Number(estMinutes) || undefined,
    from,
    everyWeeks,
  };
  return <BestSlots asked={asked} chosen={chosen} onChoose={choose} />;
}
