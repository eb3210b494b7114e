/** Mapbox's settings, and its geocoding. Phones ask it for streets and directions themselves. */
import { z } from 'zod';
import { MAPBOX_HOST } from '../../src/utils/rules/drive.js';
import { Refusal } from '../Refusal.js';

/** @import { Mapbox } from '../../src/utils/rules/drive.js' */

const QUERY_MAX_CHARACTERS = 256;
const QUERY_MAX_WORDS = 20;

/** @param {NodeJS.ProcessEnv} env */
function urlOf(env) {
  const url = z.url({ protocol: /^https?$/ }).safeParse(env.MAPBOX_URL || MAPBOX_HOST);
  if (!url.success) throw new Error(`MAPBOX_URL must be an address such as ${MAPBOX_HOST}.`);
  return url.data.replace(/\/+$/, '');
}

/**
 * Null for a business without Mapbox. Throws on a wrong setting, which stops the server's start.
 * @param {NodeJS.ProcessEnv} env
 * @returns {Mapbox | null}
 */
export function mapboxOf(env) {
  const token = env.MAPBOX_TOKEN?.trim();
  if (!token) return null;
  if (!/^pk\.[\w.-]+$/.test(token)) {
    throw new Error(
      'MAPBOX_TOKEN goes to every phone, so it must be a public token, which starts with "pk.".',
    );
  }
  return { url: urlOf(env), token };
}

/**
 * What the pages' content policy must allow. An installed app keeps its policy, so this holds
 * before there is a token too.
 * @param {NodeJS.ProcessEnv} env
 */
export const mapOrigins = (env) => [new URL(urlOf(env)).origin];

const batchSchema = z.object({ batch: z.array(z.object({ features: z.array(z.unknown()) })) });

// "1 Main St" is in every town, so the town or the postcode must have matched too.
const confidentMatch = z.object({
  properties: z.object({
    coordinates: z.object({
      latitude: z.number().min(-90).max(90),
      longitude: z.number().min(-180).max(180),
    }),
    match_code: z
      .object({
        confidence: z.enum(['exact', 'high']),
        place: z.string().optional(),
        postcode: z.string().optional(),
      })
      .refine(({ place, postcode }) => place === 'matched' || postcode === 'matched'),
  }),
});

/** @param {string} address */
const mayBeAsked = (address) =>
  address.length <= QUERY_MAX_CHARACTERS &&
  (address.match(/[\p{L}\p{N}]+/gu) ?? []).length <= QUERY_MAX_WORDS;

/** @param {number} [status] */
function refusalFor(status) {
  const reason =
    {
      401: 'Mapbox does not accept MAPBOX_TOKEN.',
      403: 'Mapbox does not allow this account or token permanent geocoding.',
      429: 'Mapbox is getting too many requests. Try again in a minute.',
    }[status ?? 0] ?? 'Mapbox gave no usable answer. Try again later.';
  return new Refusal('conflict', reason);
}

/**
 * @param {Mapbox} mapbox
 * @param {string[]} addresses
 * @param {AbortSignal} signal
 */
async function askBatch({ url, token }, addresses, signal) {
  const query = new URLSearchParams({ permanent: 'true', access_token: token });
  const response = await fetch(`${url}/search/geocode/v6/batch?${query}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(
      addresses.map((address) => ({
        // Mapbox refuses a semicolon.
        q: address.replaceAll(';', ','),
        types: ['address'],
        autocomplete: false,
        limit: 1,
      })),
    ),
    signal,
  }).catch(() => null);
  const batch = batchSchema.safeParse(await response?.json().catch(() => null)).data?.batch;
  if (!response?.ok || batch?.length !== addresses.length) throw refusalFor(response?.status);
  return batch;
}

/**
 * Looks addresses up in one billed request, on the terms that allow keeping the answers. The
 * result holds only those of which Mapbox is sure.
 * @param {Mapbox} mapbox
 * @param {string[]} addresses
 * @param {AbortSignal} signal
 */
export async function geocode(mapbox, addresses, signal) {
  const asked = [...new Set(addresses)].filter(mayBeAsked);
  const batch = asked.length > 0 ? await askBatch(mapbox, asked, signal) : [];
  /** @type {Map<string, { lat: number, lng: number }>} */
  const found = new Map();
  for (const [n, { features }] of batch.entries()) {
    const place = confidentMatch.safeParse(features[0]).data?.properties.coordinates;
    if (place) found.set(asked[n], { lat: place.latitude, lng: place.longitude });
  }
  return found;
}
