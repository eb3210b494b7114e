/**
 * WebKit freezes a page that is left, with its IndexedDB transactions still open. Every write of
 * the next page then waits for ever (jakearchibald/idb-keyval#180). Closing the database does not
 * help, and the storage libraries hand out no transactions, so they are noted where they are made.
 * To the outbox, an aborted write is the same as the app being killed.
 */
export function abortTransactionsOnLeaving() {
  /** @type {Set<IDBTransaction>} */
  const open = new Set();
  const begin = IDBDatabase.prototype.transaction;
  /** @param {Parameters<typeof begin>} parameters */
  IDBDatabase.prototype.transaction = function (...parameters) {
    const transaction = begin.apply(this, parameters);
    open.add(transaction);
    for (const end of ['complete', 'abort']) {
      transaction.addEventListener(end, () => open.delete(transaction));
    }
    return transaction;
  };

  addEventListener('pagehide', () => {
    for (const transaction of open) {
      try {
        transaction.abort();
      } catch {
        // It is committing already, which needs nothing more from this page.
      }
    }
  });
}
