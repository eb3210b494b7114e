/** Who a stop or a plan is for: a customer that the business has, or a new one. */
import { useFormContext } from 'react-hook-form';
import {
  addressOf,
  CUSTOMER_FIELD_NAMES,
  JOB_FIELD_NAMES,
  pick,
} from '../../server/forms/fields.js';
import { SEARCH_MAX_CHARACTERS } from '../../server/forms/lookups.js';
import { useRead } from '../api/queries.js';
import { PositionField } from '../positions/PositionField.js';
import { FormField } from './fields.js';
import { AccessNotesField } from './JobFields.js';
import { filledIn, textsOf } from './typed.js';

/**
 * @import { Match } from '../../server/forms/schedule.js'
 * @typedef {Pick<Match, 'id' | 'customerName' | 'addressLine'> & Partial<Match>} Known
 */

const SEARCH_FROM_CHARACTERS = 2;
const SUGGESTIONS = 4;

/** A position has a control of its own. */
export const TYPED_CUSTOMER_FIELDS = CUSTOMER_FIELD_NAMES.filter(
  (name) => name !== 'lat' && name !== 'lng',
);

/**
 * A form's first values for `WhoFor` and the job.
 * @param {Known} [known]
 */
export const whoForTexts = (known) => ({
  known: known ?? null,
  position: null,
  slot: null,
  ...textsOf(TYPED_CUSTOMER_FIELDS),
  ...textsOf(JOB_FIELD_NAMES, known),
});

/** @param {import('react-hook-form').FieldValues} values */
export const whoForIn = (values) =>
  values.known
    ? { propertyId: values.known.id }
    : { ...filledIn(pick(values, TYPED_CUSTOMER_FIELDS)), ...values.position };

/** @param {{ typed: string, except?: string, onPick: (customer: Match) => void }} props */
export function KnownCustomers({ typed, except, onPick }) {
  const q = typed.trim().slice(0, SEARCH_MAX_CHARACTERS);
  const enabled = q.length >= SEARCH_FROM_CHARACTERS;
  /** @type {import('@tanstack/react-query').UseQueryResult<{ properties: Match[] }>} */
  const { data } = useRead(`/properties?${new URLSearchParams({ q })}`, {
    enabled,
    keepPrevious: true,
  });
  const matches = data?.properties.filter(({ id }) => id !== except) ?? [];
  if (!enabled || matches.length === 0) return null;
  return (
    <ul className="suggestions" aria-label="Known customers">
      {matches.slice(0, SUGGESTIONS).map((customer) => (
        <li key={customer.id}>
          <button type="button" className="plain" onClick={() => onPick(customer)}>
            {customer.customerName} <span className="quiet">{customer.addressLine}</span>
          </button>
        </li>
      ))}
    </ul>
  );
}

/** @param {{ customer: Known, onClear: () => void }} props */
export function ChosenCustomer({ customer, onClear }) {
  return (
    <div className="notice">
      <div className="actions">
        <p className="grow">
          {customer.customerName} <span className="quiet">{customer.addressLine}</span>
        </p>
        <button type="button" autoFocus onClick={onClear}>
          Another customer
        </button>
      </div>
    </div>
  );
}

export function PlaceFields() {
  return (
    <>
      <div className="columns">
        <FormField name="streetLine" />
        <FormField name="locality" />
        <FormField name="phone" type="tel" />
      </div>
      <AccessNotesField />
    </>
  );
}

/** Choosing a known customer fills in their usual job, except where the user has typed. */
export function WhoFor() {
  const { watch, setValue } = useFormContext();
  const values = watch();
  const { known, streetLine, locality } = values;

  /** @param {Known} [customer] */
  function choose(customer) {
    const offered = textsOf(JOB_FIELD_NAMES, known ?? {});
    for (const [name, text] of Object.entries(textsOf(JOB_FIELD_NAMES, customer))) {
      if (values[name] === offered[name]) setValue(name, text);
    }
    setValue('known', customer ?? null);
  }

  if (known) return <ChosenCustomer customer={known} onClear={() => choose()} />;
  return (
    <>
      <FormField name="customerName" hint="Enter a new customer, or find one by name or address." />
      <KnownCustomers typed={values.customerName} onPick={choose} />
      <PlaceFields />
      <PositionField
        label="Position"
        address={addressOf({ streetLine, locality })}
        value={values.position}
        onChange={(position) => setValue('position', position)}
      />
    </>
  );
}
