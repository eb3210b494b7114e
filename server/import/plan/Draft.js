/** A merge while it is worked out: its report, its questions, and what it will write. */
import { isDeepStrictEqual } from 'node:util';
import { listCrews, nameKey } from '../../accounts/crews.js';
import { unusedIds } from '../../db/ids.js';
import { save } from '../../schedule/edits.js';
import { packed } from '../memory.js';

/**
 * @import { Business } from '../../db/business.js'
 * @import { Answers, Merge, Question } from '../../forms/merge.js'
 * @import { NamedStop, Property } from '../../forms/schedule.js'
 * @import { Office } from '../../schedule/edits.js'
 * @import { Line } from './lines.js'
 * @import { Remembered } from '../memory.js'
 * @import { Sheet } from '../read/readSheet.js'
 */

/** @type {(office: Office, properties: Property[]) => unknown} */
export const saveProperties = (office, properties) => save(office, 'property', properties);
/** @type {(office: Office, stops: Parameters<typeof save<'stop'>>[2]) => unknown} */
export const saveStops = (office, stops) => save(office, 'stop', stops);

/** @type {(labels: Record<string, string>) => Question['options']} */
export const optionsOf = (labels) =>
  Object.entries(labels).map(([answer, label]) => ({ answer, label }));

const KEEP_OR_CANCEL = optionsOf({ keep: 'Keep it', cancel: 'Cancel it' });
const KEEP_OR_END = optionsOf({ keep: 'Keep it', cancel: 'End it' });
const SIDES = optionsOf({ office: 'Leave it as it is', sheet: "Take the sheet's" });

export class Draft {
  /** @type {((office: Office) => void)[]} */
  steps = [];
  /** @type {string[][]} */
  memories = [];
  /** @type {string[]} */
  changedStopIds = [];

  /**
   * @param {Business} business
   * @param {Sheet} sheet
   * @param {{ today: string, answers: Answers }} options
   */
  constructor(business, { kind, rows, leftOutRows }, { today, answers }) {
    this.business = business;
    this.today = today;
    this.answers = answers;
    this.crews = new Map(listCrews(business).map((crew) => [nameKey(crew.name), crew]));
    this.crewNames = new Map([...this.crews.values()].map(({ id, name }) => [id, name]));
    this.knownCrewIds = new Set(this.crewNames.keys());
    /** @type {Merge} */
    this.merge = {
      id: '',
      kind,
      stops: rows.length,
      routes: 0,
      firstDate: null,
      start: null,
      added: 0,
      changed: 0,
      moved: 0,
      removed: 0,
      reordered: 0,
      held: 0,
      openQuestions: 0,
      newCrews: [],
      days: [],
      plans: [],
      corrected: [],
      remarks: [],
      questions: [],
      leftOutRows: leftOutRows.map(({ row, reason }) => ({ row, reason })),
    };
  }

  /**
   * The id that a crew has, or will get.
   * @param {string} name
   */
  crewId(name) {
    const key = nameKey(name);
    const crew = this.crews.get(key) ?? {
      id: unusedIds(this.business.db, 'crews', [key])[0],
      name,
    };
    this.crews.set(key, crew);
    this.crewNames.set(crew.id, crew.name);
    return crew.id;
  }

  /** @param {string} id */
  crewName = (id) => this.crewNames.get(id) ?? '';

  /**
   * Starts the crew, if it is new.
   * @param {string} id
   */
  giveWorkTo(id) {
    if (!this.knownCrewIds.has(id)) this.merge.newCrews.push(this.crewName(id));
    this.knownCrewIds.add(id);
    return id;
  }

  /**
   * @param {Omit<Question, 'answer'>} question
   * @param {string} [otherwise] The answer, unless this very question has one.
   */
  ask(question, otherwise) {
    const given = question.options.find(
      ({ answer }) => answer === this.answers.each?.[question.id],
    );
    const answer = given?.answer ?? otherwise ?? null;
    this.merge.questions.push({ ...question, answer });
    if (!answer) this.merge.openQuestions += 1;
    return answer;
  }

  /**
   * Notes a write for when the lock is held. It is no closure, so that all else can be let go by then.
   * @template Items
   * @param {(office: Office, items: Items) => unknown} write
   * @param {Items} items
   */
  willWrite(write, items) {
    this.steps.push((office) => write(office, items));
  }

  /** @param {string} text A question that could not be asked. */
  hold(text) {
    this.merge.held += 1;
    this.merge.remarks.push(`Held back: ${text}`);
  }

  /**
   * A caller that answers the other two kinds beforehand cannot be asked. There the office's side
   * is "held": it stays and is named, and the row is not remembered, so that it can be settled later.
   * @param {string} id
   * @param {string} text
   * @param {Line | Line[]} lines
   * @param {string[][]} groups Their fields that are in question.
   * @param {Partial<Question>} [more]
   */
  askWhich(id, text, lines, groups, more) {
    const { conflict, leftOut, similar, each } = this.answers;
    const isHeld = !conflict && leftOut && similar && !each?.[`conflict:${id}`];
    if (isHeld) {
      this.hold(text);
      for (const line of [lines].flat()) line.held = [...(line.held ?? []), ...groups.flat()];
    }
    const question = { id: `conflict:${id}`, text, options: SIDES, ...more };
    const answer = this.ask({ ...question, kind: 'conflict' }, isHeld ? 'office' : conflict);
    return isHeld ? 'held' : answer;
  }

  /**
   * Asks whether to keep a stop or plan that has no row. Where there is a `doubt` that the sheet means
   * to cancel it, only an answer to this very question does so, and one for all is held back.
   * @param {{ id: string, last?: Remembered, text: string, doubt?: string | false }} thing
   * @param {NamedStop} [stop] Without it, the thing is a plan.
   */
  askToKeep({ id, last, text, doubt }, stop) {
    // One that the office has brought back since stays.
    if (last?.gone === 'cancel') return null;
    const { leftOut, each } = this.answers;
    const isHeld = doubt && leftOut === 'cancel' && !each?.[`leftOut:${id}`];
    if (isHeld) this.hold(`${text} ${doubt}`);
    const question = stop
      ? { text: `${text} Keep it, or cancel it?`, options: KEEP_OR_CANCEL, stop }
      : { text: `${text} Keep the plan, or end it?`, options: KEEP_OR_END };
    const answer = this.ask(
      { id: `leftOut:${id}`, kind: 'leftOut', ...question },
      isHeld ? 'keep' : (leftOut ?? last?.gone),
    );
    return isHeld ? null : /** @type {Remembered['gone']} */ (answer);
  }

  /**
   * @param {string} source
   * @param {Remembered} next
   * @param {Remembered} [last]
   */
  remember(source, next, last) {
    if (!isDeepStrictEqual(next, last)) this.memories.push(packed(source, next));
  }
}
