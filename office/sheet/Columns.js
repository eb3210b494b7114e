/** Which column holds which field, for the owner to check and change. */
import { useState } from 'react';
import { counted } from '../../server/forms/english.js';

/** @import { Layout } from '../../server/forms/sheet.js' */

/**
 * @param {object} props
 * @param {Layout['fields'][number]} props.field
 * @param {Layout['columns']} props.columns
 * @param {(labels: string[]) => void} props.onChange
 */
function FieldRow({ field: { name, required, columns: labels }, columns, onChange }) {
  const [isJoining, setJoining] = useState(false);
  const slots = labels.length === 0 || isJoining ? [...labels, ''] : labels;
  const isMissing = required && labels.length === 0;

  return (
    <tr>
      <th scope="row">{name}</th>
      <td>
        {slots.map((label, n) => (
          <div className="sheet-source" key={n}>
            <select
              aria-label={n === 0 ? name : `${name}, column ${n + 1}`}
              aria-invalid={isMissing}
              value={label}
              onChange={({ target }) => {
                setJoining(false);
                onChange([...new Set(slots.with(n, target.value))].filter(Boolean));
              }}
            >
              <option value="">{isMissing ? 'Choose a column' : 'No column'}</option>
              {columns.map((column) => (
                <option key={column.label} value={column.label}>
                  {column.label}
                </option>
              ))}
            </select>
            <span className="quiet">
              {columns.find((column) => column.label === label)?.samples.join(' · ')}
            </span>
          </div>
        ))}
      </td>
      <td>
        {slots === labels && (
          <button
            className="plain"
            aria-label={`Join another column to ${name}`}
            onClick={() => setJoining(true)}
          >
            + Join
          </button>
        )}
      </td>
    </tr>
  );
}

/**
 * @param {object} props
 * @param {Layout} props.layout
 * @param {Record<string, string[]>} props.chosen
 * @param {boolean} props.hasProblem
 * @param {(chosen: Record<string, string[]>) => void} props.onChange
 */
export function Columns({ layout, chosen, hasProblem, onChange }) {
  const { columns } = layout;
  const [showsAll, setShowsAll] = useState(false);
  const fields = layout.fields.map((field) => ({
    ...field,
    columns: chosen[field.name] ?? field.columns,
  }));
  const shown = fields.filter(
    (field) => showsAll || field.required || field.columns.length > 0 || field.name in chosen,
  );
  const unused = columns.filter(
    ({ label }) => !fields.some((field) => field.columns.includes(label)),
  );

  // Columns that have our own names, or that the owner has been through, need no second look.
  const [hasGuesses] = useState(
    () =>
      !fields.some((field) => field.chosen) &&
      (unused.length > 0 ||
        fields.some((field) =>
          field.columns.some((label) => label.toLowerCase() !== field.name.toLowerCase()),
        )),
  );

  return (
    <details
      className="sheet-columns"
      open={hasGuesses || hasProblem || Object.keys(chosen).length > 0}
    >
      <summary>
        <h2>Columns</h2>
        <span className="quiet">
          {columns.length - unused.length} of {counted(columns.length, 'column')} in use
        </span>
      </summary>
      <p className="quiet">What you change here is remembered for sheets with this header.</p>
      <table>
        <thead>
          <tr>
            <th>Field</th>
            <th colSpan={2}>Column in your sheet, and some of its values</th>
          </tr>
        </thead>
        <tbody>
          {shown.map((field) => (
            <FieldRow
              key={field.name}
              field={field}
              columns={columns}
              onChange={(labels) => onChange({ ...chosen, [field.name]: labels })}
            />
          ))}
        </tbody>
      </table>
      {shown.length < fields.length && (
        <p>
          <button onClick={() => setShowsAll(true)}>Show all fields</button>
        </p>
      )}
      {unused.length > 0 && (
        <>
          <h3>Not sent to crews, but kept for the export</h3>
          <ul className="sheet-unused">
            {unused.map(({ label, samples }) => (
              <li key={label}>
                <b>{label}</b> <span className="quiet">{samples.join(' · ')}</span>
              </li>
            ))}
          </ul>
        </>
      )}
    </details>
  );
}
