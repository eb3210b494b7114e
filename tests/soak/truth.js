/** Holds recorded times and statuses against what really happened. */
import assert from 'node:assert/strict';
import { SLOWEST_MS } from '../simulation/radio.js';

/** A quick round trip measures a clock to within this. */
const MEASURED_MS = 100;

/** A change counts as no older than the one before it, so one unknown time can taint the rest. */
const isTimeKnown = (ledger, stop) =>
  stop.changes.every(({ id }) => ledger.get(id)?.isTimeKnown() ?? true);

export function checkTime(world, ledger, work, stop) {
  const tap = ledger.get(work.id);
  const { trueClock } = tap.phone;
  const offMs = Math.abs(Date.parse(work.at) - tap.tappedAt);
  assert.ok(Date.parse(work.at) <= world.clock.now(), 'A time lies in the future');
  if (stop.changes.includes(work) && !isTimeKnown(ledger, stop)) return;

  if (tap.isTimeKnown()) assert.ok(offMs <= MEASURED_MS, `A time is ${offMs} ms off`);
  // A clock of unknown error that has run steadily since the tap is measured by the sending.
  else if (trueClock.isSteadySince(tap.tappedAt)) {
    assert.ok(offMs <= SLOWEST_MS + 1_000, `A time is ${offMs} ms off, on a steady clock`);
  }
}

export function checkStatus({ ledger, wasRestored }, stop, operations) {
  const undone = operations.flatMap((one) => one.completionId ?? one.skipId ?? []);
  const isKnown = isTimeKnown(ledger, stop);
  const changes = stop.changes
    .filter(({ id }) => !undone.includes(id))
    .map((change) => {
      const tap = ledger.get(change.id);
      const time = tap && isKnown ? tap.tappedAt : Date.parse(change.at);
      // A restore may have taken back the move that the crew saw.
      const seen = wasRestored ? undefined : tap?.seen;
      return { status: change.status, time, seen, placement: (seen ?? change).placement };
    })
    .sort((a, b) => a.time - b.time);
  const isTooClose = changes.some(
    (one, n) => n > 0 && one.time - changes[n - 1].time <= 2 * MEASURED_MS,
  );
  if (isKnown && isTooClose) return;

  const since = changes.slice(changes.findLastIndex(({ status }) => status === 'scheduled') + 1);
  const done = since.find(({ status }) => status === 'completed');
  const isSkipped = since.some(({ placement }) => placement === stop.placement);

  assert.equal(
    stop.status,
    done ? 'completed' : isSkipped ? 'skipped' : 'scheduled',
    'The wrong action won',
  );
  if (done?.seen) {
    const where = [done.seen.date, done.seen.crewId];
    assert.deepEqual([stop.date, stop.crewId], where, 'A completion is on the wrong day or crew');
  }
}
