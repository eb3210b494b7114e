/** The last things that happened, for a user to share. It takes events and codes, never data. */
import { localTimestamp } from '../rules/dates.js';

const LINES = 200;
const DETAIL_CHARACTERS = 200;
/** An error's own text could quote anything: this masks quotations, tokens and numbers in it. */
const PRIVATE = /"[^"]*"|[\w-]{20,}|\d{3,}/g;

/** @param {import('../rules/clock.js').Clock} clock */
export function createLog(clock) {
  /** @type {string[]} */
  const lines = [];
  return {
    /**
     * @param {string} event
     * @param {import('../rules/problems.js').Problem} [problem]
     */
    note(event, problem) {
      const detail = `${problem?.params?.detail ?? ''}`
        .replace(PRIVATE, '…')
        .slice(0, DETAIL_CHARACTERS);
      const parts = [
        localTimestamp(clock.now()),
        event,
        problem?.code,
        problem?.params?.status,
        detail,
      ];
      if (lines.push(parts.filter(Boolean).join(' ')) > LINES) lines.shift();
    },
    text: () => lines.join('\n'),
  };
}

/** @typedef {ReturnType<typeof createLog>} Log */
