import { useState } from 'react';
import { useScheduleWrite } from '../actions/useScheduleWrite.js';
import { FormDialog } from '../parts/Dialog.js';
import { closeDialog } from '../parts/DialogHost.js';
import { PositionField } from './PositionField.js';

/**
 * Sets or corrects one customer's position.
 * @param {{ stop: Pick<import('../../server/forms/schedule.js').ScheduledStop,
 *   'propertyId' | 'customerName' | 'addressLine' | 'lat' | 'lng'> }} props
 */
export function PositionDialog({ stop: { propertyId, customerName, addressLine, lat, lng } }) {
  const [position, setPosition] = useState(lat === null || lng === null ? null : { lat, lng });
  const write = useScheduleWrite(`/properties/${propertyId}`);
  const body = position ?? { lat: null, lng: null };
  const isChanged = body.lat !== lat || body.lng !== lng;
  return (
    <FormDialog
      title={`Position of ${customerName}`}
      action="Save position"
      write={write}
      disabled={!isChanged}
      dirty={isChanged}
      onSubmit={() => write.mutate(body)}
      onClose={closeDialog}
    >
      <p>{addressLine}</p>
      <PositionField
        label="Position"
        address={addressLine}
        value={position}
        onChange={setPosition}
        withMap
      />
    </FormDialog>
  );
}
