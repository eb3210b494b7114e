import i18next from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { problemOf } from '../rules/failure.js';
import { problemText } from '../words/problems.js';

const PLAIN_MS = 4_000;
const ERROR_MS = 10_000;

/**
 * @typedef {object} Content
 * @property {string} message
 * @property {boolean} [isError]
 * @property {() => unknown} [undo]
 * @property {string} [stopId]
 * @property {() => void} [onGone]
 */

/** @typedef {Content & { id: number, dismiss: () => void }} Toast */

/**
 * One Undo at a time, so that quick completions cannot fill the screen: the one for the stop on
 * screen, or else the newest.
 * @param {Toast[]} toasts
 * @param {string} [stopId]
 */
export function toastsToShow(toasts, stopId) {
  const undoable = toasts.filter(({ undo }) => undo);
  const shown = undoable.find((one) => one.stopId === stopId) ?? undoable[undoable.length - 1];
  return toasts.filter((toast) => !toast.undo || toast === shown);
}

/** @param {import('../rules/clock.js').Clock} clock */
export function createToasts(clock) {
  const store = createStore(() => /** @type {Toast[]} */ ([]));
  let lastId = 0;

  /**
   * Replaces the plain message before it. A message with Undo stays for its whole time.
   * @param {Content} content
   * @returns {() => void} Dismisses it early.
   */
  function show(content, ms = PLAIN_MS) {
    const id = ++lastId;
    const cancelTimer = clock.after(ms, dismiss);
    function dismiss() {
      cancelTimer();
      content.onGone?.();
      store.setState((toasts) => toasts.filter((toast) => toast.id !== id), true);
    }
    for (const toast of store.getState()) if (!toast.undo) toast.dismiss();
    store.setState((toasts) => [...toasts, { ...content, id, dismiss }], true);
    AccessibilityInfo.announceForAccessibility(content.message);
    return dismiss;
  }

  /** @param {string} message */
  const warn = (message) => void show({ message, isError: true }, ERROR_MS);

  return {
    store,
    show,
    warn,
    /** @param {unknown} error */
    showError: (error) => warn(problemText(i18next.t, problemOf(error))),
    clear: () => store.getState().forEach((toast) => toast.dismiss()),
  };
}

/** @typedef {ReturnType<typeof createToasts>} Toasts */
