import { TriangleAlert } from 'lucide-react';
import moment from 'moment';
import { duration, fullDate } from '../dates.js';
import './week.css';

/** @import { Load, Week } from '../../server/forms/routes.js' */

/**
 * "7 h 10", or "about 7 h 10" where some stops have no minutes.
 * @param {Load} load
 */
export const hoursOf = ({ minutes, guessed }) => `${guessed ? 'about ' : ''}${duration(minutes)}`;

export const OverloadMark = () => <TriangleAlert role="img" aria-label="Overloaded" />;

/**
 * Crews by days. A day off shows only when it holds work.
 * @param {object} props
 * @param {string} props.label
 * @param {Week} props.week
 * @param {Week} [props.before] Its days off that held work are shown too.
 * @param {string} [props.today]
 * @param {(crew: Week['crews'][number], day: number) => import('react').ReactNode} props.children A cell.
 */
export function WeekGrid({ label, week, before = week, today, children }) {
  const days = [...week.dates.keys()].filter(
    (n) =>
      week.workingDays.includes(n + 1) ||
      [...week.crews, ...before.crews].some((crew) => crew.days[n].stops > 0),
  );
  return (
    <div className="week-box">
      <table className="week" aria-label={label}>
        <thead>
          <tr>
            <th scope="col">Crew</th>
            {days.map((n) => (
              <th
                key={n}
                scope="col"
                abbr={fullDate(week.dates[n])}
                aria-current={week.dates[n] === today ? 'date' : undefined}
              >
                {moment(week.dates[n]).format('ddd D')}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {week.crews.map((crew) => (
            <tr key={crew.id}>
              <th scope="row">{crew.name}</th>
              {days.map((n) => (
                <td key={n}>{children(crew, n)}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
