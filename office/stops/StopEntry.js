import { Ban, Check, ChevronDown, Circle, KeyRound, SkipForward } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { moneyInWords } from '../../server/forms/fields.js';
import { english } from '../../server/forms/english.js';
import { timeWindow } from '../../src/utils/words/times.js';
import { BringBackDialog } from '../actions/ChosenStops.js';
import { EditStopDialog } from '../actions/EditStopDialog.js';
import { StatusDialog } from '../actions/StatusDialog.js';
import { duration, shortDate, useToday } from '../dates.js';
import { showDialog } from '../parts/DialogHost.js';
import { PhoneLinks } from '../parts/PhoneLinks.js';
import { propertyPath } from '../customers/paths.js';
import { Tick } from '../parts/Ticks.js';
import { isOffRoute, statusLine } from './lines.js';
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

/** @param {{ stop: OfficeStop, verb: 'complete' | 'reopen' }} props */
function StatusButton({ stop, verb }) {
  const word = verb === 'complete' ? 'Complete' : 'Reopen';
  return (
    <button
      className="plain small"
      aria-label={`${word} ${stop.customerName}`}
      onClick={() => showDialog(<StatusDialog stop={stop} verb={verb} />)}
    >
      {word}
    </button>
  );
}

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
      {!isOffRoute(stop) && <p className="quiet">{statusLine(stop)}</p>}
      {stop.cancelled && stop.status === 'completed' && (
        <span className="chip caution">Done after it was cancelled</span>
      )}
    </div>
  );
}

/**
 * A stop of an earlier day comes back by being moved, and one that its plan has dropped not at all.
 * @param {{ stop: OfficeStop }} props
 */
function BringBackButton({ stop }) {
  if (useToday() > stop.date || stop.removed) return null;
  return (
    <button
      className="plain small"
      aria-label={`Bring back ${stop.customerName}`}
      onClick={() => showDialog(<BringBackDialog stops={[stop]} />)}
    >
      Bring back
    </button>
  );
}

/**
 * Each button has its own place in every row, so that none moves when a crew's work arrives.
 * @param {{ stop: OfficeStop }} props
 */
function StopButtons({ stop }) {
  const today = useToday();
  const verb = stop.status === 'scheduled' ? 'complete' : 'reopen';
  return (
    <>
      <span className="status-button">
        {(verb === 'reopen' || stop.date <= today) && <StatusButton stop={stop} verb={verb} />}
      </span>
      <button
        className="plain small"
        aria-label={`Edit ${stop.customerName}`}
        onClick={() => showDialog(<EditStopDialog stop={stop} />)}
      >
        Edit
      </button>
    </>
  );
}

/**
 * One visit, as an item of an `<ol className="route">` inside a `Selection`. Its gate notes are
 * folded away, and on a phone its buttons too.
 * @param {object} props
 * @param {OfficeStop} props.stop
 * @param {boolean} [props.dated] Among one customer's visits, the day is the heading.
 * @param {ReactNode} [props.station] What its circle on the route's line shows, such as a number.
 * @param {string} [props.aside] One more line under the heading.
 * @param {import('react').ComponentProps<'li'>} [props.item]
 * @param {ReactNode} [props.children] More buttons.
 */
export function StopEntry({ stop, dated = false, station, aside, item, children }) {
  const [unfolded, setUnfolded] = useState(false);
  const heading = dated
    ? { text: shortDate(stop.date), to: `/office?date=${stop.date}` }
    : { text: stop.customerName, to: propertyPath(stop.propertyId) };
  const classes = ['stop', stop.status, unfolded && 'unfolded', item?.className];
  return (
    <li {...item} className={classes.filter(Boolean).join(' ')}>
      <Tick items={[stop]} label={`Tick ${heading.text}`} />
      <span className="station">{station}</span>
      <div className="stop-who">
        <h3>
          <Link to={heading.to}>{heading.text}</Link>
        </h3>
        <p className="quiet facts">
          <span>{dated ? stop.crewName : stop.streetLine}</span>
          {!dated && <PhoneLinks {...stop} />}
        </p>
        {aside && <p className="quiet">{aside}</p>}
      </div>
      <div className="stop-work quiet">
        <p>{stop.services.join(', ')}</p>
        <p className="facts">
          {stop.estMinutes !== null && <span>{duration(stop.estMinutes)}</span>}
          {stop.priceCents !== null && <span>{moneyInWords(stop.priceCents)}</span>}
          {(stop.windowStart || stop.windowEnd) && <span>{timeWindow(english, stop)}</span>}
        </p>
      </div>
      <StopStatus stop={stop} />
      <StopPhotos stop={stop} />
      <button
        className="plain icon stop-fold"
        aria-label={`Details of ${heading.text}`}
        aria-expanded={unfolded}
        title="Access notes and instructions"
        onClick={() => setUnfolded(!unfolded)}
      >
        {(stop.accessNotes || stop.instructions) && <KeyRound />}
        <ChevronDown />
      </button>
      <div className="stop-buttons">
        {isOffRoute(stop) ? <BringBackButton stop={stop} /> : <StopButtons stop={stop} />}
        {children}
      </div>
      <StopRecord stop={stop} unfolded={unfolded}>
        {stop.status === 'skipped' && !isOffRoute(stop) && (
          <StatusButton stop={stop} verb="complete" />
        )}
      </StopRecord>
    </li>
  );
}
