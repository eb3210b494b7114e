/**
 * Only what was changed is sent, so that a form left open undoes nobody else's edit.
 * @param {Record<string, unknown>} values
 * @param {Record<string, unknown>} dirtyFields
 */
export const changedOf = (values, dirtyFields) =>
  Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
