import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../settings.js';

test('the defaults are loopback, a limit, no trusted proxy and no registry look-ups', () => {
  const { host, checksPerMinute, trustProxy, domainAge } = readSettings({ HOST: '' });
  assert.deepEqual(
    [host, checksPerMinute, trustProxy, domainAge],
    ['127.0.0.1', 120, false, false],
  );
});

test('settings are read as people write them', () => {
  const { offline, webAppUrl, trustProxy, checksPerMinute } = readSettings({
    OFFLINE: 'True\r',
    WEB_APP_URL: 'https://app.example.org/',
    TRUST_PROXY: '::1, 10.0.0.0/8',
    CHECKS_PER_MINUTE: ' 0 ',
  });
  assert.deepEqual(
    [offline, webAppUrl, trustProxy, checksPerMinute],
    [true, 'https://app.example.org', ['::1', '10.0.0.0/8'], 0],
  );
});

test('a wrong setting is refused by name', () => {
  for (const [name, value] of [
    ['CHECKS_PER_MINUTE', 'many'],
    ['CHECKS_PER_MINUTE', '-1'],
    ['PORT', '70000'],
    ['OFFLINE', 'maybe'],
    ['DATABASE_URL', 'mysql://db.example/scans'],
    ['SMTP_URL', 'mail.example:587'],
    ['WEB_APP_URL', 'localhost:8081'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '1'],
  ]) {
    assert.throws(() => readSettings({ [name]: value }), new RegExp(`: ${name} must`));
  }
});
