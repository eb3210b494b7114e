import { createRoot } from 'react-dom/client';
import App from './App.js';
import { startServices } from './src/utils/state/services.js';

const root = createRoot(/** @type {HTMLElement} */ (document.getElementById('root')));

// Two tabs would share one outbox, and each would take the other's new photos for leftovers.
const LOCK = 'lawn-care-crew';
navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
  if (lock) return run();
  root.render(
    <p role="alert">Lawn Care Crew is open in another tab. Close that one to use it here.</p>,
  );
  return navigator.locks.request(LOCK, run);
});

/** Never resolves, so the lock is held until the tab closes. */
function run() {
  root.render(<App services={startServices()} />);
  return new Promise(() => {});
}
