import { z } from 'zod';
import { JOB_FIELD_NAMES } from '../../server/forms/fields.js';
import { editStopForm } from '../../server/forms/schedule.js';
import { useRead } from '../api/queries.js';
import { shortDate } from '../dates.js';
import { ChangeDialog } from '../forms/ChangeDialog.js';
import { ChangedSince } from '../forms/ChangedSince.js';
import { Question } from '../forms/fields.js';
import { AccessNotesField, JobFields, PriceField } from '../forms/JobFields.js';
import { fieldsIn, textsOf } from '../forms/typed.js';
import { useCheckedForm } from '../forms/useCheckedForm.js';

/** @import { CrewDay, OfficeStop } from '../../server/forms/schedule.js' */

const NAMES = [...JOB_FIELD_NAMES, 'accessNotes'];

// Neither answer is safe to assume: a new gate code is for good, and an extra service for one day.
const schema = editStopForm.safeExtend({
  laterToo: /** @type {any} */ (z.boolean('Choose which visits this is for.')),
});

/** @param {{ stop: OfficeStop }} props */
export function EditStopDialog({ stop }) {
  const isFinished = stop.status !== 'scheduled';
  const checked = useCheckedForm(
    schema,
    { ...textsOf(NAMES, stop), laterToo: isFinished ? false : null },
    ({ laterToo }, changed) => ({ ...fieldsIn(changed), laterToo }),
  );
  /** @type {import('@tanstack/react-query').UseQueryResult<{ crews: CrewDay[] }>} */
  const day = useRead(`/day?date=${stop.date}`);
  const now = day.data?.crews.flatMap(({ stops }) => stops).find(({ id }) => id === stop.id);

  return (
    <ChangeDialog
      title={`Edit ${stop.customerName}, ${shortDate(stop.date)}`}
      action="Save"
      path={`/stops/${stop.id}`}
      wide={!isFinished}
      checked={checked}
      news={<ChangedSince names={NAMES} shown={stop} now={now} />}
    >
      {isFinished ? (
        <>
          <p>{`This visit is ${stop.status}, so only its price can be corrected.`}</p>
          <PriceField />
        </>
      ) : (
        <>
          <JobFields />
          <AccessNotesField />
          <Question
            name="laterToo"
            label="Which visits"
            answers={[
              [false, 'This visit only'],
              [true, 'This and later visits'],
            ]}
          />
        </>
      )}
    </ChangeDialog>
  );
}
