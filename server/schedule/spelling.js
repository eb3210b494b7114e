/** The rules of spelling in use. Their results are stored, so each belongs to a format. */
export {
  searchText,
  spellingKey,
  streetSpelling,
  wordsOf,
} from '../db/migrations/format2/spelling.js';
export { inOtherTowns } from '../db/migrations/format3/towns.js';
