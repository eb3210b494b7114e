import { messageOf } from '../../server/forms/english.js';

/** @param {{ tone?: 'done' | 'caution' | 'danger', children: import('react').ReactNode }} props */
export function Notice({ tone, children }) {
  return (
    <div role={tone === 'danger' ? 'alert' : 'status'} className={`notice ${tone ?? ''}`}>
      {children}
    </div>
  );
}

/**
 * Shows nothing while there is no error.
 * @param {{ error: unknown }} props
 */
export function ErrorNotice({ error }) {
  return error ? <Notice tone="danger">{messageOf(error)}</Notice> : null;
}
