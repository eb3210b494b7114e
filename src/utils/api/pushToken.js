import { z } from 'zod';

const replySchema = z.object({ enabled: z.boolean() });

/**
 * Ties this phone's Firebase token to its session, with which it ends.
 * @param {(schema: typeof replySchema, request: { method: string, url: string, data: object }) =>
 *   Promise<unknown>} call An authorised call.
 * @param {string} token
 */
export const registerPushToken = (call, token) =>
  call(replySchema, { method: 'PUT', url: '/push-token', data: { token } });
