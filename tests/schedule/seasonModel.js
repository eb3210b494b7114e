/**
 * A season as an owner would keep it on a wall calendar, sharing no code with the server. Days
 * count from a Monday. Each customer has a line for every day, and at most one visit a week.
 */
export const LAST_DAY = 20 * 7 - 1;

const weekOf = (day) => Math.floor(day / 7);
const daysOfWeek = (week) => Array.from({ length: 7 }, (_, n) => week * 7 + n);
const falls = ({ weekday, every, parity }, day) =>
  day % 7 === weekday && weekOf(day) % every === parity % every;
const isOff = ({ unborn, paused, ended }) => Boolean(unborn || paused || ended);

export class SeasonModel {
  today = 0;
  /** By name: `gate`, the `lines` by day, and the `visits` by week. */
  customers = {};

  add(name, line, gate) {
    const lines = Array.from({ length: LAST_DAY + 1 }, (_, day) => ({
      ...line,
      unborn: day < this.today,
    }));
    this.customers[name] = { gate, lines, visits: {} };
    this.write(name, 0, () => ({}));
  }

  dueIn(lines, week) {
    return daysOfWeek(week).find((day) => falls(lines[day], day) && !isOff(lines[day]));
  }

  /** Rewrites a customer's lines from a day on, and then the visits that follow them. */
  write(name, from, change) {
    const customer = this.customers[name];
    const old = customer.lines;
    const lines = old.map((line, day) => (day >= from ? { ...line, ...change(line, day) } : line));
    customer.lines = lines;

    for (let week = weekOf(this.today) - 1; week <= weekOf(LAST_DAY); week += 1) {
      const due = week < 0 ? undefined : this.dueIn(lines, week);
      const visit = customer.visits[week];
      if (!visit) {
        if (due >= this.today)
          customer.visits[week] = { due, day: due, crew: lines[due].crew, note: '' };
      } else if (!visit.done && visit.day >= this.today && !visit.moved) {
        if (due === undefined && (!visit.note || visit.cancelled)) visit.gone = true;
        else if (due >= this.today)
          Object.assign(visit, { day: due, crew: lines[due].crew, gone: false });
      }
    }
    for (const [week, visit] of Object.entries(customer.visits)) {
      const isAskedFor =
        visit.moved || (visit.note && !visit.cancelled && this.dueIn(lines, week) === undefined);
      // One that was moved to a day off goes and comes with the day that it was due.
      const day = isOff(lines[visit.day]) && isOff(old[visit.day]) ? visit.due : visit.day;
      visit.due = this.dueIn(lines, week) ?? visit.due;
      if (!isAskedFor || visit.done || visit.day < this.today) continue;
      if (isOff(lines[day]) !== isOff(old[day])) visit.gone = isOff(lines[day]);
    }
  }

  /** The week that has begun keeps its visit, if either the old day or the new has passed. */
  changeRhythm(name, from, change) {
    const { lines } = this.customers[name];
    const week = weekOf(from);
    const hasPassed = daysOfWeek(week).some(
      (day) =>
        day < from &&
        ((falls(lines[from], day) && !lines[day].unborn) ||
          falls({ ...lines[from], ...change }, day)),
    );
    this.write(name, (hasPassed ? week + 1 : week) * 7, () => change);
  }

  /** Every visit that the office can see, with its customer's name. */
  get visits() {
    return Object.entries(this.customers).flatMap(([name, { visits }]) =>
      Object.values(visits)
        .filter(({ gone, done }) => done || !gone)
        .map((visit) => ({ name, visit })),
    );
  }

  complete(name, visit, { day, crew }) {
    if (!visit.done)
      Object.assign(visit, { day, crew, done: { price: this.customers[name].lines[day].price } });
  }

  /** What the routes must hold. */
  get routes() {
    return this.visits
      .filter(({ visit }) => visit.done || !visit.cancelled)
      .map(({ name, visit: { day, crew, note, done } }) => {
        const { gate, lines } = this.customers[name];
        return [
          name,
          day,
          crew,
          done ? 'completed' : 'scheduled',
          (done ?? lines[day]).price,
          note,
          gate,
        ].join(' ');
      })
      .sort();
  }
}
