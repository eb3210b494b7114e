/** What loading a sheet will do, and what it asks first. The page, the API and the command share these. */

/** The kinds of question, in the order in which they are best answered. */
export const QUESTION_KINDS = {
  rhythm: {
    title: 'How often?',
    hint: 'The list says this in words that are not clear. An answer holds for each row with those words.',
  },
  similar: {
    title: 'The same, or new?',
    hint: 'These rows resemble something that is there already.',
  },
  conflict: {
    title: 'Which is right?',
    hint: 'These rows have changed, and the office or a crew has acted on the same thing since.',
  },
  leftOut: {
    title: 'Keep, or cancel?',
    hint: 'These are on the schedule, and the sheet leaves them out.',
  },
};

/**
 * @import { NamedStop, Slot } from './schedule.js'
 * @typedef {keyof typeof QUESTION_KINDS} QuestionKind
 */

/**
 * @typedef {object} Question
 * @property {string} id
 * @property {QuestionKind} kind
 * @property {string} text It names the row and the stop or customer.
 * @property {{ answer: string, label: string }[]} options
 * @property {string | null} answer
 * @property {NamedStop} [stop] The stop that it is about, if it is about one.
 */

/**
 * @typedef {object} Answers
 * @property {'keep' | 'cancel'} [leftOut]
 * @property {'same' | 'new'} [similar]
 * @property {'sheet' | 'office'} [conflict]
 * @property {Record<string, string>} [each] By question id. These win.
 */

/**
 * @typedef {{ field: string, from: string, to: string }} FieldChange
 * @typedef {{ id: string, customerName: string, streetLine: string }} Named
 */

/**
 * @typedef {object} MergeDay
 * @property {string} date
 * @property {string} crew
 * @property {(Named & { row: number })[]} added
 * @property {(Named & { row: number, changes: FieldChange[] })[]} changed
 * @property {(Named & { row: number, changes: FieldChange[], from: Slot })[]} moved To this day.
 * @property {Named[]} cancelled
 * @property {'same' | 'kept' | 'replaced'} order Kept: the present order stays, though the sheet
 *   has another. Replaced: the sheet's order takes its place.
 */

/**
 * What a customer list does to one plan.
 * @typedef {object} MergePlan
 * @property {'add' | 'change' | 'end'} verb
 * @property {string} customerName
 * @property {string} streetLine
 * @property {string} crew Empty for a new customer with no plan.
 * @property {string} rhythm Such as "every 2 weeks on Friday", or "no plan".
 * @property {string[]} dates Its first few visits.
 * @property {FieldChange[]} changes
 */

/**
 * Nothing loads while `openQuestions` is above 0. For a list, `added`, `changed` and `removed`
 * count plans, and for a route sheet stops.
 * @typedef {object} Merge
 * @property {string} id Differs whenever the load would do anything differently.
 * @property {import('./sheet.js').SheetKind} kind
 * @property {number} stops The sheet's rows, without those that it marks as done or called off.
 * @property {number} routes The crews' days that they name.
 * @property {number} added
 * @property {number} changed
 * @property {number} moved
 * @property {number} removed Cancelled stops, or ended plans.
 * @property {number} reordered Routes whose stops change places.
 * @property {number} held Changes that are not made, since nobody could be asked. `remarks` names them.
 * @property {string | null} firstDate The first day with a visit of the sheet's, from today on if there is one.
 * @property {string | null} start The day from which a list holds.
 * @property {string[]} newCrews
 * @property {MergeDay[]} days Those on which anything happens, by date and crew.
 * @property {MergePlan[]} plans
 * @property {{ from: string, to: string }[]} corrected Customers' details, for all their visits.
 * @property {{ row: number, reason: string }[]} leftOutRows
 * @property {string[]} remarks Whole sentences, such as how the fortnights were levelled.
 * @property {Question[]} questions Answered ones too, until it is loaded.
 * @property {number} openQuestions
 */

/** @typedef {Merge & { loaded: boolean, stale: boolean, undo: { changeId: number } | null }} Load */
