import { useState } from 'react';
import { useRead, useWrite } from '../api/queries.js';
import { request } from '../api/request.js';
import { shortDate } from '../dates.js';
import { DateField } from '../parts/DateField.js';
import { FormDialog } from '../parts/Dialog.js';
import { closeDialog } from '../parts/DialogHost.js';
import { Field } from '../parts/Field.js';
import { tell } from '../parts/Message.js';
import { useDayForStop } from './useRefill.js';

/** @import { Stop } from '../../src/utils/rules/snapshot.js' */

/** @param {{ missing: import('./useRefill.js').MissingStop }} props */
export function PlaceDialog({ missing }) {
  const [firstDate] = useState(useDayForStop(missing));
  const [date, setDate] = useState(firstDate);
  const [pickedId, setPickedId] = useState(/** @type {string | null} */ (null));
  /** @type {import('@tanstack/react-query').UseQueryResult<{ crews: { id: string, name: string, stops: Stop[] }[] }>} */
  const day = useRead(`/day?date=${date}`, { enabled: date !== '' });
  const crews = day.data?.crews.filter(({ stops }) => stops.length > 0) ?? [];
  const chosen = crews
    .flatMap(({ stops }) => stops)
    .find(({ id, customerName }) =>
      pickedId === null ? customerName === missing.customerName : id === pickedId,
    );
  const write = useWrite(
    (/** @type {Stop} */ { id }) => request('PUT', `/missing-stops/${missing.id}`, { stopId: id }),
    {
      onSuccess(_reply, { customerName }) {
        tell(`The work is on the visit to ${customerName}.`);
        closeDialog();
      },
    },
  );

  return (
    <FormDialog
      title={`Place the work for ${missing.customerName}`}
      action="Place work"
      disabled={!chosen}
      write={write}
      onSubmit={() => chosen && write.mutate(chosen)}
      onClose={closeDialog}
    >
      <DateField label="Day" defaultValue={firstDate} onDate={setDate} />
      <Field
        as="select"
        label="Visit"
        hint={`A completed visit goes to ${shortDate(missing.date)}, when it was done. This cannot be undone.`}
        value={chosen?.id ?? ''}
        onChange={({ target }) => setPickedId(target.value)}
      >
        <option value="">
          {day.data && crews.length === 0 ? 'No visits that day' : 'Choose a visit'}
        </option>
        {crews.map(({ id, name, stops }) => (
          <optgroup key={id} label={name}>
            {stops.map((stop) => (
              <option key={stop.id} value={stop.id}>
                {`${stop.customerName}, ${stop.streetLine}`}
              </option>
            ))}
          </optgroup>
        ))}
      </Field>
    </FormDialog>
  );
}
