import { isDiskFull } from '../db/diskFull.js';
import { Refusal, refuse } from '../Refusal.js';

/**
 * @param {import('fastify').FastifyError} error
 * @param {import('fastify').FastifyRequest} request
 * @returns {{ statusCode: number, code: string, message: string, params?: object }}
 */
function describe(error, request) {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const megabytes = request.routeOptions.bodyLimit / 1024 / 1024;
    return new Refusal('tooLarge', `This is over the limit of ${megabytes} MB.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return { statusCode: error.statusCode, code: 'badRequest', message: error.message };
  }
  if (isDiskFull(error)) return refuse('diskFull');
  return refuse(error.code === 'SQLITE_BUSY' ? 'serverBusy' : 'internal');
}

/**
 * Every failure leaves in this one shape, by which the app tells our server from a stranger.
 * @param {import('fastify').FastifyError} error
 * @param {import('fastify').FastifyRequest} request
 * @param {import('fastify').FastifyReply} reply
 */
export function sendError(error, request, reply) {
  const { statusCode, code, message, params } = describe(error, request);
  // A phone that loses signal mid-upload is no fault of the server's.
  if (statusCode >= 500 && !request.socket.destroyed) request.log.error(error);
  return reply
    .code(statusCode)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ error: { code, message, params } });
}
