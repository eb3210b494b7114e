/** A sheet on its way in: the owner's choices so far, and the server's preview for them. */
import { useMutation } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { useEffect, useState } from 'react';
import { useWrite } from '../api/queries.js';
import { hasCode, request } from '../api/request.js';

/** @import { SheetLoad, SheetPreview } from '../../server/forms/sheet.js' */

/**
 * @typedef {object} Choices
 * @property {Record<string, string[]>} columns Column labels by field name.
 * @property {Record<string, string>} answers By question id.
 * @property {'mdy' | 'dmy'} [dates]
 * @property {number} [headerRow]
 * @property {string} [start] A list's first day. It is empty while the owner is typing it.
 * @property {string} [crew] For a list's rows that name none.
 */

const TIMEOUT_MS = 110_000;

/**
 * @param {Blob} file
 * @param {Choices} choices
 * @param {{ preview: 'true' } | { plan: string }} step
 * @param {string} [key] The same for each try of one load, so that it happens once.
 */
async function send(file, { columns, answers, ...others }, step, key) {
  const query = new URLSearchParams(step);
  for (const [name, value] of Object.entries(others)) if (value) query.set(name, String(value));
  for (const [field, labels] of Object.entries(columns)) {
    for (const label of labels.length > 0 ? labels : [''])
      query.append('column', `${field}=${label}`);
  }
  const form = new FormData();
  form.set('answers', JSON.stringify(answers));
  form.set('sheet', file);
  const encoded = new Response(form);
  const contentType = encoded.headers.get('content-type') ?? undefined;
  const headers = key ? { 'idempotency-key': key } : undefined;
  const options = { contentType, timeoutMs: TIMEOUT_MS, writes: Boolean(key), headers };
  return request('PUT', `/sheet?${query}`, await encoded.blob(), options);
}

/**
 * @param {Blob} file
 * @param {(loaded: SheetLoad) => void} onLoaded
 */
export function useSheetDraft(file, onLoaded) {
  const [choices, setChoices] = useState(/** @type {Choices} */ ({ columns: {}, answers: {} }));
  const [preview, setPreview] = useState(/** @type {SheetPreview | null} */ (null));
  const [key, setKey] = useState('');
  const planning = useMutation({
    mutationFn: (/** @type {Choices} */ made) => send(file, made, { preview: 'true' }),
    onSuccess(reply) {
      setPreview(reply);
      setKey(nanoid());
    },
  });

  // One preview at a time, so that a run of answers to a large sheet does not queue up on the server.
  const { mutate: plan, isPending, variables: planned } = planning;
  useEffect(() => {
    if (!isPending && planned !== choices) plan(choices);
  }, [isPending, planned, choices, plan]);

  const planAgain = () => setChoices((made) => ({ ...made }));
  const loading = useWrite((/** @type {string} */ id) => send(file, choices, { plan: id }, key), {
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
