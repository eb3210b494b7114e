/** WebKitGTK, the engine of an iPhone's browser, on a virtual screen and driven over WebDriver. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { scratchDir } from '../../support/business.js';
import { until } from '../../support/until.js';
import { freePort, programPath } from './programs.js';

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';
// Longer than the time in which the app drops a second tap.
const DELIBERATE_MS = 800;

const miniBrowser = () =>
  ['/usr/libexec', ...readdirSync('/usr/lib').map((dir) => `/usr/lib/${dir}`)]
    .flatMap((dir) => ['4.1', '4.0'].map((api) => `${dir}/webkit2gtk-${api}/MiniBrowser`))
    .find(existsSync);

async function startDriver(t) {
  const home = scratchDir(t);
  const screen = spawn(programPath('Xvfb'), ['-displayfd', '1', '-nolisten', 'tcp'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  t.after(() => screen.kill());
  const [display] = await once(screen.stdout, 'data');
  const port = await freePort();
  // In a process group of its own, so that the browser's processes end with it.
  const driver = spawn(programPath('WebKitWebDriver'), [`--port=${port}`], {
    env: { PATH: process.env.PATH, HOME: home, DISPLAY: `:${parseInt(display)}` },
    stdio: 'ignore',
    detached: true,
  });
  t.after(() => process.kill(-driver.pid, 'SIGKILL'));

  async function send(path, body) {
    const init = body && { method: 'POST', body: JSON.stringify(body) };
    const { value } = await (await fetch(`http://127.0.0.1:${port}${path}`, init)).json();
    if (value?.error) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }
  await until(() => send('/status').catch(() => false));
  return send;
}

export async function openWebKit(t) {
  const send = await startDriver(t);
  const browserOptions = {
    binary: miniBrowser(),
    args: ['--automation', '--enable-media-stream=true', '--enable-mock-capture-devices=true'],
  };
  const { sessionId } = await send('/session', {
    capabilities: { alwaysMatch: { 'webkitgtk:browserOptions': browserOptions } },
  });
  const command = (path, body) => send(`/session/${sessionId}${path}`, body);
  const evaluate = (work, ...args) =>
    command('/execute/sync', { script: `return (${work})(...arguments)`, args });

  /** Waits for a match that is not on a screen behind the one in front. */
  async function find(xpath) {
    const value = `${xpath}[not(ancestor-or-self::*[@aria-hidden="true" or @aria-disabled="true"])]`;
    let found;
    await until(
      async () => ([found] = await command('/elements', { using: 'xpath', value }))[0],
    ).catch(async () => {
      throw new Error(`No ${xpath} in:\n${await evaluate(() => document.body.innerText)}`);
    });
    return `/element/${found[ELEMENT]}`;
  }

  async function click(xpath) {
    await sleep(DELIBERATE_MS);
    await command(`${await find(xpath)}/click`, {});
  }

  return {
    evaluate,
    open: (url) => command('/url', { url }),
    sees: (words) => find(`//*[text()="${words}"]`),
    tap: (name) => click(`//*[@role="button"][@aria-label="${name}"]`),
    tapText: (words) => click(`//*[text()="${words}"]`),
    type: async (selector, text) =>
      command(`${await find(`//input[${selector}]`)}/value`, { text }),
  };
}
