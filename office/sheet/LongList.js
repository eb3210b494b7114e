import { useState } from 'react';

const PAGE = 25;

/**
 * A list that shows its start, so that a sheet of any size makes a short page.
 * @template Item
 * @param {{ items: Item[], noun: string, children: (item: Item, index: number) => import('react').ReactNode }} props
 */
export function LongList({ items, noun, children }) {
  const [length, setLength] = useState(PAGE);
  const rest = items.length - length;
  return (
    <>
      <ul className="sheet-list">{items.slice(0, length).map(children)}</ul>
      {rest > 0 && (
        <p>
          <button onClick={() => setLength(length + 4 * PAGE)}>
            Show more {noun} ({rest.toLocaleString('en-US')} left)
          </button>
        </p>
      )}
    </>
  );
}
