import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { launchChromium } from './chromium.js';
import { APP_HOST, SERVER_HOST, WEB_BUILD } from './web-build.js';

export const APP_URL = `http://${APP_HOST}`;

async function serveWebBuild(t) {
  const server = createServer(sirv(WEB_BUILD, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  return server.address().port;
}

function cameraArguments(camera) {
  if (!camera || camera === 'denied')
    return ['--use-fake-device-for-media-stream', '--deny-permission-prompts'];
  return [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-video-capture=${camera}`,
  ];
}

// Runs in the page, once, and stores what signing in would have.
function storeSession({ token, user, origin }) {
  if (location.origin !== origin || localStorage.getItem('test-session-stored')) return;
  localStorage.setItem('test-session-stored', 'yes');
  localStorage.setItem('session-token', token);
  localStorage.setItem('user', JSON.stringify(user));
}

/**
 * The app at `url` in a small phone's window, until the test `t` ends. With `account`, from
 * `backend.signIn()`, it starts signed in. `camera` is a video file, or 'denied'.
 * Gives the page, with `requestedHosts` and `pageErrors` filling as it runs.
 */
export async function openPhoneAt(t, url, options) {
  const { hostRules, account, camera, language = 'en', colorScheme = 'light' } = options;
  const browser = await launchChromium({
    hostRules,
    args: cameraArguments(camera),
    isWhole: camera === 'denied',
  });
  t.after(() => browser.close());

  const context = await browser.newContext({
    viewport: { width: 360, height: 640 },
    deviceScaleFactor: options.deviceScaleFactor ?? 1,
    locale: `${language}-IN`,
    timezoneId: 'Asia/Kolkata',
    reducedMotion: 'reduce',
    colorScheme,
  });
  context.setDefaultTimeout(options.patienceMs ?? 30_000);
  if (account) {
    const { token, user } = account;
    await context.addInitScript(storeSession, { token, user, origin: new URL(url).origin });
  }

  const requestedHosts = new Set();
  const pageErrors = [];
  context.on('request', (request) => {
    const { protocol, host } = new URL(request.url());
    if (protocol.startsWith('http')) requestedHosts.add(host);
  });
  context.on('weberror', (event) => pageErrors.push(event.error().message));

  const page = await context.newPage();
  await page.goto(url);
  return Object.assign(page, { requestedHosts, pageErrors });
}

/** The web build, talking to `backend`. The other options are openPhoneAt's. */
export async function openPhone(t, { backend, path = '/', ...options }) {
  const hostRules = [
    `MAP ${APP_HOST} 127.0.0.1:${await serveWebBuild(t)}`,
    `MAP ${SERVER_HOST} ${new URL(backend.url).host}`,
  ];
  return openPhoneAt(t, APP_URL + path, { hostRules, ...options });
}
