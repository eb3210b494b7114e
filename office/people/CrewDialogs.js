import { useState } from 'react';
import { CrewField } from '../actions/CrewField.js';
import { PreviewDialog } from '../actions/PreviewDialog.js';
import { useScheduleWrite } from '../actions/useScheduleWrite.js';
import { useCrews } from '../api/schedule.js';
import { FormDialog } from '../parts/Dialog.js';
import { closeDialog, showDialog } from '../parts/DialogHost.js';
import { Field } from '../parts/Field.js';

/** @import { Crew } from '../../server/forms/schedule.js' */

/**
 * Renames a crew, or without one makes a new crew.
 * @param {{ crew?: Crew }} props
 */
export function CrewNameDialog({ crew }) {
  const [name, setName] = useState(crew?.name ?? '');
  const write = useScheduleWrite(crew ? `/crews/${crew.id}` : '/crews');
  const edited = name !== (crew?.name ?? '');
  return (
    <FormDialog
      title={crew ? `Rename ${crew.name}` : 'Add a crew'}
      action="Save"
      write={write}
      dirty={edited}
      disabled={!edited}
      onSubmit={() => write.mutate({ name })}
      onClose={closeDialog}
    >
      <Field
        label="Name"
        hint="Use the same name in the sheets that you load."
        required
        value={name}
        onChange={({ target }) => setName(target.value)}
      />
    </FormDialog>
  );
}

/** @param {{ crew: Crew }} props */
function MergeDialog({ crew }) {
  const [intoId, setIntoId] = useState('');
  const into = useCrews().data?.crews.find(({ id }) => id === intoId);
  return (
    <PreviewDialog
      title={`Merge ${crew.name} into another crew`}
      action="Merge"
      danger
      path={`/crews/${crew.id}`}
      body={into ? { name: into.name, merge: true } : null}
      missing="Choose the crew that stays."
    >
      <CrewField
        label="Into"
        none="Choose a crew"
        except={crew.id}
        value={intoId}
        onChange={({ target }) => setIntoId(target.value)}
      />
    </PreviewDialog>
  );
}

/** @param {{ crew: Crew, isOnlyCrew: boolean }} props */
export function CrewActions({ crew, isOnlyCrew }) {
  return (
    <div className="actions">
      <button
        className="plain"
        aria-label={`Rename ${crew.name}`}
        onClick={() => showDialog(<CrewNameDialog crew={crew} />)}
      >
        Rename
      </button>
      {!isOnlyCrew && (
        <button
          className="plain"
          aria-label={`Merge ${crew.name}`}
          onClick={() => showDialog(<MergeDialog crew={crew} />)}
        >
          Merge
        </button>
      )}
    </div>
  );
}
