import { z } from 'zod';
import { valid } from '../Refusal.js';

const idParams = z.object({ id: z.string() });

/**
 * The `:id` in a request's path.
 * @param {import('fastify').FastifyRequest} request
 */
export const idOf = ({ params }) => valid(idParams, params).id;
