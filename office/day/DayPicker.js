import { CalendarDays, ChevronLeft, ChevronRight } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { useNavigate } from 'react-router';
import { addDays } from '../../src/utils/rules/dates.js';
import { isWholeDate, LAST_DATE } from '../dates.js';
import { useDayView } from './useDayView.js';

// Typing one date passes through several others.
const TYPING_PAUSE_MS = 400;

export function DayPicker() {
  const { date, today, linkTo } = useDayView();
  const navigate = useNavigate();
  const input = useRef(/** @type {HTMLInputElement | null} */ (null));
  const typed = useRef({ date: '', timer: 0 });

  /** @param {string} day */
  function open(day) {
    clearTimeout(typed.current.timer);
    navigate(linkTo({ date: day }));
  }

  /** @param {import('react').ChangeEvent<HTMLInputElement>} event */
  function type({ target: { value } }) {
    clearTimeout(typed.current.timer);
    if (!isWholeDate(value)) return;
    typed.current.timer = window.setTimeout(() => {
      typed.current.date = value;
      open(value);
    }, TYPING_PAUSE_MS);
  }

  // Writing to the input while someone types would move their digits to the wrong part.
  useEffect(() => {
    if (input.current && typed.current.date !== date) input.current.value = date;
    typed.current.date = '';
  }, [date]);
  useEffect(() => () => clearTimeout(typed.current.timer), []);

  return (
    <nav className="day-picker" aria-label="Choose a day">
      <button className="plain" disabled={date === today} onClick={() => open(today)}>
        Today
      </button>
      <button
        className="plain icon"
        aria-label="Previous day"
        onClick={() => open(addDays(date, -1))}
      >
        <ChevronLeft />
      </button>
      <span className="calendar">
        <CalendarDays />
        <input
          ref={input}
          type="date"
          aria-label="Day"
          max={LAST_DATE}
          onChange={type}
          onBlur={({ target }) => isWholeDate(target.value) || (target.value = date)}
        />
      </span>
      <button className="plain icon" aria-label="Next day" onClick={() => open(addDays(date, 1))}>
        <ChevronRight />
      </button>
    </nav>
  );
}
