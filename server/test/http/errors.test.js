import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../support/server.js';
import { standInAnalyser } from '../support/stand-in-analyser.js';

const CHECK = { target: 'example.org', type: 'url', source: 'manual', language: 'en' };
const check = (fields) => ['POST', '/scans/check', { ...CHECK, ...fields }];

test('a bad field is a 400 that names it', async (t) => {
  const asha = await (await startServer(t)).signIn();
  for (const [request, cause] of [
    [check({ target: undefined }), 'target is missing'],
    [check({ target: 7 }), 'target must be string'],
    [check({ type: 'qr' }), 'type must be one of: url, email'],
    [check({ source: 'sms' }), 'source must be one of'],
    [check({ language: 'fr' }), 'language must be one of: en, hi, ta, te, kn'],
    [check({ id: '../1' }), 'id must be a UUID'],
    [check({ createdAt: 'yesterday' }), 'createdAt must be an ISO 8601 time'],
    [check({ verdict: 'safe' }), 'verdict is not a field'],
    [['POST', '/scans/check', []], 'The body must be object'],
    [['POST', '/scans/check'], 'The body must be object'],
    [['PUT', '/me', { retentionDays: 7 }], 'retentionDays must be one of: 30, 90, 365, null'],
    [['PUT', '/me', { notifyUpdates: null }], 'notifyUpdates must be boolean'],
    [['PUT', '/me', { displayName: 'a\0b' }], 'displayName must be null or one line'],
    [['PUT', '/me', { displayName: 'a'.repeat(101) }], 'at most 100 characters'],
    [['PUT', '/me', { email: 'ravi@example.com' }], 'email is not a field'],
    [['GET', '/scans?cursor=nonsense'], 'cursor must be a nextCursor'],
    [['GET', '/scans?limit=1001'], 'limit must be a whole number from 1 to 1000'],
    [['DELETE', '/scans?id=1'], 'id is not a field'],
    [['DELETE', '/scans/'], 'id must be a UUID'],
    [['DELETE', '/scans/%zz'], 'malformed'],
    [['GET', '/announcements?after=-1'], 'after must be a nextCursor'],
    [['POST', '/auth/session', { code: 'a', redirectUri: 'b' }], 'codeVerifier is missing'],
  ]) {
    const { status, body } = await asha.call(...request);
    assert.deepEqual([status, body.error], [400, 'invalid-request'], cause);
    assert.ok(body.message.includes(cause), body.message);
  }
});

test('a body that is too large, broken or not JSON is refused as such', async (t) => {
  const server = await startServer(t);
  const authorization = `Bearer ${(await server.signIn()).token}`;
  for (const [type, body, ...expected] of [
    ['application/json', JSON.stringify({ target: 'a'.repeat(40_000) }), 413, 'body-too-large'],
    ['application/json', '{"target":', 400, 'invalid-json'],
    ['text/plain', JSON.stringify(CHECK), 415, 'unsupported-media-type'],
  ]) {
    const headers = { authorization, 'content-type': type };
    const response = await fetch(`${server.url}/scans/check`, { method: 'POST', headers, body });
    assert.deepEqual([response.status, (await response.json()).error], expected);
  }
  assert.equal((await server.guest.call('GET', '/nowhere')).body.error, 'not-found');
});

test('a fault of ours is a 500, logged without its address, email or token', async (t) => {
  const logged = t.mock.method(console, 'error', () => {});
  const analyser = standInAnalyser((target) => {
    throw new TypeError(`Cannot read ${target}\n    at asha@example.com`);
  });
  const asha = await (await startServer(t, { analyser })).signIn();
  const { status, body } = await asha.check('private.example.org');
  assert.deepEqual([status, body.error], [500, 'server-error']);

  const [line] = logged.mock.calls[0].arguments;
  assert.match(line, /"route":"POST \/scans\/check","error":"TypeError".*errors\.test\.js/);
  assert.doesNotMatch(line + body.message, new RegExp(`private\\.|asha|${asha.token}`));
});

test('a web app on another origin may call, and may read a refusal', async (t) => {
  const { url } = await startServer(t);
  const origin = 'http://localhost:8081';
  const preflight = await fetch(`${url}/me`, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'PUT' },
  });
  assert.match(preflight.headers.get('access-control-allow-methods'), /PUT, DELETE/);
  const { headers } = await fetch(`${url}/me`, { headers: { origin } });
  assert.equal(headers.get('access-control-allow-origin'), '*');
  assert.equal(headers.get('access-control-expose-headers'), 'Retry-After');
});
