/** Asks Mapbox Directions for the drive along a route. */
import axios from 'axios';
import { z } from 'zod';

/**
 * @import { Drive, Mapbox } from '../rules/drive.js'
 * @import { Position } from '../rules/geography.js'
 */

const POINTS_PER_REQUEST = 25;
const TIMEOUT_MS = 10_000;

const routeSchema = z.object({
  duration: z.number().nonnegative(),
  distance: z.number().nonnegative(),
  geometry: z.object({ coordinates: z.array(z.tuple([z.number(), z.number()])) }),
});

// Mapbox says under status 200 that no road joins the points.
const replySchema = z.union([
  z.object({ code: z.enum(['NoRoute', 'NoSegment']) }).transform(() => null),
  z.object({ routes: z.array(routeSchema).min(1) }).transform(({ routes }) => routes[0]),
]);

/**
 * Each part starts where the last one ended.
 * @param {Position[]} waypoints
 */
function partsOf(waypoints) {
  const parts = [];
  for (let first = 0; first < waypoints.length - 1; first += POINTS_PER_REQUEST - 1) {
    parts.push(waypoints.slice(first, first + POINTS_PER_REQUEST));
  }
  return parts;
}

/**
 * Null where no road joins the waypoints. Rejects on a refusal, a hang or a strange reply, so
 * that part of a drive is never taken for the whole.
 * @param {Mapbox} mapbox
 * @param {Position[]} waypoints
 * @returns {Promise<Drive | null>}
 */
export async function fetchDrive({ url, token }, waypoints) {
  const routes = await Promise.all(
    partsOf(waypoints).map(async (part) => {
      const path = part.map((position) => position.map((degrees) => degrees.toFixed(6))).join(';');
      const { data } = await axios.get(`${url}/directions/v5/mapbox/driving/${path}`, {
        params: { geometries: 'geojson', overview: 'full', access_token: token },
        timeout: TIMEOUT_MS,
      });
      return replySchema.parse(data);
    }),
  );
  if (!routes.every((route) => route !== null)) return null;
  return {
    seconds: routes.reduce((sum, { duration }) => sum + duration, 0),
    meters: routes.reduce((sum, { distance }) => sum + distance, 0),
    line: routes.flatMap(({ geometry }) => geometry.coordinates),
  };
}
