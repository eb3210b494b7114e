import { useEffect, useState } from 'react';
import { messageOf } from '../src/utils/rules/words.js';
import { API, hasCode, request } from './request.js';

const RECONNECT_MS = 3_000;

/** A day, read again whenever the server says that something changed. @param {string} date @param {() => void} onSignedOut */
export function useLiveDay(date, onSignedOut) {
  const [day, setDay] = useState(
    /** @type {import('../server/api/office/schedule.js').OfficeDay | null} */ (null),
  );
  const [problem, setProblem] = useState('');

  useEffect(() => {
    let stopped = false;
    let reading = false;
    let stale = false;
    let reconnect = 0;
    /** @type {EventSource} */
    let events;

    // One read at a time: a burst of changes costs one more, and an old reply never wins.
    async function read() {
      stale = true;
      if (reading) return;
      reading = true;
      while (stale && !stopped) {
        stale = false;
        try {
          const fresh = await request('GET', `/day?date=${date}`);
          if (!stopped) setDay(fresh);
          setProblem('');
        } catch (error) {
          if (hasCode(error, 'unauthorized') || hasCode(error, 'forbidden')) onSignedOut();
          else setProblem(messageOf(error));
        }
      }
      reading = false;
    }

    // The browser gives up on a stream for good after an error status, such as a proxy's 502.
    function listen() {
      events = new EventSource(`${API}/changes`);
      events.onmessage = read;
      events.onerror = () => {
        events.close();
        read();
        reconnect = window.setTimeout(listen, RECONNECT_MS);
      };
    }

    read();
    listen();
    return () => {
      stopped = true;
      events.close();
      clearTimeout(reconnect);
    };
  }, [date, onSignedOut]);

  return { day: day?.date === date ? day : null, problem };
}
