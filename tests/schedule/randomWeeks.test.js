/**
 * Random sheets, moves, cancellations and late work against the real server. Each visit carries
 * its own label in its instructions, which the matching never reads, so the test knows the truth.
 */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sheetOf } from '../support/business.js';
import { withCleanUp } from '../support/withCleanUp.js';
import { day, idsOf, openSchedule, tap, TUESDAY, yard } from './office.js';

const SEED = Number(process.env.SEED ?? 1);
const WEEKS = Number(process.env.WEEKS ?? 12);
// A sheet's change of day is recognised within three days.
const DAYS = [0, 1, 2, 3];
const CREWS = ['Oak', 'Elm'];
const TASKS = [
  { Services: 'Mow', 'Window start': '08:00' },
  { Services: 'Water', 'Window start': '15:00' },
];
const ROW_CHANGES = ['none', 'none', 'none', 'omit', 'day', 'crew', 'time', 'respell', 'typo'];

const pick = (list, n) => list[n % list.length];
const some = (list, picks) => [...new Set(picks.map((n) => pick(list, n)))].filter(Boolean);
const recordOf = (stop) => [
  stop.status,
  stop.date,
  stop.crewName,
  stop.services,
  stop.instructions,
];

class Week {
  waiting = [];
  /** By stop id: each completion that was tapped, as the phone showed the stop. */
  done = new Map();
  oldSheets = [];
  /** The labels of the visits that were moved, cancelled or worked on outside a sheet. */
  officeTouched = new Set();
  undo = null;
  customers = 0;

  constructor(office) {
    this.office = office;
    this.crewIds = { Oak: office.oak, Elm: office.elm };
    this.phones = { Oak: office.lead, Elm: office.other };
  }

  async read() {
    const days = await Promise.all(DAYS.map(this.office.crewsOn));
    return days.flat().flatMap(({ stops }) => stops);
  }

  /** Answers each question truthfully, one at a time, and applies the plan that it then sees. */
  async load(rows, leftOut) {
    const csv = Buffer.from(sheetOf(rows, TUESDAY));
    const each = {};
    let plan = this.office.plan(csv);
    while (plan.openQuestions > 0) {
      const { id, kind, stop } = plan.questions.find(({ answer }) => !answer);
      assert.ok(!each[id], `the answer to ${id} was not taken`);
      if (kind === 'similar') {
        const label = this.stops.find((one) => one.id === stop.id).instructions;
        each[id] = rows[id.split(':')[1] - 2].Instructions === label ? 'same' : 'new';
      } else each[id] = kind === 'leftOut' ? leftOut : 'office';
      if (each[id] === 'cancel') this.mayVanish.add(stop.id);
      plan = this.office.plan(csv, { each });
    }
    assert.equal(this.office.load(csv, { each }, plan.id).loaded, true);
    const again = this.office.plan(csv);
    assert.deepEqual([again.openQuestions, again.added, again.changed, again.moved], [0, 0, 0, 0]);

    const after = await this.read();
    const passedOver = new Set(plan.leftOutRows.map(({ row }) => row - 2));
    for (const row of rows.filter((_, n) => !passedOver.has(n))) {
      // A row that has not changed leaves its stop where the office has put it, or cancelled.
      const where = [row.Instructions, day(row.day), row.Crew].join();
      const found = after.some(
        (one) => [one.instructions, one.date, one.crewName].join() === where,
      );
      assert.ok(found || this.officeTouched.has(row.Instructions), `no stop for ${where}`);
    }
    for (const { id } of plan.days.flatMap(({ moved }) => moved)) this.mayMove.add(id);
    this.undo = null;
  }

  /** A new customer, with one or two visits. */
  newRows(n) {
    const name = `Yard ${(this.customers += 1)}`;
    return TASKS.slice(0, 1 + (n % 2)).map((task, k) => ({
      ...yard(name, task),
      ...{ day: pick(DAYS, n >> (1 + k)), Crew: pick(CREWS, n >> 4) },
      Instructions: `${name} ${task.Services}`,
    }));
  }

  changedRows(stop, n) {
    const row = {
      ...{ day: DAYS.find((one) => day(one) === stop.date), Crew: stop.crewName },
      ...{ Customer: stop.customerName, Address: stop.streetLine, Instructions: stop.instructions },
      ...{ Services: stop.services[0], 'Window start': stop.windowStart },
    };
    const change = pick(ROW_CHANGES, n);
    if (change === 'omit' || stop.cancelled) return [];
    if (change === 'typo') {
      // An older sheet could now differ in both its name and its day, which is past recognising.
      this.oldSheets = [];
      return [{ ...row, Customer: `${row.Customer}x` }];
    }
    const changes = {
      day: stop.status === 'scheduled' && { day: pick(DAYS, n >> 4) },
      crew: { Crew: pick(CREWS, n >> 4) },
      time: { 'Window start': `${stop.windowStart.slice(0, 3)}30` },
      respell: { Address: row.Address.replace('Rd', 'Road').toUpperCase() },
    };
    return [{ ...row, ...changes[change] }];
  }

  async sheet([first, ...picks]) {
    const before = this.oldSheets;
    const rows = [
      ...this.stops.flatMap((stop, n) => this.changedRows(stop, pick(picks, n) + n)),
      ...this.newRows(first),
    ];
    if (before === this.oldSheets) this.oldSheets.push(rows);
    await this.load(rows, pick(['keep', 'cancel'], first >> 5));
  }

  async oldSheet([n]) {
    if (this.oldSheets.length > 0) await this.load(pick(this.oldSheets, n), 'keep');
  }

  async move([n, ...picks]) {
    const stopIds = idsOf(some(this.stops, picks.slice(0, 3)));
    if (stopIds.length === 0) return;
    for (const id of stopIds) this.mayMove.add(id);
    const to = { date: day(pick([0, ...DAYS], n)), crewId: this.crewIds[pick(CREWS, n >> 3)] };
    this.undo = (await this.office.put('move', { stopIds, ...to })).undo;
  }

  async cancel([n]) {
    const stopIds = idsOf(some(this.stops, [n]));
    if (stopIds.length === 0) return;
    this.mayVanish.add(stopIds[0]);
    this.undo = (await this.office.put('cancel', { stopIds })).undo;
  }

  async takeBack() {
    if (this.undo) await this.office.put('undo', this.undo);
  }

  /** A crew works without signal. Nothing is sent until `signal`. */
  work(picks) {
    const open = this.stops.filter(
      ({ id, date, status }) => date === TUESDAY && status === 'scheduled' && !this.done.has(id),
    );
    for (const [n, stop] of some(open, picks.slice(0, 2)).entries()) {
      const type = pick(['complete', 'complete', 'skip'], picks[n] >> 3);
      if (type === 'complete') this.done.set(stop.id, recordOf({ ...stop, status: 'completed' }));
      this.waiting.push(tap(this.phones[stop.crewName], type, stop));
    }
  }

  async signal() {
    for (const send of this.waiting.splice(0)) await send();
    for (const id of this.done.keys()) this.mayMove.add(id);
  }

  async step(action, picks) {
    this.stops ??= await this.read();
    this.mayVanish = new Set();
    this.mayMove = new Set();
    await this[action](picks);
    const [before, after] = [this.stops, await this.read()];
    this.stops = after;

    const labels = after.filter(({ cancelled }) => !cancelled).map((one) => one.instructions);
    assert.equal(new Set(labels).size, labels.length, `a visit is doubled: ${labels.sort()}`);
    for (const was of before) {
      const now = after.find(({ id }) => id === was.id);
      const label = was.instructions;
      const isSame =
        now && `${recordOf(now)}${now.cancelled}` === `${recordOf(was)}${was.cancelled}`;
      if (!/sheet/i.test(action) && !isSame) this.officeTouched.add(label);
      if (
        was.status === 'completed' ||
        (was.status === 'skipped' && now && !this.mayMove.has(was.id))
      ) {
        assert.deepEqual(now && recordOf(now), recordOf(was), `finished work changed: ${label}`);
      }
      assert.ok(now || this.mayVanish.has(was.id), `${label} vanished unasked`);
      if (now) assert.equal(now.instructions, label, 'a stop became another visit');
    }
    for (const stop of after.filter(({ status }) => status === 'completed')) {
      assert.deepEqual(recordOf(stop), this.done.get(stop.id), `nobody did ${stop.instructions}`);
    }
  }
}

const ACTIONS = [
  'sheet',
  'sheet',
  'oldSheet',
  'move',
  'cancel',
  'takeBack',
  'work',
  'work',
  'signal',
];
const steps = fc.array(
  fc.tuple(fc.constantFrom(...ACTIONS), fc.array(fc.nat(999), { minLength: 8, maxLength: 8 })),
  { minLength: 30, maxLength: 30 },
);

test('no visit is doubled, vanishes unasked, changes once finished, or is completed by nobody', async () => {
  let completions = 0;
  const rows = ['Ash', 'Bay'].flatMap((name) =>
    TASKS.map((task) => yard(name, { ...task, Instructions: `${name} ${task.Services}` })),
  );
  const property = fc.asyncProperty(fc.noBias(steps), (script) =>
    withCleanUp(async (t) => {
      const week = new Week(await openSchedule(t, rows));
      for (const [action, picks] of [...script, ['signal']]) await week.step(action, picks);
      const completed = week.stops.filter(({ status }) => status === 'completed');
      assert.deepEqual(idsOf(completed).sort(), [...week.done.keys()].sort());
      completions += completed.length;
    }),
  );
  await fc.assert(property, { seed: SEED, numRuns: WEEKS, endOnFailure: true });
  assert.ok(completions >= WEEKS);
});
