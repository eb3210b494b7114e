import { Ban, Check, Circle, SkipForward } from 'lucide-react';
import { Link } from 'react-router';
import { english } from '../../server/forms/english.js';
import { statusLine } from '../../src/utils/words/stops.js';
import { timeWindow } from '../../src/utils/words/times.js';
import { EditStopDialog } from '../actions/EditStopDialog.js';
import { StatusDialog } from '../actions/StatusDialog.js';
import { fullDate, useToday } from '../dates.js';
import { showDialog } from '../parts/DialogHost.js';
import { propertyPath } from '../records/paths.js';
import { Tick } from './Selection.js';
import { StopPhotos } from './StopPhotos.js';
import { StopRecord } from './StopRecord.js';
import './stops.css';

/**
 * @import { ReactNode } from 'react'
 * @import { OfficeStop } from '../../server/forms/schedule.js'
 */

const LOOKS = {
  scheduled: { Icon: Circle, tone: '' },
  completed: { Icon: Check, tone: 'done' },
  skipped: { Icon: SkipForward, tone: 'caution' },
};

/** @param {OfficeStop} stop */
const isOffRoute = ({ cancelled, status }) => cancelled && status !== 'completed';

/** @param {{ stop: OfficeStop }} props */
function StopStatus({ stop }) {
  const { Icon, tone } = LOOKS[stop.status];
  return (
    <div className="stop-status">
      <div className="actions">
        {isOffRoute(stop) ? (
          <span className="chip danger">
            <Ban /> Cancelled
          </span>
        ) : (
          <span className={`chip ${tone}`}>
            <Icon /> {english(`status.${stop.status}`)}
          </span>
        )}
        {stop.status === 'completed' && (
          <Link to={`/office/visits/${stop.id}`} aria-label={`Proof for ${stop.customerName}`}>
            Proof
          </Link>
        )}
      </div>
      <p className="quiet">{statusLine(english, stop)}</p>
      {stop.cancelled && stop.status === 'completed' && (
        <span className="chip caution">Done after it was cancelled</span>
      )}
    </div>
  );
}

/** @param {{ stop: OfficeStop }} props */
function StopButtons({ stop }) {
  const today = useToday();
  const name = stop.customerName;
  /** @param {'complete' | 'reopen'} verb */
  const ask = (verb) => showDialog(<StatusDialog stop={stop} verb={verb} />);
  return (
    <>
      {stop.status !== 'scheduled' && (
        <button className="plain small" aria-label={`Reopen ${name}`} onClick={() => ask('reopen')}>
          Reopen
        </button>
      )}
      {stop.status !== 'completed' && stop.date <= today && (
        <button
          className="plain small"
          aria-label={`Complete ${name}`}
          onClick={() => ask('complete')}
        >
          Complete
        </button>
      )}
      <button
        className="plain small"
        aria-label={`Edit ${name}`}
        onClick={() => showDialog(<EditStopDialog stop={stop} />)}
      >
        Edit
      </button>
    </>
  );
}

/**
 * One visit, as an item of an `<ol className="route">` inside a `Selection`.
 * @param {object} props
 * @param {OfficeStop} props.stop
 * @param {boolean} [props.dated] Among one customer's visits, the day is the heading.
 * @param {ReactNode} [props.station] What the station holds.
 * @param {string} [props.aside] One more line under the heading.
 * @param {import('react').ComponentProps<'li'>} [props.item]
 * @param {ReactNode} [props.children] More buttons.
 */
export function StopEntry({ stop, dated = false, station, aside, item, children }) {
  const heading = dated
    ? { text: fullDate(stop.date), to: `/office?date=${stop.date}` }
    : { text: stop.customerName, to: propertyPath(stop.propertyId) };
  const facts = [
    dated ? stop.crewName : stop.streetLine,
    (stop.windowStart || stop.windowEnd) && timeWindow(english, stop),
    stop.services.join(', '),
    stop.estMinutes !== null && `${stop.estMinutes} min`,
  ];
  return (
    <li {...item} className={`stop ${stop.status} ${item?.className ?? ''}`}>
      <Tick stops={[stop]} label={`Tick ${heading.text}`} />
      <span className="station">{station}</span>
      <div className="stop-who">
        <h3>
          <Link to={heading.to}>{heading.text}</Link>
        </h3>
        <p className="quiet">{facts.map((fact, n) => fact && <span key={n}>{fact}</span>)}</p>
        {aside && <p className="quiet">{aside}</p>}
      </div>
      <StopStatus stop={stop} />
      <StopPhotos stop={stop} />
      <div className="stop-buttons">
        {!isOffRoute(stop) && <StopButtons stop={stop} />}
        {children}
      </div>
      <StopRecord stop={stop} />
    </li>
  );
}
