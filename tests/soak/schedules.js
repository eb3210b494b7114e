/** Random days: what two phones, the office and bad luck do, in what order and how far apart. */
import fc from 'fast-check';
import { FATES } from '../simulation/radio.js';
import { HOUR, MINUTE } from '../simulation/world.js';

export const STOPS_A_DAY = 4;
export const USERS = ['lead', 'member'];

const oneOf = (...values) => fc.constantFrom(...values);
const phone = oneOf(0, 1);
const stop = fc.nat(STOPS_A_DAY - 1);
const who = oneOf(...USERS);
const clockError = oneOf(0, 0, -9 * HOUR, -3 * HOUR, 2 * HOUR, 9 * HOUR);
const path = oneOf('', '/operations', '/previews', '/photos', '/changes', '/auth/refresh');
const pause = fc.oneof(
  { weight: 6, arbitrary: oneOf(0, 4, 20, 70, 130, 400) },
  { weight: 5, arbitrary: oneOf(1_000, 6_000, 15_000) },
  { weight: 1, arbitrary: oneOf(MINUTE, 3 * MINUTE, 16 * MINUTE) },
);

const STEPS = [
  [8, 'complete', { phone, stop }],
  [3, 'completeThenUndo', { phone, stop, afterMs: oneOf(40, 120, 3_000, 9_900, 11_000) }],
  [3, 'skip', { phone, stop }],
  [2, 'unskip', { phone, stop }],
  [4, 'note', { phone, stop }],
  [9, 'photo', { phone, stop, phase: oneOf('before', 'after') }],
  [2, 'removePhoto', { phone, stop }],
  [2, 'setPhase', { phone, stop, phase: oneOf('before', 'after') }],
  [1, 'requestDeletion', { phone }],
  [3, 'foreground', { phone }],
  [2, 'suspend', { phone }],
  [2, 'changeUser', { phone, to: who }],
  [1, 'kill', { phone }],
  [4, 'killAfterWrites', { phone, writes: fc.integer({ min: 1, max: 7 }) }],
  [
    7,
    'failRequests',
    { phone, path, fate: oneOf(...Object.keys(FATES)), times: oneOf(1, 1, 2, 6) },
  ],
  [
    3,
    'loseSignal',
    { phone, fate: oneOf('requestLost', 'requestStalls', 'loginPage'), announced: fc.boolean() },
  ],
  [3, 'regainSignal', { phone, announced: fc.boolean() }],
  [2, 'fillPhone', { phone, forMs: oneOf(100, 7_000, 20 * MINUTE) }],
  [2, 'setClock', { phone, errorMs: clockError }],
  [1, 'fillServer', { forMs: oneOf(300, 7_000, 20 * MINUTE) }],
  [1, 'expireAccessTokens', {}],
  [1, 'revokeSessions', { who }],
  [1, 'setCrew', { who, crew: oneOf('Elm', 'Oak', null) }],
  [1, 'setRole', { who, role: oneOf('lead', 'member') }],
  [1, 'setActive', { who, active: fc.boolean() }],
  [1, 'erase', { really: oneOf(true, false) }],
  [1, 'backUp', {}],
  [1, 'restore', { really: oneOf(true, false), loadAfterMs: oneOf(0, 20_000, 5 * MINUTE) }],
  [3, 'move', { stop, days: oneOf(0, 1), toElm: fc.boolean(), undo: oneOf(false, false, true) }],
  [2, 'cancel', { stop, undo: oneOf(false, false, true) }],
  [2, 'reorder', { stop }],
  [3, 'reopen', { stop }],
  [2, 'loadSheetWithout', { stop }],
];

export const schedules = fc.record({
  // Late starts run across midnight.
  startHour: oneOf(8, 23.7, 23.99),
  clockErrors: fc.tuple(clockError, clockError),
  steps: fc.array(
    fc.oneof(
      ...STEPS.map(([weight, name, fields]) => ({
        weight,
        arbitrary: fc.record(
          { name: fc.constant(name), ...fields, pause },
          { noNullPrototype: true },
        ),
      })),
    ),
    { minLength: 1, maxLength: 60, size: 'max' },
  ),
});
