/** The built app and office page in Chromium, driven by the words that a user sees. */
import assert from 'node:assert/strict';
import { after } from 'node:test';
import { emailOf, PASSWORD } from '../../support/business.js';
import { launchChromium } from './chromium.js';
import { tapDeliberately } from './deliberateTaps.js';

const FAKE_CAMERA = ['--use-fake-device-for-media-stream', '--deny-permission-prompts'];

let launching;
after(async () => (await launching)?.close());

export async function openPage(t, url, { beforeLoad, context, ...options }) {
  context ??= await (await (launching ??= launchChromium(FAKE_CAMERA))).newContext(options);
  const errors = [];
  context.on('weberror', (error) => errors.push(error.error()));
  t.after(async () => {
    await context.close();
    assert.deepEqual(errors, []);
  });
  const page = await context.newPage();
  await tapDeliberately(context);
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

/** What each element shows, with its lines joined. */
export const linesOf = async (elements) =>
  (await elements.allInnerTexts()).map((lines) => lines.replaceAll('\n', ' | '));

/** Waits until the browser has fetched and decoded a picture, and gives its width. */
export const loadedWidth = (image) =>
  image.evaluate(async (element) => {
    element.scrollIntoView();
    // Decoding fails if the full photo replaces its preview at that moment.
    await element.decode().catch(() => element.decode());
    return element.naturalWidth;
  });
