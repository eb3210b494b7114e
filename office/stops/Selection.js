/** Ticking stops, and the bar of what can be done with them. */
import { createContext, use, useState } from 'react';
import { createPortal } from 'react-dom';
import { counted } from '../../server/forms/english.js';
import { CancelDialog, MoveDialog, RepeatDialog } from '../actions/ChosenStops.js';
import { showDialog } from '../parts/DialogHost.js';

/**
 * @import { ReactNode } from 'react'
 * @import { OfficeStop } from '../../server/forms/schedule.js'
 * @typedef {{ ids: Set<string>, tick: (stops: OfficeStop[], on: boolean) => void }} Ticks
 */

const TicksContext = createContext(/** @type {Ticks} */ ({ ids: new Set(), tick() {} }));

/** @param {{ stops: OfficeStop[], onDone: () => void }} chosen */
function ActionBar(chosen) {
  const unfinished = chosen.stops.some(({ status }) => status !== 'completed');
  return createPortal(
    <section className="action-bar actions" aria-label="Ticked stops">
      <p role="status">{`${counted(chosen.stops.length, 'stop')} ticked`}</p>
      <button disabled={!unfinished} onClick={() => showDialog(<MoveDialog {...chosen} />)}>
        Move
      </button>
      <button disabled={!unfinished} onClick={() => showDialog(<CancelDialog {...chosen} />)}>
        Cancel
      </button>
      <button onClick={() => showDialog(<RepeatDialog {...chosen} />)}>Repeat</button>
      <button className="plain" onClick={chosen.onDone}>
        Untick all
      </button>
    </section>,
    /** @type {HTMLElement} */ (document.getElementById('dock')),
  );
}

/**
 * Only stops that are on the page count as ticked, so nothing out of sight is ever changed.
 * @param {{ stops: OfficeStop[], children: ReactNode }} props
 */
export function Selection({ stops, children }) {
  const [ids, setIds] = useState(/** @type {Set<string>} */ (new Set()));
  const ticked = stops.filter(({ id }) => ids.has(id));

  /** @type {Ticks['tick']} */
  function tick(some, on) {
    const next = new Set(ticked.map(({ id }) => id));
    for (const { id } of some) next[on ? 'add' : 'delete'](id);
    setIds(next);
  }

  return (
    <TicksContext value={{ ids, tick }}>
      {children}
      {ticked.length > 0 && <ActionBar stops={ticked} onDone={() => setIds(new Set())} />}
    </TicksContext>
  );
}

/**
 * The box for one stop, or for a crew's or a day's.
 * @param {{ stops: OfficeStop[], label: string, children?: ReactNode }} props
 */
export function Tick({ stops, label, children }) {
  const { ids, tick } = use(TicksContext);
  const count = stops.filter(({ id }) => ids.has(id)).length;
  const all = count > 0 && count === stops.length;
  return (
    <label className="tick">
      <input
        type="checkbox"
        aria-label={label}
        checked={all}
        disabled={stops.length === 0}
        ref={(box) => void (box && (box.indeterminate = count > 0 && !all))}
        onChange={() => tick(stops, !all)}
      />
      {children}
    </label>
  );
}
