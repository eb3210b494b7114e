import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { aptInstall, hasApt, isRoot, onPath } from './programs.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];
const HOW = 'Install Chromium or Chrome and put it on PATH, or set CHROME_PATH to its program.';

function findChromium() {
  const { CHROME_PATH } = process.env;
  if (CHROME_PATH) {
    if (!existsSync(CHROME_PATH)) throw new Error(`CHROME_PATH names no file: ${CHROME_PATH}`);
    return CHROME_PATH;
  }
  return onPath(NAMES) ?? [...USUAL_PLACES, chromium.executablePath()].find(existsSync);
}

export function installChromiumIfMissing() {
  if (findChromium()) return;
  try {
    // Debian's package brings its system libraries; Ubuntu's is only a pointer to a snap.
    if (isRoot && hasApt && !existsSync('/etc/lsb-release')) {
      aptInstall(['chromium', 'fonts-noto-color-emoji']);
    } else {
      const install = ['node_modules/playwright-core/cli.js', 'install', 'chromium'];
      execFileSync(process.execPath, install, { stdio: 'inherit' });
    }
  } catch (cause) {
    throw new Error(`The browser tests need Chromium, and installing it failed. ${HOW}`, { cause });
  }
}

function launchOptions(extraArgs) {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(`The browser tests need Chromium. ${HOW}`);
  return { executablePath, args: ['--disable-quic', ...extraArgs] };
}

export const launchChromium = (extraArgs = []) => chromium.launch(launchOptions(extraArgs));

/** A browser that keeps its storage in a folder, and so can be closed and started again. */
export const launchWithProfile = (dir, options) =>
  chromium.launchPersistentContext(dir, {
    ...launchOptions(['--use-fake-device-for-media-stream']),
    ...options,
  });
