/** Which plan each row of a customer list is. */
import { grouped, known } from '../../db/bulk.js';
import { rhythmInWords } from '../../forms/rhythm.js';
import { termsOn } from '../../schedule/occurrences.js';
import { propertiesWithIds } from '../../schedule/properties.js';
import { placeInWords } from '../../schedule/wording.js';
import { optionsOf } from './Draft.js';
import { byJob, earlierSheets, pairUp } from './lines.js';
import { shareNameOrStreet } from './findCustomers.js';
import { agree, shareAService } from './threeWay.js';

/**
 * @import { Plan } from '../../forms/schedule.js'
 * @import { Remembered, Said } from '../memory.js'
 * @import { Draft } from './Draft.js'
 * @import { Line } from './lines.js'
 * @typedef {Line & { plan?: Plan, isUndecided?: boolean }} PlanLine
 */

const SAME_OR_NEW = optionsOf({ same: 'The same plan', new: 'A new plan' });

/** @type {((one: Said, other: Said) => boolean)[]} */
const LIKENESSES = [
  (a, b) => agree(a, b, ['services', 'rhythm']),
  (a, b) => agree(a, b, ['services']),
  shareAService,
];

/**
 * Gives each line its plan and its base, if it has them.
 * @param {Draft} draft
 * @param {PlanLine[]} lines
 * @param {{ plans: Map<string, Plan>, memory: Map<string, Remembered>, start: string }} present
 */
export function findPlans(draft, lines, { plans, memory, start }) {
  /** @type {Map<string, PlanLine>} */
  const pairs = new Map();
  const running = [...plans.values()].filter(({ lastDay }) => (lastDay ?? start) >= start);
  /** @type {[(line: PlanLine) => string, (plan: Plan) => string]} */
  const byCustomer = [({ property }) => property?.id ?? '', ({ propertyId }) => propertyId];
  const remembered = [...plans.values()].filter(({ id }) => memory.has(id));
  const asSaid = byJob(LIKENESSES, (/** @type {Plan} */ { id }) => memory.get(id)?.said ?? {});
  const asItIs = byJob(LIKENESSES, (/** @type {Plan} */ plan) => termsOn(plan, start));
  pairUp(pairs, lines, remembered, byCustomer, asSaid);
  pairUp(pairs, lines, running, byCustomer, asItIs);

  const paired = new Set(pairs.values());
  const free = running.filter(({ id }) => !pairs.has(id));
  const properties = propertiesWithIds(
    draft.business,
    free.map(({ propertyId }) => propertyId),
  );
  /** @param {Plan} plan */
  function inWords(plan) {
    const { services, rhythm } = termsOn(plan, start);
    const customer = placeInWords(known(properties, plan.propertyId));
    return [customer, services.join(' and '), rhythmInWords(rhythm)].filter(Boolean).join(', ');
  }
  const freeAt = grouped(free, ({ propertyId }) => propertyId);
  const listed = free.filter(({ id }) => memory.has(id));
  for (const line of lines.filter((one) => !paired.has(one) && one.row.rhythm)) {
    const { row, key, property } = line;
    const plan = property
      ? freeAt.get(property.id)?.find(({ id }) => !pairs.has(id))
      : listed.find(
          ({ id }) => !pairs.has(id) && shareNameOrStreet(key, memory.get(id)?.key ?? ''),
        );
    if (!plan) continue;
    const text = `Row ${row.row}, ${[placeInWords(row), ...(row.services ?? [])].join(', ')}, resembles the plan of ${inWords(plan)}. Is it the same plan, or a new one?`;
    const answer = draft.ask(
      { id: `similar:${row.row}:${plan.id}`, kind: 'similar', text, options: SAME_OR_NEW },
      draft.answers.similar,
    );
    if (answer === 'new') continue;
    pairs.set(
      plan.id,
      Object.assign(line, {
        isUndecided: !answer,
        corrects: !property,
        property: properties.get(plan.propertyId),
      }),
    );
  }
  for (const [id, line] of pairs)
    Object.assign(line, { plan: plans.get(id), base: memory.get(id) });

  const sheets = earlierSheets(
    running.flatMap(({ id }) => memory.get(id) ?? []),
    pairs,
    lines,
  );
  const withoutRow = free.filter(
    ({ id }) => !pairs.has(id) && sheets.edited.has(memory.get(id)?.sheet ?? ''),
  );
  return { withoutRow, inWords, properties, ...sheets };
}
