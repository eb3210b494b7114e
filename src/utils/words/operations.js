/**
 * What to call a piece of work that waits on the phone.
 * @param {import('i18next').TFunction} t
 * @param {import('../rules/operationTable.js').Operation} operation
 */
export function operationName(t, operation) {
  if (operation.type === 'photo') return t(`operation.photo.${operation.phase}`);
  if (operation.type === 'hours') return t(`operation.hours.${operation.event}`);
  return t(`operation.${operation.type}`);
}
