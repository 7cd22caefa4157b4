import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { readSettings } from '../server/settings.js';
import { installPackages, MOBILE, ROOT } from './install.js';

const LOOPBACK = ['127.0.0.1', '::1', 'localhost'];

const { host, port, smtpUrl, webAppUrl } = readSettings(process.env);
const appPort = new URL(webAppUrl).port;
const isLocalOnly = LOOPBACK.includes(host);

function addressForPhones() {
  if (isLocalOnly) return 'localhost';
  if (host !== '0.0.0.0' && host !== '::') return host;
  const cards = Object.values(networkInterfaces()).flat();
  return cards.find((card) => card.family === 'IPv4' && !card.internal)?.address ?? 'localhost';
}

const children = [];
const stopAll = () => children.forEach((child) => child.kill('SIGTERM'));

/** The backend and the app live and die together. */
function launch(script, args, options) {
  const child = spawn(process.execPath, [script, ...args], options);
  children.push(child);
  child.on('exit', (code) => {
    process.exitCode ||= code;
    stopAll();
  });
  return child;
}

async function becomesReady(child, url) {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return true;
    await sleep(250);
  }
  return false;
}

function instructions() {
  const signIn = smtpUrl ? 'The code comes by email.' : 'The code is printed here.';
  const phone = isLocalOnly
    ? 'stop this and run  HOST=0.0.0.0 npm start'
    : `open the development build and enter  http://${addressForPhones()}:${appPort}`;
  return `
Url Safety Checker is running. Ctrl-C stops it.

  In a browser   ${webAppUrl}
  Signing in     Use any email address. ${signIn}
  On a phone     On the same Wi-Fi, ${phone}
                 docs/phone.md says how to make the development build.
`;
}

installPackages(ROOT, MOBILE);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);

const serverUrl = `http://${addressForPhones()}:${port}`;
const server = launch(path.join(ROOT, 'server/bin.js'), ['serve'], { stdio: 'inherit' });
if (await becomesReady(server, `${serverUrl}/health`)) {
  const expo = path.join(MOBILE, 'node_modules/expo/bin/cli');
  const app = launch(expo, ['start', '--port', appPort, isLocalOnly ? '--localhost' : '--lan'], {
    cwd: MOBILE,
    // Without a terminal to read, Expo leaves the screen to the sign-in codes.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      EXPO_PUBLIC_API_URL: serverUrl,
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  app.stdout.pipe(process.stdout);
  if (await becomesReady(app, `${webAppUrl}/status`)) console.log(instructions());
}
