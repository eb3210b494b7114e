import { emailOf, PASSWORD } from '../../support/business.js';
import { wordsIn } from '../../support/words.js';
import { openPage } from './pages.js';
import { inSight } from './sight.js';

export const PHONE = {
  viewport: { width: 390, height: 780 },
  hasTouch: true,
  permissions: ['camera'],
};

export const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

/** Signed in as `who`, unless that is null. `say` gives the words of the page's `locale`. */
export async function openPhone(t, { origin }, who, options) {
  const base = await openPage(t, origin, { ...PHONE, ...options });
  const { page, tap, sees, button, field } = base;
  const say = wordsIn(options?.locale?.startsWith('es') ? 'es' : 'en');
  const phone = {
    ...base,
    say,
    async signIn(name, password = PASSWORD) {
      await field(say('signIn.email')).fill(name.includes('@') ? name : emailOf(name));
      await field(say('signIn.password')).fill(password);
      await tap(say('signIn.submit'));
    },
    rows: () => page.getByRole('button', { name: /\d+ (before|antes) · \d+ / }),
    row: (customer) => phone.rows().filter({ hasText: customer }),
    openStop: (customer) => phone.row(customer).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    choose: (name) => page.getByRole('radio', { name }).click(),
    setOffline: (offline) => page.context().setOffline(offline),

    mainAction: () => page.getByTestId('main-action'),
    /** Waits until this is the customer whose stop is on screen. */
    isAt: (customer) => page.getByRole('heading', { name: customer, exact: true }).waitFor(),

    /** Waits until these words are wholly inside the viewport, with nothing over them. */
    hasInSight: (words) => inSight(base.text(words).first()),

    /** Two real touches on one spot, the second `afterMs` after the first, and once `until` is there. */
    async doubleTap(target, { afterMs = 150, until, across = 0.5 } = {}) {
      await target.click({ trial: true });
      const { x, y, width, height } = await target.boundingBox();
      const touch = () => page.touchscreen.tap(x + width * across, y + height / 2);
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
      await tap(say(`photo.add.${phase}`));
      const counter = page.getByRole('heading', { name: /· \d+ \w+ 10$/ });
      const taken = Number((await counter.textContent()).match(/\d+/));
      await tap(say(count === 1 ? 'camera.take' : 'camera.takeSeveral'));
      if (count > 1) {
        for (let number = taken + 1; number <= taken + count; number++) {
          await sees(say('camera.counter', { phase: say(`phase.${phase}`), number, limit: 10 }));
          await tap(say(number < taken + count ? 'camera.take' : 'camera.done'));
        }
      }
      await counter.waitFor({ state: 'detached' });
    },

    /** From Stop detail, for a stop without an after photo. The next open stop then shows. */
    async completeAnyway() {
      await tap(say('stop.complete'));
      await tap(say('stop.completeAnyway'));
      await button(say('stop.completeAnyway')).waitFor({ state: 'detached' });
    },

    async skip(reason, details = '') {
      await tap(say('stop.skip'));
      await tap(say('skip.choose'));
      await tap(reason);
      await field(say('skip.details')).fill(details);
      await tap(say('skip.submit'));
    },

    async addNote(words) {
      await tap(say('stop.addNote'));
      await field(say('note.label')).fill(words);
      await tap(say('note.save'));
    },
  };
  if (who) {
    // The tabs show before the first requests end, which a test that cuts the signal next would
    // race with. The check of the copies is the last of them.
    await Promise.all([page.waitForResponse('**/api/copies'), phone.signIn(who)]);
    const noStops = base.text(say('today.empty')).or(base.text(say('problems.noCrew')));
    await phone.rows().or(noStops).first().waitFor();
  }
  return phone;
}
