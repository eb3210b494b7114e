/** Format 3's accounts. */

/** @type {(db: import('../../database.js').Database) => void} */
export const migrate = () => {};
