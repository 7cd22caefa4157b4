import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** The browser named by CHROMIUM, the first one on PATH, or Playwright's own. */
export function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  );
  return process.env.CHROMIUM ?? [...onPath, chromium.executablePath()].find(existsSync);
}

/** `hostRules` are Chromium's resolver rules. Any host that they leave out does not resolve. */
export function chromiumOptions({ hostRules, args = [] }) {
  return {
    executablePath: findChromium(),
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
