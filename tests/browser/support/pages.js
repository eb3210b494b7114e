/** The built app and office page in Chromium, driven by the words that a user sees. */
import assert from 'node:assert/strict';
import { after } from 'node:test';
import { emailOf, PASSWORD } from '../../support/business.js';
import { launchChromium } from './chromium.js';

const FAKE_CAMERA = ['--use-fake-device-for-media-stream', '--deny-permission-prompts'];
const PHONE = { viewport: { width: 390, height: 780 }, hasTouch: true, permissions: ['camera'] };

let launching;
after(async () => (await launching)?.close());

async function openPage(t, url, { beforeLoad, ...options }) {
  const browser = await (launching ??= launchChromium(FAKE_CAMERA));
  const context = await browser.newContext(options);
  const errors = [];
  context.on('weberror', (error) => errors.push(error.error()));
  t.after(async () => {
    await context.close();
    assert.deepEqual(errors, []);
  });
  const page = await context.newPage();
  await beforeLoad?.(page);
  await page.goto(url);

  const button = (name) => page.getByRole('button', { name, exact: true });
  const text = (words) => page.getByText(words, { exact: true }).filter({ visible: true });
  const field = (name) =>
    page.getByLabel(name, { exact: true }).and(page.locator('input, textarea'));
  return {
    page,
    button,
    text,
    field,
    tap: (name) => button(name).click(),
    sees: (words) => text(words).first().waitFor(),
    async signIn(who, password = PASSWORD) {
      await field('Email').fill(who.includes('@') ? who : emailOf(who));
      await field('Password').fill(password);
      await button('Sign in').click();
    },
  };
}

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

export async function openOffice(t, { origin }, who = 'admin', options = {}) {
  const office = await openPage(t, `${origin}/office`, options);
  if (who) {
    await office.signIn(who);
    await office.sees('Upload a route sheet');
  }
  return {
    ...office,
    entry: (customer) => office.page.getByRole('listitem').filter({ hasText: customer }),
    upload: (content, name = 'routes.csv') =>
      office.page
        .getByLabel('Upload a route sheet')
        .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) }),
  };
}

/** What each element shows, with its lines joined. */
export const linesOf = async (elements) =>
  (await elements.allInnerTexts()).map((lines) => lines.replaceAll('\n', ' | '));

/** Waits until the browser has fetched and decoded a picture, and gives its width. */
export const loadedWidth = (image) =>
  image.evaluate(async (element) => {
    element.scrollIntoView();
    await element.decode();
    return element.naturalWidth;
  });
