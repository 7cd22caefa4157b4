import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';

import { ROOT } from '../../scripts/install.js';
import { scratchFolder } from '../../server/test/support/databases.js';
import { freePort } from '../../server/test/support/free-port.js';
import { outputMatching } from '../../server/test/support/output.js';
import { check, goBack, part, seeScanRows, seeVerdict, tab } from '../support/actions.js';
import { openPhoneAt } from '../support/phone.js';
import { filmQrCode } from '../support/qr-code.js';
import { signInThroughPage } from '../support/sign-in.js';

test('npm start alone: sign in, then check a link, an address and a code', async (t) => {
  const hosts = [`localhost:${await freePort()}`, `localhost:${await freePort()}`];
  const appUrl = `http://${hosts[0]}`;
  const started = spawn(process.execPath, ['scripts/start.js'], {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      OFFLINE: '1',
      DATA_DIR: scratchFolder(),
      WEB_APP_URL: appUrl,
      PORT: hosts[1].split(':')[1],
    },
  });
  t.after(() => started.kill('SIGINT') && once(started, 'exit'));
  const printed = (pattern) => outputMatching(started, started.stdout, pattern);
  assert.equal((await printed(/In a browser +(\S+)/))[1], appUrl);

  const page = await openPhoneAt(t, appUrl, {
    hostRules: ['MAP localhost 127.0.0.1'],
    camera: filmQrCode('https://irctc-refund-claim.example/login'),
    // The development server bundles the app when it is first opened.
    patienceMs: 400_000,
  });
  const code = printed(/\b\d{6}\b/);
  await signInThroughPage(page, {
    email: 'asha@example.com',
    readCode: async () => (await code)[0],
  });

  await check(page, 'onlinesbi.sbi.bank.in');
  await seeVerdict(page, 'Safe');
  await goBack(page);

  await check(page, 'ravi.kumar@gmail.com', { kind: 'email' });
  await seeVerdict(page, 'Unknown');
  await goBack(page);

  await tab(page, 'QR').click();
  await seeVerdict(page, 'Risky');
  assert.match(await part(page, 'reason').innerText(), /irctc\.co\.in/);
  await goBack(page);
  await seeScanRows(page, 3);

  assert.deepEqual([...page.requestedHosts].sort(), hosts.sort());
  assert.deepEqual(page.pageErrors, []);
});
