/**
 * @param {(key: string, options: Record<string, unknown>) => string} t
 * @param {import('../rules/problems.js').Problem} problem
 */
export const problemText = (t, { code, params, message }) =>
  t(`problems.${code}`, { ...params, defaultValue: '' }) ||
  (message ?? t('problems.unexpected', { detail: code }));
