import { useState } from 'react';
import { Tick } from '../parts/Ticks.js';
import { Selection } from '../stops/Selection.js';
import { StopEntry } from '../stops/StopEntry.js';

/**
 * @import { ReactNode } from 'react'
 * @import { OfficeStop } from '../../server/forms/schedule.js'
 */

// A year of visits must not bury the past ones.
const COMING_AT_FIRST = 4;

/** @param {{ title: string, tools?: ReactNode, children: ReactNode }} props */
export function Section({ title, tools, children }) {
  return (
    <section aria-label={title}>
      <div className="section-title">
        <h2>{title}</h2>
        {tools}
      </div>
      {children}
    </section>
  );
}

/** @param {{ visits: OfficeStop[], empty: string }} props */
function Visits({ visits, empty }) {
  if (visits.length === 0) return <p className="quiet">{empty}</p>;
  return (
    <ol className="route">
      {visits.map((stop) => (
        <StopEntry key={stop.id} stop={stop} dated />
      ))}
    </ol>
  );
}

/** @param {{ coming: OfficeStop[], past: OfficeStop[], pastTools: ReactNode }} props */
export function CustomerVisits({ coming, past, pastTools }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? coming : coming.slice(0, COMING_AT_FIRST);
  const tools =
    shown.length < coming.length ? (
      <button onClick={() => setShowsAll(true)}>{`Show all ${coming.length}`}</button>
    ) : (
      coming.length > 1 && (
        <Tick items={coming} label="Tick all coming">
          Tick all coming
        </Tick>
      )
    );
  return (
    <Selection stops={[...shown, ...past]}>
      <Section title="Today and coming" tools={tools}>
        <Visits visits={shown} empty="Nothing is scheduled." />
      </Section>
      <Section title="Past visits" tools={pastTools}>
        <Visits visits={past} empty="No visit up to this day." />
      </Section>
    </Selection>
  );
}
