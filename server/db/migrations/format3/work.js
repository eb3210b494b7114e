/** Format 3's work. */

/** @type {(db: import('../../database.js').Database) => void} */
export const migrate = () => {};
