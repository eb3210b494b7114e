/** A job's report as the API's reply. */
import { questionsText, summaryOf } from './planText.js';

/** @import { Report, SheetJob } from './job.js' */

const REMEDIES = {
  rhythm:
    'Write these as in "every 2 weeks on Friday", or answer them in the form field "answers".',
  conflict: 'Send it again with conflict=office or conflict=sheet.',
  similar: 'Send it again with similar=same or similar=new.',
  leftOut: 'Send it again with leftOut=keep or leftOut=cancel.',
};

const STALE = {
  code: 'stalePlan',
  message:
    'Nothing was loaded: the schedule changed after this preview was made. Check the new one.',
};

/**
 * @param {number} status
 * @param {object} body
 */
const reply = (status, body) => ({ status, json: JSON.stringify(body) });

/**
 * @param {SheetJob} job
 * @param {Report} report
 */
export function replyTo({ task }, { plan, ...reading }) {
  const result = { ...reading, ...plan, summary: plan && summaryOf(plan) };
  if (task === 'plan' || plan?.loaded) return reply(200, result);
  if (!plan) {
    const { code, message } = reading.problem ?? {};
    return reply(code === 'conflict' ? 409 : 422, { error: { code, message } });
  }
  const error = plan.stale
    ? STALE
    : { code: 'openQuestions', message: questionsText(plan, REMEDIES) };
  return reply(409, { error, ...result });
}
