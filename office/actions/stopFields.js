/** The fields that adding and editing a stop share. */
import { useFormContext } from 'react-hook-form';
import { Field } from '../parts/Field.js';

/** @param {{ name: string } & Parameters<typeof Field>[0]} props */
export function FormField({ name, ...field }) {
  const { register, formState } = useFormContext();
  const error = /** @type {string | undefined} */ (formState.errors[name]?.message);
  return <Field autoComplete="off" error={error} {...field} {...register(name)} />;
}

export function AddressFields() {
  return (
    <div className="columns">
      <FormField name="streetLine" label="Street address" />
      <FormField name="locality" label="City, state and zip" />
      <FormField name="phone" label="Phone" type="tel" />
    </div>
  );
}

/** @param {{ gateHint?: string }} props */
export function VisitFields({ gateHint }) {
  return (
    <>
      <FormField name="services" label="Services" hint="With semicolons between: Mow; Edge" />
      <div className="columns">
        <FormField name="windowStart" label="Window start" type="time" />
        <FormField name="windowEnd" label="Window end" type="time" />
        <FormField name="estMinutes" label="Minutes" inputMode="numeric" />
      </div>
      <div className="columns">
        <FormField name="accessNotes" label="Gate notes" as="textarea" rows={2} hint={gateHint} />
        <FormField name="instructions" label="Instructions" as="textarea" rows={2} />
      </div>
    </>
  );
}
