/** The day, crew and filter on show, which live in the URL. With no date there, the day is today. */
import { useEffect } from 'react';
import { useNavigate, useSearchParams } from 'react-router';
import { isWholeDate, useToday } from '../dates.js';

/**
 * @import { Stop } from '../../src/utils/rules/snapshot.js'
 * @typedef {{ date: string, crew: string, show: string }} View
 */

/** @type {{ key: string, name: string, keeps: (stop: Stop) => boolean }[]} */
export const FILTERS = [
  { key: '', name: 'All', keeps: () => true },
  {
    key: 'to-do',
    name: 'To do',
    keeps: ({ status, cancelled }) => status === 'scheduled' && !cancelled,
  },
  {
    key: 'attention',
    name: 'Skips and notes',
    keeps: ({ status, notes }) => status === 'skipped' || notes.length > 0,
  },
];

export function useDayView() {
  const today = useToday();
  const [query] = useSearchParams();
  const navigate = useNavigate();
  const asked = query.get('date') ?? '';
  const filter = FILTERS.find(({ key }) => key === query.get('show')) ?? FILTERS[0];
  const view = {
    date: isWholeDate(asked) ? asked : today,
    crew: query.get('crew') ?? '',
    show: filter.key,
  };

  /** @param {Partial<View>} change */
  function linkTo(change) {
    const next = { ...view, ...change };
    if (next.date === today) next.date = '';
    const search = new URLSearchParams(Object.entries(next).filter(([, value]) => value));
    return { pathname: '/office', search: String(search) };
  }

  // A link that names today must move on at midnight too.
  useEffect(() => {
    if (asked === today) navigate(linkTo({}), { replace: true });
  });

  return { ...view, filter, today, linkTo };
}
