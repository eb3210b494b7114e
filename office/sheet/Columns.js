/** Which column holds which field, for the owner to check and change. */
import { useState } from 'react';
import { Field } from '../parts/Field.js';

/**
 * @import { Layout } from '../../server/forms/sheet.js'
 * @import { Choices } from './useSheetDraft.js'
 */

/**
 * @param {object} props
 * @param {Layout['fields'][number]} props.field
 * @param {Layout['columns']} props.columns
 * @param {(labels: string[]) => void} props.onChange
 */
function FieldRow({ field, columns, onChange }) {
  const { name, required, fallbacks, columns: labels } = field;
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
        {fallbacks.length > 0 && (
          <p className="quiet">Where that is empty: {fallbacks.join(', ')}</p>
        )}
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
 * Folded unless something is wrong, so that the page opens on what the sheet will do.
 * @param {object} props
 * @param {Layout} props.layout
 * @param {Pick<Choices, 'columns' | 'headerRow'>} props.chosen
 * @param {boolean} props.hasProblem
 * @param {(change: Partial<Choices>) => void} props.onChange
 */
export function Columns({ layout, chosen, hasProblem, onChange }) {
  const { columns, topRows } = layout;
  const [showsAll, setShowsAll] = useState(false);
  const fields = layout.fields.map((field) => ({
    ...field,
    columns: chosen.columns[field.name] ?? field.columns,
  }));
  // Choosing a Frequency column is how a list with unknown names is told from a route sheet.
  const lacksDate = fields.some(
    ({ name, columns: labels }) => name === 'Date' && labels.length === 0,
  );
  const shown = fields.filter(
    (field) =>
      showsAll ||
      field.required ||
      field.columns.length > 0 ||
      field.name in chosen.columns ||
      (field.name === 'Frequency' && lacksDate),
  );
  const used = fields.flatMap((field) => [...field.columns, ...field.fallbacks]);
  const unused = columns.filter(({ label }) => !used.includes(label));
  const hasChosen = Object.keys(chosen.columns).length > 0 || chosen.headerRow !== undefined;

  return (
    <details className="sheet-columns" open={hasProblem || hasChosen}>
      <summary>
        <h2>Columns</h2>
        <span className="quiet sheet-clipped">
          {unused.length > 0
            ? `Not used: ${unused.map(({ label }) => label).join(', ')}`
            : 'All are used'}
        </span>
      </summary>
      <Field
        label="Header row"
        as="select"
        value={chosen.headerRow ?? layout.headerRow}
        // Another header has other columns.
        onChange={({ target }) => onChange({ headerRow: Number(target.value), columns: {} })}
      >
        {topRows.map(({ number, samples }) => (
          <option key={number} value={number}>
            Row {number}: {samples.join(', ')}
          </option>
        ))}
      </Field>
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
              onChange={(labels) =>
                onChange({ columns: { ...chosen.columns, [field.name]: labels } })
              }
            />
          ))}
        </tbody>
      </table>
      <p className="actions">
        {shown.length < fields.length && (
          <button onClick={() => setShowsAll(true)}>Show all fields</button>
        )}
        <span className="quiet">
          The columns that you choose are remembered for sheets like this one.
        </span>
      </p>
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
