/**
 * What to call a piece of work that waits on the phone.
 * @param {import('i18next').TFunction} t
 * @param {import('../rules/operationTable.js').Operation} operation
 */
export const operationName = (t, operation) =>
  operation.type === 'photo'
    ? t(`operation.photo.${operation.phase}`)
    : t(`operation.${operation.type}`);
