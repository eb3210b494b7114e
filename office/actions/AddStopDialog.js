import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { addStopForm } from '../../server/forms/schedule.js';
import { useRead } from '../api/queries.js';
import { LAST_DATE } from '../dates.js';
import { FormDialog } from '../parts/Dialog.js';
import { closeDialog } from '../parts/DialogHost.js';
import { CrewField } from './CrewField.js';
import { AddressFields, FormField, VisitFields } from './stopFields.js';
import { useScheduleWrite } from './useScheduleWrite.js';

/** @typedef {{ id: string, customerName: string, addressLine: string }} Known */

const SEARCH_FROM_CHARACTERS = 2;
const SUGGESTIONS = 4;

/** @param {{ typed: string, onPick: (customer: Known) => void }} props */
function KnownCustomers({ typed, onPick }) {
  const enabled = typed.length >= SEARCH_FROM_CHARACTERS;
  /** @type {import('@tanstack/react-query').UseQueryResult<{ properties: Known[] }>} */
  const { data } = useRead(`/properties?${new URLSearchParams({ q: typed })}`, {
    enabled,
    keepPrevious: true,
  });
  if (!enabled || !data?.properties.length) return null;
  return (
    <ul className="suggestions" aria-label="Known customers">
      {data.properties.slice(0, SUGGESTIONS).map((customer) => (
        <li key={customer.id}>
          <button type="button" className="plain" onClick={() => onPick(customer)}>
            {customer.customerName} <span className="quiet">{customer.addressLine}</span>
          </button>
        </li>
      ))}
    </ul>
  );
}

/** @param {{ date: string, crewId?: string, customer?: Known }} props */
export function AddStopDialog({ date, crewId = '', customer }) {
  const [known, setKnown] = useState(customer);
  const form = useForm({
    // An empty field is left out, so that a known customer keeps their details and gate notes.
    resolver: (values, ...rest) => {
      const { customerName, streetLine, locality, phone, ...visit } = values;
      const place = known
        ? { propertyId: known.id }
        : { customerName, streetLine, locality, phone };
      const filled = Object.entries({ ...visit, ...place }).filter(([, value]) => value);
      return zodResolver(addStopForm)(
        { date: '', crewId: '', ...Object.fromEntries(filled) },
        ...rest,
      );
    },
    defaultValues: /** @type {import('zod').input<typeof addStopForm>} */ ({
      date,
      crewId,
      customerName: '',
    }),
  });
  const { dirtyFields, errors } = form.formState;
  const write = useScheduleWrite('/stops');

  return (
    <FormDialog
      title="Add a stop"
      action="Add stop"
      wide
      dirty={Object.keys(dirtyFields).length > 0}
      write={write}
      onSubmit={form.handleSubmit((values) => write.mutate(values))}
      onClose={closeDialog}
    >
      <FormProvider {...form}>
        {known ? (
          <div className="notice">
            <div className="actions">
              <p className="grow">
                {known.customerName} <span className="quiet">{known.addressLine}</span>
              </p>
              <button type="button" autoFocus onClick={() => setKnown(undefined)}>
                Another customer
              </button>
            </div>
          </div>
        ) : (
          <>
            <FormField
              name="customerName"
              label="Customer"
              hint="Type a name or an address to find a customer, or enter a new one."
            />
            <KnownCustomers typed={form.watch('customerName')?.trim() ?? ''} onPick={setKnown} />
            <AddressFields />
          </>
        )}
        <hr />
        <div className="columns">
          <FormField name="date" label="On day" type="date" max={LAST_DATE} />
          <CrewField
            label="Crew"
            none="Choose a crew"
            error={errors.crewId?.message}
            {...form.register('crewId')}
          />
        </div>
        <VisitFields gateHint={known && 'Left empty, those of the last visit are used.'} />
      </FormProvider>
    </FormDialog>
  );
}
