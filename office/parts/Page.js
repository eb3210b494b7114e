import { isOutage } from '../api/request.js';
import { ErrorNotice } from './Notice.js';

/** @import { ReactNode } from 'react' */

/**
 * @param {object} props
 * @param {string} props.title
 * @param {ReactNode} [props.beside] What belongs to the title, such as a choice of day.
 * @param {ReactNode} [props.actions]
 * @param {boolean} [props.narrow]
 * @param {ReactNode} [props.children]
 */
export function Page({ title, beside, actions, narrow = false, children }) {
  return (
    <main className={narrow ? 'narrow' : undefined}>
      <title>{`${title} · Lawn Care Crew`}</title>
      <div className="page-title">
        <h1>{title}</h1>
        {beside}
        {actions && <div className="actions no-print">{actions}</div>}
      </div>
      {children}
    </main>
  );
}

/**
 * A read's data, once there is some. The page's frame reports an outage.
 * @template Data
 * @param {{ read: import('@tanstack/react-query').UseQueryResult<Data>, children: (data: Data) => ReactNode }} props
 */
export function Loaded({ read: { data, error }, children }) {
  if (error && !isOutage(error)) return <ErrorNotice error={error} />;
  if (data !== undefined) return children(data);
  return <Loading />;
}

export const Loading = () => (
  <p role="status" className="empty quiet">
    Loading…
  </p>
);
