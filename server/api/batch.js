import { z } from 'zod';
import { RECORDS_PER_REQUEST } from '../../src/utils/rules/limits.js';
import { timestampSchema } from '../../src/utils/rules/forms.js';

// Room for a full batch of the longest notes.
export const BATCH_MAX_BYTES = 2 * 1024 * 1024;

/** Only the ids are checked here, so that one bad operation is refused alone. */
export const batchSchema = z.object({
  sentAt: timestampSchema.optional(),
  operations: z
    .array(z.looseObject({ id: z.string().max(64) }))
    .max(RECORDS_PER_REQUEST, `Send at most ${RECORDS_PER_REQUEST} operations at a time`),
});
