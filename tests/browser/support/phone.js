import { openPage } from './pages.js';

export const PHONE = {
  viewport: { width: 390, height: 780 },
  hasTouch: true,
  permissions: ['camera'],
};

/** Signed in as `who`, unless that is null. */
export async function openPhone(t, { origin }, who, options) {
  const base = await openPage(t, origin, { ...PHONE, ...options });
  const { page, tap, sees, button } = base;
  const phone = {
    ...base,
    rows: () => page.getByRole('button', { name: /\d+ before · \d+ after/ }),
    row: (customer) => phone.rows().filter({ hasText: customer }),
    openStop: (customer) => phone.row(customer).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    setOffline: (offline) => page.context().setOffline(offline),

    /** Two real touches on one spot, the second `afterMs` after the first, and once `until` is there. */
    async doubleTap(target, { afterMs = 150, until } = {}) {
      await target.click({ trial: true });
      const { x, y, width, height } = await target.boundingBox();
      const touch = () => page.touchscreen.tap(x + width / 2, y + height / 2);
      // The page's stopwatch stands still, so a slow machine cannot stretch the gap.
      const setStopwatch = (ms) =>
        page.evaluate((ahead) => {
          const time = performance.now() + ahead;
          window.runningStopwatch ??= performance.now.bind(performance);
          window.hasty = true;
          performance.now = () => time;
        }, ms);

      await setStopwatch(1_000);
      await touch();
      await until?.waitFor();
      await setStopwatch(afterMs);
      await touch();
      await page.evaluate(() => {
        const running = window.runningStopwatch;
        performance.now = () => running() + 5_000;
        window.runningStopwatch = undefined;
        window.hasty = false;
      });
    },

    /** From Stop detail, and back to it. */
    async takePhotos(phase, count = 1) {
      await tap(`Add ${phase} photo`);
      const counter = page.getByRole('heading', { name: /· \d+ of 10/ });
      const [label, , taken] = (await counter.textContent()).split(' ');
      for (let n = 1; n <= count; n++) {
        await tap('Take photo');
        await sees(`${label} · ${Number(taken) + n} of 10`);
      }
      await tap('Done');
    },

    /** From Stop detail, for a stop without an after photo. */
    async completeAnyway() {
      await tap('Complete');
      await tap('Complete anyway');
      await button('Complete').waitFor({ state: 'detached' });
    },

    async skip(reason, details = '') {
      await tap('Skip');
      await tap('Choose a reason');
      await tap(reason);
      await base.field('Details').fill(details);
      await tap('Skip stop');
    },

    async addNote(words) {
      await tap('Note');
      await base.field('Note').fill(words);
      await tap('Save note');
    },
  };
  if (who) {
    await phone.signIn(who);
    await page.getByRole('tab', { name: 'Today' }).waitFor();
  }
  return phone;
}
