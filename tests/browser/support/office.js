import assert from 'node:assert/strict';
import axe from 'axe-core';
import { emailOf, PASSWORD } from '../../support/business.js';
import { openPage } from './pages.js';

/** Signed in as `who`, unless that is null. */
export async function openOffice(t, { origin }, who = 'admin', options = {}) {
  const base = await openPage(t, `${origin}/office`, options);
  const { page, field, tap } = base;
  const dialog = () => page.getByRole('dialog').last();
  const link = (name) => page.getByRole('link', { name, exact: true });
  const office = {
    ...base,
    dialog,
    link,
    entry: (customer) => page.getByRole('listitem').filter({ hasText: customer }),
    /** The stops on the page, from the top. */
    names: () => page.getByRole('heading', { level: 3 }).allTextContents(),
    go: (view) => page.getByRole('navigation', { name: 'Office' }).getByText(view).click(),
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

    async checkAccess() {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() => window.axe.run());
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      assert.deepEqual(serious, []);
    },
  };
  if (who) {
    await office.signIn(who);
    await office.button('Sign out').waitFor();
  }
  return office;
}
