import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { editStopForm, localityOf } from '../../server/forms/schedule.js';
import { shortDate } from '../dates.js';
import { changedOf } from '../parts/changedOf.js';
import { FormDialog } from '../parts/Dialog.js';
import { closeDialog } from '../parts/DialogHost.js';
import { Choice } from '../parts/Field.js';
import { AddressFields, FormField, VisitFields } from './stopFields.js';
import { useScheduleWrite } from './useScheduleWrite.js';

/** @param {{ stop: import('../../server/forms/schedule.js').OfficeStop }} props */
export function EditStopDialog({ stop }) {
  const form = useForm({
    resolver: zodResolver(editStopForm),
    defaultValues: {
      customerName: stop.customerName,
      streetLine: stop.streetLine,
      locality: localityOf(stop),
      phone: stop.phone,
      services: stop.services.join('; '),
      windowStart: stop.windowStart ?? '',
      windowEnd: stop.windowEnd ?? '',
      estMinutes: String(stop.estMinutes ?? ''),
      accessNotes: stop.accessNotes,
      instructions: stop.instructions,
      laterToo: false,
    },
  });
  const { dirtyFields } = form.formState;
  const edited = Object.keys(dirtyFields).some((name) => name !== 'laterToo');
  const write = useScheduleWrite(`/stops/${stop.id}`);

  return (
    <FormDialog
      title={`Edit ${stop.customerName}, ${shortDate(stop.date)}`}
      action="Save"
      wide
      dirty={edited}
      disabled={!edited}
      write={write}
      onSubmit={form.handleSubmit((values) => write.mutate(changedOf(values, dirtyFields)))}
      onClose={closeDialog}
    >
      <FormProvider {...form}>
        <FormField
          name="customerName"
          label="Customer"
          hint="The name, address and phone are corrected on all of this customer's visits."
        />
        <AddressFields />
        <hr />
        {stop.status === 'scheduled' ? (
          <>
            <VisitFields />
            <Choice label="Make these changes to later visits too" {...form.register('laterToo')} />
          </>
        ) : (
          <p className="quiet">{`This visit is ${stop.status}, so the rest of it stays as it was.`}</p>
        )}
      </FormProvider>
    </FormDialog>
  );
}
