import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { valid } from '../Refusal.js';

const faultSchema = z.object({
  path: z.string().startsWith('/api').default('/api'),
  delayMs: z.int().min(0).max(600_000).default(0),
  status: z.int().min(400).max(599).optional(),
});

/**
 * A switch that delays, fails or refuses API calls, for tests and the demo alone.
 * @param {import('fastify').FastifyInstance} app
 */
export function addFaultSwitch(app) {
  let fault = faultSchema.parse({});

  app.put('/faults', async (request) => (fault = valid(faultSchema, request.body)));

  app.addHook('onRequest', async (request, reply) => {
    const { path, delayMs, status } = fault;
    if (!request.url.startsWith(path)) return;
    if (delayMs > 0) await sleep(delayMs, null, { ref: false });
    if (status) {
      const error = { code: 'fault', message: `The fault switch is set to answer ${status}.` };
      return reply.code(status).send({ error });
    }
  });
}
