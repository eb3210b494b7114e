// SQLite reports a quota, or no room for its log's index, as an I/O error.
const CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_WRITE', 'SQLITE_IOERR_SHMSIZE'];

/** @param {unknown} error */
export const isDiskFull = (error) =>
  error instanceof Error && 'code' in error && CODES.includes(`${error.code}`);
