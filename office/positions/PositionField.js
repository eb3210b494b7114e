import { useState } from 'react';
import { positionForm } from '../../server/forms/routes.js';
import { useWrite } from '../api/queries.js';
import { request } from '../api/request.js';
import { useMapSettings } from '../map/OfficeMap.js';
import { Field } from '../parts/Field.js';
import { ErrorNotice, Notice } from '../parts/Notice.js';
import { PositionMap } from './PositionMap.js';
import './positions.css';

/** @import { Position } from '../../server/forms/routes.js' */

// Longer than the server waits for Mapbox.
export const MAPBOX_TIMEOUT_MS = 45_000;
const PAIR = /^\(?\s*(-?\d+(?:\.\d+)?)\s*[,\s]\s*(-?\d+(?:\.\d+)?)\s*\)?$/;
const UNREADABLE = 'Enter a latitude and a longitude, such as 30.4515, -91.1871.';

/** @param {Position | null} position */
const textOf = (position) =>
  position
    ? [position.lat, position.lng].map((degrees) => Number(degrees.toFixed(6))).join(', ')
    : '';

/** @param {string} text */
function positionIn(text) {
  const [, lat, lng] = (PAIR.exec(text.trim()) ?? []).map(Number);
  return positionForm.safeParse({ lat, lng }).data ?? null;
}

/**
 * A position that is pasted from any map, found from an address, or clicked on the streets.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.address] Without one, the field asks for it.
 * @param {Position | null} props.value
 * @param {(value: Position | null) => void} props.onChange
 * @param {boolean} [props.withMap] The map is open from the start.
 */
export function PositionField({ label, address, value, onChange, withMap = false }) {
  const { mapbox } = useMapSettings();
  const [typed, setTyped] = useState({ text: '', means: '', isLeft: false });
  const [ownAddress, setOwnAddress] = useState('');
  const [showsMap, setShowsMap] = useState(withMap);
  // What was typed stays on show for as long as it is what the value came from.
  const text = typed.means === textOf(value) ? typed.text : textOf(value);
  const isUnreadable = text.trim() !== '' && !value;
  const place = (address ?? ownAddress).trim();

  /** @param {Position | null} position */
  function choose(position, written = textOf(position)) {
    setTyped({ text: written, means: textOf(position), isLeft: false });
    onChange(position);
  }

  const finding = useWrite(
    () =>
      request(
        'PUT',
        '/positions/of-address',
        { address: place },
        { timeoutMs: MAPBOX_TIMEOUT_MS, writes: false },
      ),
    {
      onSuccess({ position }) {
        if (!position) return;
        choose(position);
        setShowsMap(true);
      },
    },
  );

  return (
    <div className="position-field">
      {mapbox && address === undefined && (
        <Field
          label={`${label} address`}
          hint="With its town or zip. It is used only to find the position."
          value={ownAddress}
          onChange={({ target }) => setOwnAddress(target.value)}
        />
      )}
      <Field
        label={label}
        autoComplete="off"
        hint="Latitude and longitude. In Google Maps, right-click or hold the spot to see them."
        error={isUnreadable && typed.isLeft ? UNREADABLE : undefined}
        // The browser then holds the form back, so that a slip does not erase the position.
        ref={(input) => input?.setCustomValidity(isUnreadable ? UNREADABLE : '')}
        value={text}
        onChange={({ target }) => choose(positionIn(target.value), target.value)}
        onBlur={() => setTyped({ ...typed, isLeft: true })}
      />
      <div className="actions">
        {mapbox && (
          <button
            type="button"
            disabled={!place || finding.isPending}
            onClick={() => finding.mutate()}
          >
            Find from the address
          </button>
        )}
        {!showsMap && (mapbox || value) && (
          <button type="button" onClick={() => setShowsMap(true)}>
            Show on a map
          </button>
        )}
        {!mapbox && place && (
          <a
            className="button"
            href={`https://www.google.com/maps/search/?${new URLSearchParams({ api: '1', query: place })}`}
            target="_blank"
            rel="noreferrer"
          >
            Look it up
          </a>
        )}
      </div>
      <ErrorNotice error={finding.error} />
      {finding.data?.position === null && (
        <Notice tone="caution">
          Mapbox was not sure of this address. Check it, or set the position by hand.
        </Notice>
      )}
      {showsMap && (mapbox || value) && <PositionMap value={value} onPick={choose} />}
      {showsMap && mapbox && <p className="quiet">Click the streets to move the position.</p>}
    </div>
  );
}
