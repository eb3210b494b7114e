import { useCrews } from '../api/schedule.js';
import { Field } from '../parts/Field.js';

/** @param {{ none: string, except?: string } & Parameters<typeof Field>[0]} props */
export function CrewField({ none, except, ...field }) {
  const crews = useCrews().data?.crews ?? [];
  return (
    <Field
      as="select"
      hint={crews.length === 0 ? 'First add a crew, under People.' : undefined}
      {...field}
    >
      <option value="">{none}</option>
      {crews
        .filter(({ id }) => id !== except)
        .map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
    </Field>
  );
}
