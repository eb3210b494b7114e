import { Check } from 'lucide-react';
import { Link } from 'react-router';
import { useRead } from '../api/queries.js';
import { useCrews } from '../api/schedule.js';

/** Leads a new business through a sheet and then its people, and is gone once it has both. */
export function FirstSteps() {
  const schedule = useCrews().data;
  /** @type {import('@tanstack/react-query').UseQueryResult<{ people: { crewId: string | null }[] }>} */
  const { data } = useRead('/people');
  if (!schedule || !data) return null;

  const steps = [
    {
      done: schedule.hasStops,
      title: 'Load your customer list',
      detail:
        'A CSV or Excel file of your customers and how often they come, or a route sheet. You see what it will do before it loads.',
      link: { to: '/office/sheet', children: 'Load a sheet' },
    },
    {
      done: data.people.some(({ crewId }) => crewId),
      title: 'Add the people on your crews',
      detail: 'Each gets a link and a QR code, and chooses a password on their own phone.',
      link: { to: '/office/people', children: 'Add people' },
    },
  ];
  const next = steps.find(({ done }) => !done);
  if (!next) return null;

  return (
    <section className="first-steps" aria-label="Getting started">
      <ol>
        {steps.map((step, n) => (
          <li key={step.title} className={step.done ? 'completed' : undefined}>
            <span className="station">
              {step.done ? <Check aria-label="Done" role="img" /> : n + 1}
            </span>
            <div>
              <h2>{step.title}</h2>
              {!step.done && <p>{step.detail}</p>}
              {step === next && <Link className="button next" {...step.link} />}
            </div>
          </li>
        ))}
      </ol>
    </section>
  );
}
