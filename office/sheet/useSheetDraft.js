/** A sheet on its way in: the owner's choices so far, and the server's plan for them. */
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { localDate } from '../../src/utils/rules/dates.js';
import { useWrite } from '../api/queries.js';
import { hasCode, request } from '../api/request.js';

/**
 * @import { Answers } from '../../server/forms/schedule.js'
 * @import { SheetPlan, SheetPreview } from '../../server/forms/sheet.js'
 */

/**
 * @typedef {object} Choices
 * @property {Record<string, string[]>} columns Column labels by field name.
 * @property {NonNullable<Answers['each']>} answers By question id.
 * @property {'mdy' | 'dmy'} [dates]
 */

const TIMEOUT_MS = 110_000;

/**
 * @param {Blob} file
 * @param {Choices} choices
 * @param {{ preview: 'true' } | { plan: string }} step
 */
async function send(file, { columns, dates, answers }, step) {
  const query = new URLSearchParams({ ...step, today: localDate(Date.now()) });
  if (dates) query.set('dates', dates);
  for (const [field, labels] of Object.entries(columns)) {
    for (const label of labels.length > 0 ? labels : [''])
      query.append('column', `${field}=${label}`);
  }
  const form = new FormData();
  form.set('answers', JSON.stringify(answers));
  form.set('sheet', file);
  const encoded = new Response(form);
  const contentType = encoded.headers.get('content-type') ?? undefined;
  const options = { contentType, timeoutMs: TIMEOUT_MS };
  return request('PUT', `/sheet?${query}`, await encoded.blob(), options);
}

/**
 * @param {Blob} file
 * @param {(loaded: SheetPlan) => void} onLoaded
 */
export function useSheetDraft(file, onLoaded) {
  const [choices, setChoices] = useState(/** @type {Choices} */ ({ columns: {}, answers: {} }));
  const [preview, setPreview] = useState(/** @type {SheetPreview | null} */ (null));
  const planning = useMutation({
    mutationFn: (/** @type {Choices} */ made) => send(file, made, { preview: 'true' }),
    onSuccess: setPreview,
  });

  // One plan at a time, so that a run of answers to a large sheet does not queue up on the server.
  const { mutate: plan, isPending, variables: planned } = planning;
  useEffect(() => {
    if (!isPending && planned !== choices) plan(choices);
  }, [isPending, planned, choices, plan]);

  const planAgain = () => setChoices((made) => ({ ...made }));
  const loading = useWrite((/** @type {string} */ id) => send(file, choices, { plan: id }), {
    onSuccess: onLoaded,
    onError: (error) => hasCode(error, 'stalePlan') && planAgain(),
  });

  return {
    choices,
    preview,
    planError: planning.error,
    isPlanning: isPending || planned !== choices,
    planAgain,
    loading,
    /** @param {Partial<Choices>} change */
    choose(change) {
      loading.reset();
      setChoices((made) => ({ ...made, ...change }));
    },
  };
}
