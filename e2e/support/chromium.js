import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const WHOLE = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
// It draws no window round each page, which halves a test's cost, but has no permissions for sensors.
const HEADLESS_SHELL = 'chromium-headless-shell';

const onPath = (name) =>
  process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name));

/** The browser named by CHROMIUM, the first one on PATH, or Playwright's own. */
export function findChromium({ isWhole = false } = {}) {
  const files = (isWhole ? WHOLE : [HEADLESS_SHELL, ...WHOLE]).flatMap(onPath);
  return process.env.CHROMIUM ?? [...files, chromium.executablePath()].find(existsSync);
}

/** `hostRules` are Chromium's resolver rules. Any host that they leave out does not resolve. */
export function chromiumOptions({ hostRules, args = [], isWhole }) {
  return {
    executablePath: findChromium({ isWhole }),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-proxy-server',
      `--host-resolver-rules=${[...hostRules, 'MAP * ~NOTFOUND'].join(',')}`,
      ...args,
    ],
  };
}

export const launchChromium = (options) => chromium.launch(chromiumOptions(options));
