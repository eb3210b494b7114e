import moment from 'moment';
import { useId, useState } from 'react';
import { miles } from '../../server/forms/routes.js';
import { CrewField } from '../actions/CrewField.js';
import { PreviewDialog } from '../actions/PreviewDialog.js';
import { shortDate } from '../dates.js';
import { RouteLines } from '../map/RouteLines.js';
import { Choice, Field } from '../parts/Field.js';
import './shorten.css';

/** @import { Shortened, ShortenedRoute } from '../../server/forms/routes.js' */

/** @param {ShortenedRoute} route */
const savingOf = ({ metersBefore, meters }) =>
  meters < metersBefore ? `${miles(metersBefore - meters)} less` : 'no shorter';

/** @param {ShortenedRoute['stops'][number]} stop */
const pinOf = ({ id, number, customerName }) => (
  <span key={id} className="dot" title={`${number}. ${customerName}`} />
);

/** @param {{ outcome: Shortened }} props */
function BothLines({ outcome: { routes, shop, changed } }) {
  const [name, setName] = useState('');
  const drawn = routes.filter(({ stops }) => stops.length > 0);
  const route =
    drawn.find((one) => one.name === name) ??
    drawn.find(({ meters, metersBefore }) => meters < metersBefore) ??
    drawn[0];
  if (!route) return null;
  return (
    <div className="both-lines">
      {!changed && <p>No shorter order was found.</p>}
      {drawn.length > 1 && (
        <Field
          as="select"
          label="Route on the map"
          value={route.name}
          onChange={({ target }) => setName(target.value)}
        >
          {drawn.map((one) => (
            <option key={one.name} value={one.name}>
              {one.name}: {savingOf(one)}
            </option>
          ))}
        </Field>
      )}
      <p className="facts">
        <span className="key">Now {miles(route.metersBefore)}</span>
        <span className="key after">After {miles(route.meters)}</span>
        <strong>{savingOf(route)}</strong>
      </p>
      <RouteLines
        label={`Map of ${route.name}, now and after`}
        stops={route.stops}
        before={route.stops.toSorted((a, b) => a.numberBefore - b.numberBefore)}
        pinOf={pinOf}
        pinRoom={0}
      />
      <p className="quiet">
        Distances are straight (great-circle) lines, so the roads are longer.{' '}
        {shop
          ? 'Each route starts and ends at the shop.'
          : 'Set the shop in Settings, and each route will start and end there.'}
      </p>
    </div>
  );
}

/** @param {{ date: string, crewId?: string, scope?: 'day' | 'weekday' | 'season' }} props */
export function ShortenDialog({ date, ...first }) {
  const name = useId();
  const [crewId, setCrewId] = useState(first.crewId ?? '');
  const [scope, setScope] = useState(/** @type {string} */ (first.scope ?? 'day'));
  const scopes = {
    day: `${shortDate(date)} only`,
    weekday: `Every ${moment(date).format('dddd')}`,
    season: 'Every day of the season',
  };
  return (
    <PreviewDialog
      title="Shorten routes"
      action="Shorten"
      path="/shorten"
      body={{ date, scope, crewId: crewId || undefined }}
      details={(outcome) => <BothLines outcome={/** @type {Shortened} */ (outcome)} />}
      wide
    >
      <fieldset className="shorten-days">
        <legend>Days</legend>
        {Object.entries(scopes).map(([value, label]) => (
          <Choice
            key={value}
            type="radio"
            name={name}
            label={label}
            checked={scope === value}
            onChange={() => setScope(value)}
          />
        ))}
      </fieldset>
      <CrewField
        label="Crew"
        none="Every crew"
        value={crewId}
        onChange={({ target }) => setCrewId(target.value)}
      />
    </PreviewDialog>
  );
}
