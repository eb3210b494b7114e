/** Shortening routes: the search runs first, and its answers are then saved as one change. */
import { settingsOf } from '../../db/settings.js';
import { miles } from '../../forms/routes.js';
import { Refusal } from '../../Refusal.js';
import { hasPosition, metersBetween } from '../../routing/distance.js';
import { metersOf } from '../../routing/order.js';
import { dayInWords, daysAfter, officeToday, requireComingDay } from '../calendar.js';
import { orderDays } from '../changes.js';
import { save } from '../edits.js';
import { scheduleVersion } from '../history.js';
import { standingFrom, standingOrder, withOthersInPlace } from '../orders.js';
import { perform } from '../perform.js';
import { routesToShorten, WEEKS_WEIGHED } from '../routesToShorten.js';
import { weekdayKey } from '../slots.js';
import { counted } from '../../forms/english.js';
import { namesIn, slotInWords } from '../wording.js';
import { crewById } from './choices.js';
import { weekdaysInWords } from './order.js';

/**
 * @import { z } from 'zod'
 * @import { Business } from '../../db/business.js'
 * @import { shortenForm, ShortenedRoute } from '../../forms/routes.js'
 * @import { Answer, routeSearcher } from '../../routing/inWorker.js'
 * @import { Office } from '../edits.js'
 * @import { Asked, Result } from '../perform.js'
 * @import { Member, RouteToShorten, StopInHand } from '../routesToShorten.js'
 * @typedef {ReturnType<typeof withAnswer>} Answered
 */

/** Under nginx's 60 s. */
const TIME_LIMIT_MS = 50_000;
/** No crew drives this far for one lawn, so the position is more likely a slip. */
const FAR_METERS = 100_000;
const NAMED_AT_MOST = 8;

/** @param {number[]} numbers */
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/**
 * @param {RouteToShorten} route
 * @param {Answer} answer
 */
function withAnswer(route, answer) {
  const { members, free, question } = route;
  const { shop } = question;
  const moved = answer.order.map((index) => free[index]).reverse();
  const found = members.map((one) => (free.includes(one) && moved.pop()) || one);
  const weeks = question.weeks.slice(0, WEEKS_WEIGHED).map((week) => {
    const resting = new Set(free.filter((_, index) => !week.includes(index)));
    return (/** @type {Member[]} */ order) => order.filter((one) => !resting.has(one));
  });
  /** @param {Member[]} order */
  const metersAWeek = (order) =>
    Math.round(sum(weeks.map((visited) => metersOf(visited(order), { shop }))) / weeks.length);

  // Between stops that were finished out of turn, a shorter rest can make the whole line longer.
  const order = metersAWeek(found) > metersAWeek(members) ? members : found;
  return {
    ...route,
    order,
    isChanged: order.some((one, n) => one !== members[n]),
    late: answer.late.map((index) => free[index]),
    metersBefore: metersAWeek(members),
    meters: metersAWeek(order),
    firstWeek: { before: weeks[0](members), after: weeks[0](order) },
  };
}

/** @param {Member[]} members */
function farFromTheRest(members) {
  const placed = members.filter((one) => hasPosition(one));
  /** @param {'lat' | 'lng'} axis */
  const median = (axis) =>
    placed.map((one) => Number(one[axis])).sort((a, b) => a - b)[placed.length >> 1];
  const middle = { lat: median('lat'), lng: median('lng') };
  return placed.filter((one) => metersBetween(one, middle) > FAR_METERS);
}

/** @param {Answered[]} routes */
function warningsAbout(routes) {
  /** @type {(words: string, pick: (route: Answered) => string[]) => string[]} */
  const naming = (words, pick) => {
    const names = [...new Set(routes.flatMap(pick))];
    const more = names.length > NAMED_AT_MOST ? `; and ${names.length - NAMED_AT_MOST} more` : '';
    const list = names.slice(0, NAMED_AT_MOST).join('; ') + more;
    return list ? [`${words}: ${list.replace(/\.?$/, '.')}`] : [];
  };
  /** @param {Member} member */
  const nameOf = ({ customerName }) => customerName;
  return [
    ...naming(
      'These time windows cannot be met without a longer drive or missing another',
      ({ late }) => late.map((one) => `${nameOf(one)} (by ${one.windowEnd})`),
    ),
    ...naming('These have no position, so they were not fitted in', ({ free }) =>
      free.filter((one) => !hasPosition(one)).map(nameOf),
    ),
    ...naming('These lie far from the rest of their route, so check the position', (route) => {
      const { shop } = route.question;
      const home = shop ? [{ ...shop, id: '', customerName: 'the shop' }] : [];
      return farFromTheRest([...route.members, ...home]).map(nameOf);
    }),
  ];
}

/**
 * @param {Office} office
 * @param {Answered[]} routes
 */
function saveOrders(office, routes) {
  const { business } = office;
  /** @param {Answered} route */
  const idsOf = ({ order }) => order.map(({ id }) => id);
  const standing = routes.filter(({ everyWeek, isChanged }) => everyWeek && isChanged);
  save(
    office,
    'order',
    standing.flatMap((route) =>
      standingFrom(
        business,
        route,
        withOthersInPlace(idsOf(route), standingOrder(business, route)),
      ),
    ),
  );
  // A day that was best as it stood must not follow its new standing order.
  const reordered = new Set(standing.map(weekdayKey));
  const days = routes.filter(
    (route) => !route.everyWeek && (route.isChanged || reordered.has(weekdayKey(route))),
  );
  orderDays(
    office,
    days.map((route) => ({ crewId: route.crewId, date: route.date, stopIds: idsOf(route) })),
  );
}

/**
 * @param {Office} office
 * @param {z.output<typeof shortenForm>} form
 * @param {Answered[]} routes
 * @returns {Result & { routes: ShortenedRoute[], shop: unknown }}
 */
function shortenRoutes(office, { date, scope }, routes) {
  saveOrders(office, routes);
  const names = namesIn(office.business);
  /** @param {Answered} route */
  const nameOf = (route) => (route.everyWeek ? weekdaysInWords : slotInWords)(names.slot(route));

  // The figures are those of one week: the standing orders, and the days that have none.
  const standing = routes.filter(({ everyWeek }) => everyWeek);
  const changed = routes.filter(({ isChanged }) => isChanged);
  const usual = standing.some(({ isChanged }) => isChanged)
    ? standing
    : changed.filter((route) => route.date < daysAfter(changed[0].date, 7));
  const shown = usual.length > 0 ? usual : routes.filter((one) => one.everyWeek || scope === 'day');
  const reply = {
    shop: settingsOf(office.business).shop,
    warnings: warningsAbout(routes),
    routes: shown.map((route) => {
      const { before, after } = route.firstWeek;
      const stops = after.flatMap((one, n) => {
        const { id, customerName } = one;
        const numbers = { number: n + 1, numberBefore: before.indexOf(one) + 1 };
        return hasPosition(one) ? { id, customerName, lat: one.lat, lng: one.lng, ...numbers } : [];
      });
      return { name: nameOf(route), metersBefore: route.metersBefore, meters: route.meters, stops };
    }),
  };
  if (changed.length === 0) return reply;

  const [was, is] = [
    sum(shown.map(({ metersBefore }) => metersBefore)),
    sum(shown.map(({ meters }) => meters)),
  ];
  const main = shown.filter(({ isChanged }) => isChanged);
  const which = main.length === 1 ? nameOf(main[0]) : counted(main.length, 'route');
  const isWeekly = main[0].everyWeek;
  const when = isWeekly
    ? `, every week from ${dayInWords(date)}`
    : scope === 'day' && main.length > 1
      ? ` on ${dayInWords(date)}`
      : '';
  const others = changed.length - main.length;
  const also =
    others > 0
      ? `. Days with extra stops or an order of their own are shortened by themselves: ${others}`
      : '';
  const saved = `${miles(was)} to ${miles(is)}${isWeekly ? ' a week' : ''}`;
  return {
    ...reply,
    did: ['shorten', 'Shortened', `${which}${when}: from ${saved}, in straight lines${also}`],
  };
}

/**
 * The search holds no lock, so the routes are read again after it, and any that have changed
 * meanwhile are searched again.
 * @param {Business} business
 * @param {Asked} asked
 * @param {z.output<typeof shortenForm>} form
 * @param {{ searcher: ReturnType<typeof routeSearcher>, stopInHand: StopInHand }} helpers
 */
export async function shorten(business, asked, form, { searcher, stopInHand }) {
  const today = officeToday(business, asked.today);
  requireComingDay(form.date, today);
  if (form.crewId) crewById(business, form.crewId);
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);

  while (!signal.aborted) {
    const { routes, version } = business.db.reading(() => ({
      routes: routesToShorten(business, { ...form, today }, stopInHand),
      version: scheduleVersion(business),
    }));
    const questions = routes.map(({ question }) => question);
    const answers = searcher.answersTo(questions);
    if (answers) {
      const answered = routes.map((route, n) => withAnswer(route, answers[n]));
      return perform(business, asked, (office) => {
        // Only another process, such as a sheet's load, can have come between.
        if (scheduleVersion(business) === version) return shortenRoutes(office, form, answered);
        throw new Refusal('conflict', 'The routes have just changed. Try again.');
      });
    }
    await searcher.search(questions, signal);
  }
  throw new Refusal(
    'conflict',
    'That is too many routes to shorten in one go. Try again to go on, or choose one crew.',
  );
}
