import { request } from '../api/request.js';
import { tell } from '../parts/Message.js';

/**
 * @param {string} method
 * @param {string} path Of a route that erases an account.
 */
export async function eraseAccount(method, path) {
  const { purged } = await request(method, path);
  tell(
    purged
      ? 'The account is erased.'
      : 'The account is erased. A backup or another program is reading the database, so the name stays in its files until that read ends.',
  );
}
