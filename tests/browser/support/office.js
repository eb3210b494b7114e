import assert from 'node:assert/strict';
import { emailOf, PASSWORD } from '../../support/business.js';
import { inspector } from './look.js';
import { openPage } from './pages.js';

export const TOUCH_SIZE = 44;

/** Signed in as `who`, unless that is null. */
export async function openOffice(t, { origin }, who = 'admin', options = {}) {
  const base = await openPage(t, `${origin}/office`, options);
  const { page, field, tap } = base;
  const dialog = () => page.getByRole('dialog').last();
  const link = (name) => page.getByRole('link', { name, exact: true });
  const header = page.getByRole('navigation', { name: 'Office' });
  const office = {
    ...base,
    dialog,
    link,
    entry: (customer) => page.locator('li.stop').filter({ hasText: customer }),
    /** The stops on the page, from the top. */
    names: () => page.getByRole('heading', { level: 3 }).allTextContents(),
    /** Opens a view, from the menu if the header has no room for it. */
    async go(view) {
      await base.button('More').waitFor();
      const target = header.getByRole('link', { name: view, exact: true });
      if (!(await target.isVisible())) await tap('More');
      await target.click();
    },
    async signOut() {
      await tap('More');
      await tap('Sign out');
    },
    choose: (name, label) =>
      page.getByRole('combobox', { name, exact: true }).selectOption({ label }),

    async tick(...names) {
      for (const name of names) {
        await page.getByRole('checkbox', { name: `Tick ${name}`, exact: true }).check();
      }
    },

    /** Presses a dialog's main button, and waits until the dialog has done its work. */
    async confirm(name) {
      const button = dialog().getByRole('button', { name, exact: true });
      await button.click();
      await button.waitFor({ state: 'detached' });
    },

    async signIn(account, password = PASSWORD) {
      await field('Email, user name or phone').fill(
        account.includes('@') ? account : emailOf(account),
      );
      await field('Password').fill(password);
      await tap('Sign in');
    },

    async upload(content, name = 'routes.csv') {
      await office.go('Sheet');
      await page
        .getByLabel('Upload a route sheet')
        .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
    },

    /** axe-core finds nothing serious, no text is clipped, and every target is large enough. */
    async checkAccess() {
      const { inspect, faults } = inspector('office', TOUCH_SIZE);
      await inspect(base, new URL(page.url()).pathname.replaceAll('/', '-'));
      assert.deepEqual(faults, []);
    },
  };
  if (who) {
    await office.signIn(who);
    await office.button('More').waitFor();
  }
  return office;
}
