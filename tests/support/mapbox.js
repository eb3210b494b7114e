/**
 * Stands in for Mapbox on loopback, and refuses what Mapbox is documented to refuse. Its roads,
 * tiles and positions are made up.
 */
import { createHash } from 'node:crypto';
import Fastify from 'fastify';
import sharp from 'sharp';

const TOKEN = 'pk.made-up.token';
const METERS_PER_DEGREE = 111_320;
const METERS_PER_SECOND = 11;
const PROFILES = ['driving', 'driving-traffic', 'walking', 'cycling'];
const TILE_COLORS = {
  'streets-v12': { land: '#f1eee6', road: '#ffffff', park: '#d3e8c4' },
  'dark-v11': { land: '#292929', road: '#454545', park: '#2c352d' },
};

/** Every leg drives east or west, and then north or south. */
export function madeUpRoute(points) {
  const coordinates = [points[0]];
  let distance = 0;
  for (const [lng, lat] of points.slice(1)) {
    const [fromLng, fromLat] = coordinates.at(-1);
    const across = Math.abs(lng - fromLng) * Math.cos((fromLat * Math.PI) / 180);
    distance += (across + Math.abs(lat - fromLat)) * METERS_PER_DEGREE;
    coordinates.push([lng, fromLat], [lng, lat]);
  }
  const geometry = { type: 'LineString', coordinates };
  return { distance, duration: distance / METERS_PER_SECOND, geometry };
}

/** A grid of streets with one park. */
function drawTile({ land, road, park }) {
  const patch = (left, top, width, height, background) => ({
    input: { create: { width, height, channels: 3, background } },
    left,
    top,
  });
  const roads = [80, 336, 592, 848].flatMap((at) => [
    patch(at, 0, 14, 1024, road),
    patch(0, at, 1024, 14, road),
  ]);
  return sharp(patch(0, 0, 1024, 1024, land).input)
    .composite([patch(336, 592, 256, 256, park), ...roads])
    .png()
    .toBuffer();
}

/** A house number and a town make an exact match; "Nowhere" none, and "Vague" a doubtful one. */
function featuresFor(q) {
  if (/nowhere/i.test(q) || !/\d/.test(q)) return [];
  const [north, east] = createHash('sha256').update(q).digest();
  const coordinates = { latitude: 30.2 + north / 2560, longitude: -97.8 + east / 2560 };
  const properties = {
    feature_type: 'address',
    coordinates: { ...coordinates, accuracy: 'rooftop' },
    match_code: {
      address_number: 'matched',
      street: 'matched',
      place: q.includes(',') ? 'matched' : 'inferred',
      postcode: 'inferred',
      confidence: /vague/i.test(q) ? 'medium' : 'exact',
    },
  };
  const geometry = { type: 'Point', coordinates: [coordinates.longitude, coordinates.latitude] };
  return [{ type: 'Feature', geometry, properties }];
}

const invalid = (reply, message) => reply.code(422).send({ code: 'InvalidInput', message });

function directions({ params, query }, reply) {
  if (!PROFILES.includes(params.profile)) return reply.code(404).send({ code: 'ProfileNotFound' });
  const points = params['*'].split(';').map((pair) => pair.split(',').map(Number));
  if (points.length < 2 || points.length > 25) return invalid(reply, 'Give 2 to 25 coordinates.');
  if (!points.every(([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90)) {
    return invalid(reply, 'A coordinate is out of range.');
  }
  const route = madeUpRoute(points);
  // The default is an encoded polyline.
  const geometry = query.geometries === 'geojson' ? route.geometry : '_p~iF~ps|U';
  return { code: 'Ok', routes: [{ ...route, geometry }] };
}

function geocoding({ body }, reply) {
  // The lower of the two limits that Mapbox's reference gives.
  if (!Array.isArray(body) || body.length < 1 || body.length > 50) {
    return invalid(reply, 'Give 1 to 50 queries.');
  }
  const isWrong = ({ q }) =>
    !q || q.length > 256 || q.includes(';') || q.split(/[^\p{L}\p{N}]+/u).length > 20;
  if (body.some(isWrong)) return invalid(reply, 'A query is too long, or holds a semicolon.');
  return { batch: body.map(({ q }) => ({ type: 'FeatureCollection', features: featuresFor(q) })) };
}

const drawnTiles = {};

async function tiles({ params }, reply) {
  const colors = TILE_COLORS[params.style];
  if (!colors) return reply.code(404).send({ message: 'Style not found' });
  return reply.type('image/png').send(await (drawnTiles[params.style] ??= drawTile(colors)));
}

/**
 * `requests` lists what each service was asked. Set `faults[service]` to 'hang', a status, a body
 * to send under 200, or an async function of the request that gives one of those or nothing.
 * `t` is anything with `after(cleanUp)`.
 */
export async function startMapbox(t) {
  const requests = { directions: [], geocoding: [], tiles: [] };
  const faults = {};
  const service = (name, answer) => async (request, reply) => {
    const { params, query, body } = request;
    requests[name].push({ params, query, body });
    reply.header('access-control-allow-origin', '*');
    if (query.access_token !== TOKEN) return reply.code(401).send({ message: 'Invalid token' });
    const fault = faults[name] instanceof Function ? await faults[name](request) : faults[name];
    if (fault === 'hang') return reply.hijack();
    if (Number.isInteger(fault)) return reply.code(fault).send({ message: 'Made to fail' });
    return fault ?? answer(request, reply);
  };

  const app = Fastify({ forceCloseConnections: true });
  app.get('/directions/v5/mapbox/:profile/*', service('directions', directions));
  app.post('/search/geocode/v6/batch', service('geocoding', geocoding));
  app.get('/styles/v1/mapbox/:style/tiles/512/:z/:x/:y', service('tiles', tiles));
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  t.after(() => app.close());
  return { origin, requests, faults, env: { MAPBOX_TOKEN: TOKEN, MAPBOX_URL: origin } };
}
