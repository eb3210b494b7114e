/**
 * Random seasons against the real server and a wall calendar. `SEED=n SEASONS=m` plays others.
 * After every step the two must hold the same visits, and each phone the present gate codes.
 */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { withCleanUp } from '../support/withCleanUp.js';
import { day, dayNumberOf, openSeason } from './season.js';
import { LAST_DAY, SeasonModel } from './seasonModel.js';

const SEED = Number(process.env.SEED ?? 1);
const SEASONS = Number(process.env.SEASONS ?? 25);
const CREWS = ['Oak', 'Elm'];
const DAYS_PLAYED = 70;

const pick = (list, n) => list[n % list.length];
const rhythmOf = ({ weekday, every, parity }) => ({
  kind: 'weeks',
  everyWeeks: every,
  weekdays: [weekday + 1],
  inWeekOf: day(parity * 7),
});

class Play {
  model = new SeasonModel();
  planIds = {};
  /** Completions that were tapped without signal. */
  waiting = [];
  /** The latest change, with the calendar as it was before. */
  last = null;
  sheet = null;

  constructor(season) {
    this.season = season;
  }

  /** Every change is sent twice, as after a lost reply. */
  async change(path, body, onCalendar) {
    const headers = { 'idempotency-key': randomUUID() };
    const reply = await this.season.put(path, body, headers);
    assert.deepEqual(await this.season.put(path, body, headers), reply);
    const before = structuredClone(this.model.customers);
    onCalendar(reply);
    this.last = reply.undo && { undo: reply.undo, before };
  }

  customer(n) {
    const name = pick(Object.keys(this.planIds), n);
    return { name, planIds: this.planIds[name] };
  }

  /** One of the next weeks' visits, with the server's stop for it. */
  async visit(n, isWanted = ({ cancelled }) => !cancelled) {
    const { today, visits } = this.model;
    const near = visits.filter(
      ({ visit }) =>
        !visit.done && visit.day >= today - 3 && visit.day < today + 28 && isWanted(visit),
    );
    const alone = near.filter(
      (one) =>
        visits.filter(({ name, visit }) => name === one.name && visit.day === one.visit.day)
          .length === 1,
    );
    const chosen = pick(alone, n);
    if (!chosen) return null;
    const { crews } = await this.season.get(`day?date=${day(chosen.visit.day)}`);
    const stops = crews.flatMap((crew) => [...crew.stops, ...crew.removedStops]);
    return {
      ...chosen,
      stop: stops.find((one) => one.customerName === chosen.name && !one.removed),
    };
  }

  async check() {
    const crewNames = new Map(CREWS.map((name) => [this.season.crews[name], name]));
    const stops = this.season.visits(undefined, 0, LAST_DAY);
    const routes = stops.map((one) =>
      [
        one.customerName,
        dayNumberOf(one.date),
        crewNames.get(one.crewId),
        one.status,
        one.priceCents,
        one.instructions,
        one.accessNotes,
      ].join(' '),
    );
    assert.deepEqual(routes.sort(), this.model.routes);
    assert.equal(new Set(stops.map(({ id }) => id)).size, stops.length);
    for (const crew of CREWS) {
      for (const { customerName, accessNotes } of (await this.season.phone(crew)).stops) {
        assert.equal(accessNotes, this.model.customers[customerName].gate);
      }
    }
  }

  async sendWaiting() {
    for (const { send, name, week, place } of this.waiting.splice(0)) {
      await send();
      this.model.complete(name, this.model.customers[name].visits[week], place);
      this.last = null;
    }
  }
}

/** Each step takes three random numbers. */
const STEPS = {
  async addPlan(play, a, b, c) {
    const name = `Yard${Object.keys(play.planIds).length}`;
    const line = {
      weekday: a % 5,
      every: 1 + (b % 2),
      parity: c % 2,
      crew: pick(CREWS, b >> 1),
      price: 4000,
    };
    const fields = {
      crewId: play.season.crews[line.crew],
      priceCents: line.price,
      accessNotes: `code${a}`,
    };
    play.planIds[name] = await play.season.addPlan(name, rhythmOf(line), fields);
    play.model.add(name, line, fields.accessNotes);
    play.last = null;
  },

  changeDay(play, a, b, c) {
    const { name, planIds } = play.customer(a);
    const from = play.model.today + (b % 20);
    return play.change('plans/change', { planIds, from: day(from), weekdays: [1 + (c % 5)] }, () =>
      play.model.changeRhythm(name, from, { weekday: c % 5 }),
    );
  },

  changeRhythm(play, a, b, c) {
    const { name, planIds } = play.customer(a);
    const from = play.model.today + (b % 20);
    const rhythm = { weekday: c % 5, every: 1 + (c % 2), parity: (c >> 1) % 2 };
    return play.change('plans/change', { planIds, from: day(from), rhythm: rhythmOf(rhythm) }, () =>
      play.model.changeRhythm(name, from, rhythm),
    );
  },

  changeCrew(play, a, b, c) {
    const { name, planIds } = play.customer(a);
    const [from, crew] = [play.model.today + (b % 20), pick(CREWS, c)];
    return play.change(
      'plans/change',
      { planIds, from: day(from), crewId: play.season.crews[crew] },
      () => play.model.write(name, from, () => ({ crew })),
    );
  },

  raisePrices(play, a) {
    const from = play.model.today + (a % 10);
    const planIds = Object.values(play.planIds).flat();
    return play.change('plans/raise-prices', { planIds, from: day(from), addCents: 250 }, () => {
      for (const name of Object.keys(play.planIds))
        play.model.write(name, from, ({ price }) => ({ price: price + 250 }));
    });
  },

  pause(play, a, b, c) {
    const { name, planIds } = play.customer(a);
    const from = play.model.today + (b % 15);
    const to = from + (c % 20);
    return play.change('plans/pause', { planIds, from: day(from), to: day(to) }, () =>
      play.model.write(name, from, (line, n) => ({ paused: line.paused || n <= to })),
    );
  },

  async end(play, a, b) {
    const { name, planIds } = play.customer(a);
    const { today, customers } = play.model;
    if (customers[name].lines[today].ended) return;
    const last = b % 3 === 0 ? null : today + (b % 40);
    await play.change('plans/end', { planIds, lastDay: last === null ? null : day(last) }, () =>
      play.model.write(name, today, (_, n) => ({ ended: last !== null && n > last })),
    );
  },

  async move(play, a, b, c) {
    const chosen = await play.visit(a);
    const to = { day: play.model.today + (b % 12), crew: pick(CREWS, c) };
    if (!chosen || (chosen.visit.day === to.day && chosen.visit.crew === to.crew)) return;
    const form = {
      stopIds: [chosen.stop.id],
      date: day(to.day),
      crewId: play.season.crews[to.crew],
    };
    await play.change('move', form, () => Object.assign(chosen.visit, to, { moved: true }));
  },

  async cancelOrBringBack(play, a) {
    const chosen = await play.visit(a, () => true);
    if (!chosen) return;
    const cancelled = !chosen.visit.cancelled;
    await play.change(cancelled ? 'cancel' : 'bring-back', { stopIds: [chosen.stop.id] }, () =>
      Object.assign(chosen.visit, { cancelled }),
    );
  },

  async editVisit(play, a, b) {
    const chosen = await play.visit(a);
    if (!chosen) return;
    await play.change(
      `stops/${chosen.stop.id}`,
      { instructions: `note${b}` },
      () => (chosen.visit.note = `note${b}`),
    );
  },

  async changeGateCode(play, a, b) {
    const chosen = await play.visit(a);
    if (!chosen) return;
    await play.change(
      `stops/${chosen.stop.id}`,
      { accessNotes: `code${b}`, laterToo: true },
      () => (play.model.customers[chosen.name].gate = `code${b}`),
    );
  },

  pushWeek(play) {
    const { today, visits } = play.model;
    return play.change('push-week', { from: day(today) }, () => {
      for (const { visit } of visits) {
        const isThisWeek =
          visit.day === today || (visit.day > today && visit.day < today - (today % 7) + 5);
        if (!isThisWeek || visit.done || visit.cancelled) continue;
        Object.assign(visit, {
          moved: true,
          day: visit.day + (visit.day % 7 < 4 ? 1 : 7 - (visit.day % 7)),
        });
      }
    });
  },

  async twoAdministrators(play, a) {
    const chosen = await play.visit(a);
    if (!chosen) return;
    const shown = { 'if-match': `${(await play.season.get('crews')).version}` };
    const stopIds = [chosen.stop.id];
    await play.change('cancel', { stopIds }, () => (chosen.visit.cancelled = true));
    await play.season.refuses(
      'move',
      { stopIds, date: day(play.model.today + 1) },
      409,
      /Cancelled/,
      shown,
    );
  },

  async undo(play) {
    if (!play.last) return;
    await play.season.put('undo', play.last.undo);
    play.model.customers = play.last.before;
    play.last = null;
  },

  async download(play) {
    play.sheet = parse(await play.season.get(`schedule.csv?to=${day(play.model.today + 30)}`), {
      bom: true,
      columns: true,
    });
  },

  /** The sheet may be weeks old, and has been sorted. One row at most was edited. */
  async loadSheet(play, a, b) {
    if (!play.sheet?.length) return;
    const chosen = await play.visit(a, ({ cancelled, note }) => !cancelled && !note);
    const row = play.sheet.find((one) => one['Stop ID'] === chosen?.stop.id && !one.Instructions);
    if (row && chosen.visit.day >= play.model.today)
      row.Instructions = chosen.visit.note = `sheet${b}`;
    const csv = stringify(
      play.sheet.toSorted((x, y) => y.Customer.localeCompare(x.Customer)),
      { header: true },
    );
    await play.season.answer('ann', 'PUT', 'office/sheet?leftOut=keep&similar=same', csv, {
      'content-type': 'text/csv',
    });
    play.last = null;
  },

  async work(play, a, b) {
    const chosen = await play.visit(
      a,
      (visit) => !visit.cancelled && visit.day === play.model.today,
    );
    if (!chosen) return;
    const { name, visit, stop } = chosen;
    const phone = await play.season.phone(visit.crew);
    const [week] = Object.entries(play.model.customers[name].visits).find(
      ([, one]) => one === visit,
    );
    const send = phone.tap(
      phone.stops.find(({ id }) => id === stop.id),
      'complete',
    );
    play.waiting.push({ send, name, week, place: { day: visit.day, crew: visit.crew } });
    if (b % 3 === 0) await play.sendWaiting();
  },

  async nextDays(play, a) {
    if (play.model.today >= DAYS_PLAYED) return;
    play.model.today += 1 + (a % 3);
    await play.season.goTo(play.model.today);
    await play.sendWaiting();
    play.last = null;
  },
};

const often = ['nextDays', 'nextDays', 'nextDays', 'work', 'work', 'work', 'undo'];
const number = fc.nat(999);
const steps = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(STEPS), ...often), number, number, number),
  { maxLength: 80, size: 'max' },
);

test('no visit of a random season is doubled, revived or dropped, and finished work stays', async () => {
  const playSeason = (chosen) =>
    withCleanUp(async (t) => {
      const play = new Play(await openSeason(t));
      for (const n of [0, 1, 2]) await STEPS.addPlan(play, n, n, n);
      for (const [name, ...numbers] of chosen) {
        await STEPS[name](play, ...numbers);
        await play.check();
      }
      await play.sendWaiting();
      await play.check();
    });
  await fc.assert(fc.asyncProperty(steps, playSeason), { seed: SEED, numRuns: SEASONS });
});
