import { SEARCH_MAX_CHARACTERS } from '../../server/forms/lookups.js';
import { AddStopDialog } from '../actions/AddStopDialog.js';
import { useRead } from '../api/queries.js';
import { useDayForStop } from './useRefill.js';

/** @import { Match } from '../../server/forms/schedule.js' */

/**
 * "Add a stop", for the customer that the phone named, who may be newer than the backup too.
 * @param {{ missing: import('./useRefill.js').MissingStop }} props
 */
export function AddMissingStopDialog({ missing }) {
  const { customerName, addressLine, crewId, crewName } = missing;
  const date = useDayForStop(missing);
  const q = customerName.slice(0, SEARCH_MAX_CHARACTERS);
  /** @type {import('@tanstack/react-query').UseQueryResult<{ properties: Match[] }>} */
  const search = useRead(`/properties?${new URLSearchParams({ q })}`);
  if (search.isPending) return null;

  const customer = search.data?.properties.find(
    (one) => one.customerName === customerName && one.addressLine === addressLine,
  );
  const [streetLine, ...town] = addressLine.split(', ');
  return (
    <AddStopDialog
      date={date}
      crewId={crewName ? crewId : undefined}
      customer={customer}
      texts={{ customerName, streetLine, locality: town.join(', ') }}
    />
  );
}
