import { closestCenter, DndContext, PointerSensor, useSensor, useSensors } from '@dnd-kit/core';
import { SortableContext, useSortable, verticalListSortingStrategy } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import { ArrowDown, ArrowUp, GripVertical } from 'lucide-react';
import { useState } from 'react';
import { StopEntry } from '../stops/StopEntry.js';
import { useRepeatedClick } from './useRepeatedClick.js';
import { useRouteOrder } from './useRouteOrder.js';

/** @import { CrewDay, OfficeStop } from '../../server/forms/schedule.js' */

const DRAG = { activationConstraint: { distance: 4 } };

// The library's own announcements read out ids. The list announces every move by name.
const SILENT = {
  announcements: {
    onDragStart: () => undefined,
    onDragOver: () => undefined,
    onDragEnd: () => undefined,
    onDragCancel: () => undefined,
  },
};

/**
 * @param {object} props
 * @param {OfficeStop} props.stop
 * @param {ReturnType<typeof useRepeatedClick>['onArrow']} props.onArrow
 */
function SortableStop({ stop, onArrow }) {
  const { index, items, listeners, setNodeRef, transform, transition, isDragging } = useSortable({
    id: stop.id,
  });
  const arrows = [
    { by: -1, word: 'earlier', Icon: ArrowUp, atEnd: index === 0 },
    { by: 1, word: 'later', Icon: ArrowDown, atEnd: index === items.length - 1 },
  ];
  const style = {
    transform: CSS.Translate.toString(transform && { ...transform, x: 0 }),
    transition,
  };
  return (
    <StopEntry
      stop={stop}
      station={index + 1}
      item={{ ref: setNodeRef, style, className: isDragging ? 'dragged' : '' }}
    >
      {arrows.map(({ by, word, Icon, atEnd }) => (
        <button
          key={word}
          className="plain icon"
          aria-label={`Move ${stop.customerName} ${word}`}
          title={`Move ${word}`}
          // A disabled button would drop the keyboard's focus.
          aria-disabled={atEnd}
          onClick={(event) => onArrow(event, stop.id, by)}
        >
          <Icon />
        </button>
      ))}
      <span className="grip" title="Drag to reorder" {...listeners}>
        <GripVertical />
      </span>
    </StopEntry>
  );
}

/** @param {{ crew: CrewDay, date: string }} props */
export function SortableRoute({ crew, date }) {
  const { stops, ids, move } = useRouteOrder(crew, date);
  const [movedId, setMovedId] = useState('');
  const moved = ids.indexOf(movedId);

  /** @type {typeof move} */
  function place(id, to) {
    move(id, to);
    setMovedId(id);
  }

  const { onArrow, onClickCapture } = useRepeatedClick((id, by) => place(id, ids.indexOf(id) + by));
  return (
    <DndContext
      sensors={useSensors(useSensor(PointerSensor, DRAG))}
      collisionDetection={closestCenter}
      accessibility={SILENT}
      onDragEnd={({ active, over }) => over && place(`${active.id}`, ids.indexOf(`${over.id}`))}
    >
      <SortableContext items={ids} strategy={verticalListSortingStrategy}>
        <ol className="route" onClickCapture={onClickCapture}>
          {stops.map((stop) => (
            <SortableStop key={stop.id} stop={stop} onArrow={onArrow} />
          ))}
        </ol>
      </SortableContext>
      <p className="unseen" aria-live="polite">
        {moved >= 0 && `${stops[moved].customerName} is stop ${moved + 1} of ${ids.length}.`}
      </p>
    </DndContext>
  );
}
