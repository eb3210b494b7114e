import { useId } from 'react';

/**
 * A labelled input, select or textarea. Other props go to the control.
 * @param {{ label: string, hint?: string, error?: string, as?: 'input' | 'select' | 'textarea' } &
 *   import('react').ComponentProps<'input'> & { rows?: number }} props
 */
export function Field({ label, hint, error, as = 'input', ...control }) {
  const id = useId();
  const Control = /** @type {'input'} */ (as);
  const note = error || hint;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? `${id}-note` : undefined}
        {...control}
      />
      {note && (
        <p id={`${id}-note`} className={error ? 'field-error' : 'quiet'}>
          {note}
        </p>
      )}
    </div>
  );
}

/**
 * A checkbox or a radio button, with its label.
 * @param {{ label: import('react').ReactNode } & import('react').ComponentProps<'input'>} props
 */
export function Choice({ label, type = 'checkbox', ...control }) {
  return (
    <label className="choice">
      <input type={type} {...control} />
      <span>{label}</span>
    </label>
  );
}
