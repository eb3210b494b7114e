import { ChevronDown } from 'lucide-react';
import { useEffect, useRef, useState } from 'react';

/**
 * A button that unfolds links and buttons. Any click closes it again.
 * @param {{ label: string, children: import('react').ReactNode }} props
 */
export function Menu({ label, children }) {
  const [open, setOpen] = useState(false);
  const button = useRef(/** @type {HTMLButtonElement | null} */ (null));

  useEffect(() => {
    if (!open) return undefined;
    const stop = new AbortController();
    const { signal } = stop;
    addEventListener(
      'click',
      ({ target }) => button.current?.contains(/** @type {Node} */ (target)) || setOpen(false),
      { signal },
    );
    addEventListener(
      'keydown',
      ({ key }) => {
        if (key !== 'Escape') return;
        setOpen(false);
        button.current?.focus();
      },
      { signal },
    );
    return () => stop.abort();
  }, [open]);

  return (
    <div className="menu">
      <button ref={button} className="plain" aria-expanded={open} onClick={() => setOpen(!open)}>
        {label} <ChevronDown />
      </button>
      {open && <div>{children}</div>}
    </div>
  );
}
