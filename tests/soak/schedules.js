/** Random days: what two phones, the office and bad luck do, in what order and how far apart. */
import fc from 'fast-check';
import { HOURS_EVENTS } from '../../src/utils/rules/hours.js';
import { FATES } from '../simulation/radio.js';
import { HOUR, MINUTE } from '../simulation/world.js';
import { USERS } from './morning.js';

const oneOf = (...values) => fc.constantFrom(...values);
const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const record = (fields) => fc.record(fields, { noNullPrototype: true });

const phone = oneOf(0, 1);
/** Picks one of the stops, or plans, that there are at the time. */
const stop = fc.nat(3);
/** Where a crew taps: mostly on today's route, else on a stop that has left it or was yesterday's. */
const onStop = { phone, stop, isOffRoute: oneOf(false, false, false, true) };
const who = oneOf(...USERS);
const maybe = fc.boolean();
const undo = oneOf(false, false, true);
const fromDay = oneOf(0, 1);
const phase = oneOf('before', 'after');
const clockError = oneOf(0, 0, -9 * HOUR, -3 * HOUR, 2 * HOUR, 9 * HOUR);
const path = oneOf(
  ...['', '/operations', '/previews', '/photos', '/changes', '/auth/refresh', '/copies', '/time'],
);
const pause = weighted([6, oneOf(0, 4, 20, 70, 130, 400)], [5, oneOf(1_000, 6_000, 15_000)]);

const STEPS = [
  [9, 'complete', onStop],
  [3, 'completeThenUndo', { ...onStop, afterMs: oneOf(40, 120, 3_000, 9_900, 11_000) }],
  [4, 'skip', onStop],
  [2, 'unskip', onStop],
  [4, 'note', { ...onStop, pinned: maybe }],
  [2, 'unpin', onStop],
  [2, 'extra', onStop],
  [2, 'removeExtra', onStop],
  [3, 'hours', { phone, event: oneOf('start', ...HOURS_EVENTS), forCrew: maybe }],
  [9, 'photo', { ...onStop, phase }],
  [2, 'removePhoto', onStop],
  [2, 'setPhase', { ...onStop, phase }],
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
    { phone, fate: oneOf('requestLost', 'requestStalls', 'loginPage'), announced: maybe },
  ],
  [3, 'regainSignal', { phone, announced: maybe }],
  [2, 'fillPhone', { phone, forMs: oneOf(100, 7_000, 20 * MINUTE) }],
  [2, 'setClock', { phone, errorMs: clockError }],
  [1, 'setClockWhileClosed', { phone, errorMs: clockError, isKilled: maybe }],
  [1, 'wait', { forMs: oneOf(MINUTE, MINUTE, 3 * MINUTE, 3 * MINUTE, 16 * MINUTE) }],
  [3, 'pocketPhones', { forMs: oneOf(MINUTE, 3 * MINUTE, 16 * MINUTE, 16 * MINUTE, 17 * HOUR) }],

  [1, 'fillServer', { forMs: oneOf(300, 7_000, 20 * MINUTE) }],
  [1, 'expireAccessTokens', {}],
  [1, 'revokeSessions', { who }],
  [1, 'setCrew', { who, crew: oneOf('Elm', 'Oak', null) }],
  [1, 'setRole', { who, role: oneOf('lead', 'member') }],
  [1, 'setActive', { who, active: maybe }],
  [1, 'erase', { who: oneOf(null, null, 'member', 'hire') }],
  [1, 'backUp', {}],
  [
    2,
    'restore',
    { redoAfterMs: oneOf(0, 20_000, 5 * MINUTE), loadsSheet: maybe, isEarlier: maybe },
  ],
  [1, 'placeWork', { stop }],

  [3, 'move', { stop, days: oneOf(0, 1), toElm: maybe, undo }],
  [2, 'cancel', { stop, undo }],
  [1, 'addStop', { undo }],
  [1, 'pushWeek', { undo }],
  [1, 'reorder', { stop }],
  [3, 'reopen', { stop }],
  [1, 'markComplete', { stop }],
  [1, 'erasePhoto', { stop }],
  [1, 'changeGateCode', { stop }],
  [1, 'loadSheetWithout', { stop }],
  [2, 'changePlan', { stop, fromDay, change: oneOf('services', 'crew', 'weekday'), undo }],
  [1, 'pausePlan', { stop, fromDay, undo }],
  [1, 'resumePlan', { stop }],
];

export const schedules = record({
  // Late starts run across midnight.
  startHour: oneOf(8, 23.7, 23.99),
  // With one day kept, phones let their copies go. With more, last night's can still be restored.
  daysKept: oneOf(1, 1, 7),
  secondUser: oneOf('member', 'hire'),
  clockErrors: fc.tuple(clockError, clockError),
  steps: fc.array(
    weighted(
      ...STEPS.map(([weight, name, fields]) => [
        weight,
        record({ name: fc.constant(name), ...fields, pause }),
      ]),
    ),
    { minLength: 1, maxLength: 60, size: 'max' },
  ),
});
