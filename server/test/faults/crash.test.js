import assert from 'node:assert/strict';
import { it } from 'node:test';
import { apiClient } from '../support/api.js';
import { startServeCommand } from '../support/command.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { newToken, startServer } from '../support/server.js';

const CALLERS = 25;
const ANSWERS_BEFORE_SIGNAL = 100;

describeOnBothDatabases('a server stopped under load', (newLocation) => {
  for (const [signal, exitCode] of [
    ['SIGKILL', null],
    ['SIGTERM', 0],
  ]) {
    it(`has every scan that it answered after ${signal} and a restart`, async (t) => {
      const options = { location: await newLocation(), env: { CHECKS_PER_MINUTE: '0' } };
      const token = await newToken(options.location);
      const server = await startServeCommand(t, options);
      const phone = apiClient(server.url, token);
      const answered = [];
      let stopping;

      async function checkUntilRefused() {
        for (;;) {
          const { status, body } = await phone.check('example.org').catch(() => ({}));
          if (status !== 200) return;
          if (answered.push(body) === ANSWERS_BEFORE_SIGNAL) stopping = server.stop(signal);
        }
      }
      await Promise.all(Array.from({ length: CALLERS }, checkUntilRefused));
      assert.equal(await stopping, exitCode);
      assert.doesNotMatch(server.output(), /failed|example|asha/);

      const restarted = await startServer(t, options);
      const { scans } = await apiClient(restarted.url, token).pull();
      const stored = new Map(scans.map((scan) => [scan.id, scan]));
      for (const scan of answered) assert.deepEqual(stored.get(scan.id), scan);
    });
  }
});
