import { FormField } from './fields.js';

/** @param {{ hint?: string }} props */
export const PriceField = ({ hint }) => (
  <FormField name="priceCents" inputMode="decimal" hint={hint ?? 'In dollars, for one visit.'} />
);

export const AccessNotesField = () => <FormField name="accessNotes" as="textarea" rows={2} />;

export function JobFields() {
  return (
    <>
      <FormField name="services" hint="With semicolons between: Mow; Edge" />
      <div className="columns narrow">
        <PriceField hint="" />
        <FormField name="estMinutes" inputMode="numeric" />
        <FormField name="windowStart" type="time" />
        <FormField name="windowEnd" type="time" />
      </div>
      <FormField name="instructions" as="textarea" rows={2} />
    </>
  );
}
