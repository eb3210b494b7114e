import { useState } from 'react';
import { Link, useNavigate, useSearchParams } from 'react-router';
import { SEARCH_MAX_CHARACTERS } from '../../server/forms/records.js';
import { useRead } from '../api/queries.js';
import { shortDate, useToday } from '../dates.js';
import { Field } from '../parts/Field.js';
import { Loaded, Page } from '../parts/Page.js';
import { propertyPath } from './paths.js';
import './records.css';

/** @typedef {import('../../server/forms/records.js').Matches} Matches */

export function SearchPage() {
  const navigate = useNavigate();
  const [params, setParams] = useSearchParams();
  // The address bar follows a moment later, which would make the caret jump.
  const [typed, setTyped] = useState(params.get('q') ?? '');
  const today = useToday();
  const query = typed.trim();
  /** @type {import('@tanstack/react-query').UseQueryResult<Matches>} */
  const read = useRead(`/properties?${new URLSearchParams({ q: query, today })}`, {
    enabled: query !== '',
    keepPrevious: true,
  });

  /** @param {string} text */
  function search(text) {
    setTyped(text);
    setParams(text ? { q: text } : {}, { replace: true });
  }

  /** @param {import('react').SyntheticEvent} event */
  function openOnlyMatch(event) {
    event.preventDefault();
    const matches = read.isPlaceholderData ? [] : read.data?.properties;
    if (matches?.length === 1) navigate(propertyPath(matches[0].id));
  }

  return (
    <Page title="Find a visit" narrow>
      <form role="search" onSubmit={openOnlyMatch}>
        <Field
          label="Customer or address"
          hint="Any part of a name or an address, with or without accents."
          type="search"
          autoFocus
          autoComplete="off"
          maxLength={SEARCH_MAX_CHARACTERS}
          value={typed}
          onChange={({ target }) => search(target.value)}
        />
      </form>
      {query !== '' && <Loaded read={read}>{(found) => <MatchList {...found} />}</Loaded>}
    </Page>
  );
}

/** @param {Matches} props */
function MatchList({ properties, more }) {
  if (properties.length === 0) {
    return (
      <p role="status" className="empty">
        No customer or address matches. Try fewer words.
      </p>
    );
  }
  return (
    <>
      <ul className="matches">
        {properties.map(({ id, customerName, addressLine, lastDate }) => (
          <li key={id}>
            <Link to={propertyPath(id)}>
              <span className="grow">
                <strong>{customerName}</strong>
                <br />
                {addressLine}
              </span>
              {lastDate && <span className="quiet">Latest visit {shortDate(lastDate)}</span>}
            </Link>
          </li>
        ))}
      </ul>
      {more && (
        <p role="status" className="quiet">
          These are the first {properties.length}. Type more to narrow them down.
        </p>
      )}
    </>
  );
}
