/** Ticking things on a page, and the bar of what can be done with them. */
import { createContext, use, useState } from 'react';
import { createPortal } from 'react-dom';
import { counted } from '../../server/forms/english.js';
import { shownVersion } from '../api/schedule.js';

/**
 * @import { ReactNode } from 'react'
 * @typedef {{ id: string }} Item
 * @typedef {{ ids: Set<string>, tick: (items: Item[], on: boolean) => void }} Ticked
 */

const TicksContext = createContext(/** @type {Ticked} */ ({ ids: new Set(), tick() {} }));

/**
 * Only the items that the page lists count as ticked, so nothing that is filtered out is changed.
 * @template {Item} Thing
 * @param {object} props
 * @param {Thing[]} props.items
 * @param {string} props.noun
 * @param {(ticked: Thing[], more: { onDone: () => void, version: number }) => ReactNode} props.actions
 *   `version` is the schedule's at the first tick, since that is what the user chose from.
 * @param {ReactNode} props.children
 */
export function Ticks({ items, noun, actions, children }) {
  const [ids, setIds] = useState(/** @type {Set<string>} */ (new Set()));
  const [version, setVersion] = useState(0);
  const ticked = items.filter(({ id }) => ids.has(id));
  const untick = () => setIds(new Set());

  /** @type {Ticked['tick']} */
  function tick(some, on) {
    const next = new Set(ticked.map(({ id }) => id));
    for (const { id } of some) next[on ? 'add' : 'delete'](id);
    setIds(next);
    if (ticked.length === 0) setVersion(shownVersion());
  }

  return (
    <TicksContext value={{ ids, tick }}>
      {children}
      {ticked.length > 0 &&
        createPortal(
          <section className="action-bar actions" aria-label={`Ticked ${noun}s`}>
            <div className="actions">
              <p role="status">{`${counted(ticked.length, noun)} ticked`}</p>
              <button className="plain" onClick={untick}>
                Untick all
              </button>
            </div>
            {actions(ticked, { onDone: untick, version })}
          </section>,
          /** @type {HTMLElement} */ (document.getElementById('dock')),
        )}
    </TicksContext>
  );
}

/**
 * The box for one item, or for many.
 * @param {{ items: Item[], label: string, children?: ReactNode }} props
 */
export function Tick({ items, label, children }) {
  const { ids, tick } = use(TicksContext);
  const count = items.filter(({ id }) => ids.has(id)).length;
  const all = count > 0 && count === items.length;
  return (
    <label className="tick">
      <input
        type="checkbox"
        aria-label={label}
        checked={all}
        disabled={items.length === 0}
        ref={(box) => void (box && (box.indeterminate = count > 0 && !all))}
        onChange={() => tick(items, !all)}
      />
      {children}
    </label>
  );
}
