import moment from 'moment';
import { counted } from '../../server/forms/english.js';
import { duration, shortDate } from '../dates.js';
import { Notice } from '../parts/Notice.js';
import { hoursOf, OverloadMark, WeekGrid } from './WeekGrid.js';

/** @import { ChangedWeek, Load } from '../../server/forms/routes.js' */

/** @type {(one: Load, other: Load) => boolean} */
const differs = (one, other) => one.stops !== other.stops || one.minutes !== other.minutes;

/**
 * @param {ChangedWeek} week
 * @param {string} crewId
 */
const daysBefore = ({ before }, crewId) => before.crews.find(({ id }) => id === crewId)?.days ?? [];

/** @param {{ was: Load, is: Load }} props */
function Cell({ was, is }) {
  const isChanged = differs(was, is);
  const looks = [isChanged && 'changed', is.overloaded && 'overloaded'].filter(Boolean);
  return (
    <span className={['load', ...looks].join(' ')}>
      <strong>
        {is.overloaded && <OverloadMark />}
        {is.stops > 0 ? duration(is.minutes) : 'Free'}
      </strong>
      {is.stops > 0 && <span>{counted(is.stops, 'stop')}</span>}
      {isChanged && (
        <span className="was">
          was <span>{was.stops > 0 ? duration(was.minutes) : 'free'}</span>
        </span>
      )}
    </span>
  );
}

/**
 * The days that a change makes overloaded, or more so.
 * @param {ChangedWeek} week
 */
const overloadsIn = (week) =>
  week.after.crews.flatMap(({ id, name, days }) =>
    days.flatMap((load, n) =>
      load.overloaded && load.minutes > daysBefore(week, id)[n].minutes
        ? `${name} will have ${hoursOf(load)} on ${shortDate(week.after.dates[n])}.`
        : [],
    ),
  );

/**
 * The weeks and crews that a previewed change alters, with each day as it will be and as it was.
 * @param {{ weeks?: ChangedWeek[] }} props
 */
export function WeekChange({ weeks = [] }) {
  if (weeks.length === 0) return null;
  const overloads = weeks.flatMap(overloadsIn);
  return (
    <div className="stack week-change">
      {overloads.length > 0 && (
        <Notice tone="caution">More than a full day: {overloads.join(' ')}</Notice>
      )}
      {weeks.map((week) => {
        const title = `Week of ${moment(week.after.dates[0]).format('MMM D')}`;
        const crews = week.after.crews.filter(({ id, days }) =>
          days.some((load, n) => differs(daysBefore(week, id)[n], load)),
        );
        return (
          <div key={title}>
            <h3>{title}</h3>
            <WeekGrid
              label={`${title}, before and after`}
              week={{ ...week.after, crews }}
              before={week.before}
            >
              {({ id, days }, n) => <Cell was={daysBefore(week, id)[n]} is={days[n]} />}
            </WeekGrid>
          </div>
        );
      })}
    </div>
  );
}
