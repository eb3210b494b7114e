import { useRef, useState } from 'react';
import { useServices } from './hooks.js';

/** Runs one action at a time, so that a gloved double tap counts once, and shows a failure. */
export function useAction() {
  const { toasts } = useServices();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  /** @param {() => Promise<unknown>} action */
  async function run(action) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await action().catch(toasts.showError);
    running.current = false;
    setBusy(false);
  }
  return { busy, run };
}
