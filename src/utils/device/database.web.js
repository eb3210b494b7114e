import { createStore } from 'idb-keyval';

// The first is thrown by a closed connection, and the second by one that was lost while in use.
const CONNECTION_GONE = ['InvalidStateError', 'UnknownError'];

/**
 * By default a browser reports a write before it is on the disk. The library has no option for that,
 * so its own transaction serves only to reach the database.
 * @param {string} databaseName
 * @param {string} storeName
 * @returns {import('idb-keyval').UseStore}
 */
function connect(databaseName, storeName) {
  const store = createStore(databaseName, storeName);
  return (mode, action) =>
    store('readonly', ({ transaction: { db } }) =>
      action(db.transaction(storeName, mode, { durability: 'strict' }).objectStore(storeName)),
    );
}

/**
 * An idb-keyval store that outlives its connection. An iPhone closes the connection behind another
 * app, often without the event that the library waits for. Every action here is a read, a put or a
 * delete, so running one a second time is harmless.
 * @param {string} databaseName
 * @param {string} storeName
 * @returns {import('idb-keyval').UseStore}
 */
export function openStore(databaseName, storeName) {
  let connection = connect(databaseName, storeName);
  return async (mode, action) => {
    const tried = connection;
    try {
      return await tried(mode, action);
    } catch (error) {
      if (!CONNECTION_GONE.includes(/** @type {Error | null} */ (error)?.name ?? '')) throw error;
      // Actions that failed together share one new connection, which keeps them in their order.
      if (connection === tried) connection = connect(databaseName, storeName);
      return connection(mode, action);
    }
  };
}
