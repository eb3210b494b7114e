import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EVENTS_WHEN, hoursState } from '../rules/hours.js';
import { useCrewSync, useServices, useSync } from './hooks.js';
import { useAction } from './useAction.js';

/**
 * @import { HoursEvent, WorkedDay } from '../rules/hours.js'
 * @typedef {{ id: string, displayName: string, days: WorkedDay[] } & ReturnType<typeof hoursState>} Person
 * @typedef {object} HoursQuestion
 * @property {HoursEvent} event
 * @property {Person[] | null} choices Who may be ticked. Null when it is about the user alone.
 * @property {Person[]} chosen
 */

/** The user's hours and, for a lead, the crew's, with the way to start, pause and end a day. */
export function useHours() {
  const { t } = useTranslation();
  const crew = useCrewSync();
  const { toasts } = useServices();
  const { run } = useAction();
  const { user, people, workedDays, isTracked, today } = useSync((state) => ({
    user: state.user,
    people: state.people,
    workedDays: state.workedDays,
    isTracked: state.settings.trackHours,
    today: state.today,
  }));
  const [question, setQuestion] = useState(/** @type {HoursQuestion | null} */ (null));

  /** @type {(person: { id: string, displayName: string }) => Person} */
  const withHours = ({ id, displayName }) => ({
    id,
    displayName,
    days: workedDays.filter(({ personId }) => personId === id),
    ...hoursState(workedDays, id, Date.now()),
  });
  const me = withHours(user);
  const crewmates = people.filter(({ id }) => id !== user.id).map(withHours);

  /** @type {(event: HoursEvent, chosen: Person[]) => Promise<void>} */
  const record = (event, chosen) =>
    run(async () => {
      await crew.recordHours(
        event,
        chosen.map(({ id }) => id),
      );
      const names = chosen.map(({ displayName }) => displayName).join(', ');
      toasts.show({ message: t(`hours.recorded.${event}`, { names }) });
    });

  /**
   * A lead is asked whom it is for, and everyone is asked before a day ends.
   * @param {HoursEvent} event
   */
  function ask(event) {
    const able = [me, ...crewmates].filter(({ state }) => EVENTS_WHEN[state].includes(event));
    const isForMe = able.every((person) => person === me);
    if (isForMe && event !== 'end') return record(event, [me]);
    // Nobody's paid time starts unless they were ticked.
    const chosen = event === 'start' ? able.filter((person) => person === me) : able;
    setQuestion({ event, choices: isForMe ? null : able, chosen });
  }

  return { isTracked, today, me, crewmates, ask, question, setQuestion, record };
}

/** @typedef {ReturnType<typeof useHours>} Hours */
