import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { messageOf } from '../rules/words.js';

const PLAIN_MS = 4_000;
const ERROR_MS = 10_000;

/** @typedef {{ id: number, message: string, isError?: boolean, undo?: () => unknown }} Toast */

/** @param {import('../rules/clock.js').Clock} clock */
export function createToasts(clock) {
  const store = createStore(() => /** @type {Toast[]} */ ([]));
  let lastId = 0;

  /**
   * Replaces the plain message before it. An offer of Undo always runs its time.
   * @param {Omit<Toast, 'id'>} toast
   * @returns {() => void} Dismisses it early.
   */
  function show(toast, ms = PLAIN_MS) {
    const id = ++lastId;
    store.setState((toasts) => [...toasts.filter(({ undo }) => undo), { ...toast, id }], true);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const dismiss = () => store.setState((toasts) => toasts.filter((one) => one.id !== id), true);
    clock.after(ms, dismiss);
    return dismiss;
  }

  return {
    store,
    show,
    /** @param {unknown} error */
    showError: (error) => void show({ message: messageOf(error), isError: true }, ERROR_MS),
    clear: () => store.setState([], true),
  };
}

/** @typedef {ReturnType<typeof createToasts>} Toasts */
