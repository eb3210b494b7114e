/** Where a route's stops lie, and where their pins go on a map of a given size. */

/**
 * @import { Stop } from './snapshot.js'
 * @typedef {[lng: number, lat: number]} Position
 * @typedef {{ x: number, y: number }} Point
 * @typedef {{ width: number, height: number }} Size
 * @typedef {{ center: Position, zoom: number }} View
 */

// Mapbox's zoom 0 is one tile of this size, which ends short of the poles.
const WORLD_SIZE = 512;
const MAX_LATITUDE = 85;
const STREET_ZOOM = 15;
const RADIANS = Math.PI / 180;

/** The room that a pin takes: a touch target, and a little air. */
export const PIN_ROOM = 48;
const SPREAD_ROUNDS = 500;

/** @param {Stop} stop */
export const hasPosition = ({ lat, lng }) => lat !== null && lng !== null;

/** @param {Stop[]} stops */
export const positionsOf = (stops) =>
  stops.filter(hasPosition).map(({ lng, lat }) => /** @type {Position} */ ([lng, lat]));

/**
 * The places to drive to: two stops in a row at one place are one.
 * @param {Stop[]} stops
 */
export const waypointsOf = (stops) =>
  positionsOf(stops).filter((position, n, all) => `${position}` !== `${all[n - 1]}`);

/**
 * @param {number} value
 * @param {number} reach
 */
const within = (value, reach) => Math.max(-reach, Math.min(reach, value));

/**
 * Web Mercator, in a world that is 1 wide.
 * @param {Position} position
 */
const flatten = ([lng, lat]) => ({
  x: lng / 360,
  y: -Math.asinh(Math.tan(within(lat, MAX_LATITUDE) * RADIANS)) / (2 * Math.PI),
});

/**
 * @param {Point} point
 * @returns {Position}
 */
const unflatten = ({ x, y }) => [x * 360, Math.atan(Math.sinh(-y * 2 * Math.PI)) / RADIANS];

/**
 * Measured from the view's centre.
 * @param {Position} position
 * @param {View} view
 */
export function pointAt(position, { center, zoom }) {
  const [point, origin, scale] = [flatten(position), flatten(center), WORLD_SIZE * 2 ** zoom];
  return { x: (point.x - origin.x) * scale, y: (point.y - origin.y) * scale };
}

/**
 * @param {Point} point
 * @param {View} view
 */
export function positionAt({ x, y }, { center, zoom }) {
  const [origin, scale] = [flatten(center), WORLD_SIZE * 2 ** zoom];
  return unflatten({ x: origin.x + x / scale, y: origin.y + y / scale });
}

/**
 * The closest view that shows every position with room for its pin.
 * @param {Position[]} positions
 * @param {Size} size
 * @returns {View}
 */
export function viewOf(positions, { width, height }, pinRoom = PIN_ROOM) {
  const points = positions.map(flatten);
  const [across, down] = [points.map(({ x }) => x), points.map(({ y }) => y)].map((values) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, span: high - low };
  });
  const margins = pinRoom + PIN_ROOM;
  const scale = Math.min((width - margins) / across.span, (height - margins) / down.span);
  return {
    center: unflatten({ x: across.middle, y: down.middle }),
    zoom: Math.min(STREET_ZOOM, Math.log2(scale / WORLD_SIZE)),
  };
}

/**
 * How tall a map must be for its pins to lie side by side.
 * @param {number} count
 * @param {number} width
 */
export const heightForPins = (count, width) => Math.ceil((count * PIN_ROOM ** 2 * 1.6) / width);

/**
 * Nudges pins apart until each can be read and tapped, and keeps them inside a box around 0, 0.
 * @param {Point[]} points
 * @param {Size} box
 */
export function spread(points, { width, height }, pinRoom = PIN_ROOM) {
  const gapSought = pinRoom + 2;
  const pins = points.map((point) => ({ ...point }));
  for (let round = 0, crowded = true; crowded && round < SPREAD_ROUNDS; round++) {
    crowded = false;
    for (const [n, pin] of pins.entries()) {
      for (let m = 0; m < n; m++) {
        const other = pins[m];
        const gap = Math.hypot(pin.x - other.x, pin.y - other.y);
        if (gap >= pinRoom) continue;
        crowded = true;
        // Without a wobble, pins at one place or along an edge would stay in one row.
        const wobble = Math.sin(n + m + round) / 4;
        const angle = Math.atan2(pin.y - other.y, pin.x - other.x) + wobble;
        const step = (gapSought - gap) / 2;
        nudge(pin, angle, step);
        nudge(other, angle, -step);
      }
    }
  }
  return pins;

  /**
   * @param {Point} pin
   * @param {number} angle
   * @param {number} step
   */
  function nudge(pin, angle, step) {
    pin.x = within(pin.x + Math.cos(angle) * step, (width - gapSought) / 2);
    pin.y = within(pin.y + Math.sin(angle) * step, (height - gapSought) / 2);
  }
}
