import assert from 'node:assert/strict';
import http from 'node:http';
import { test } from 'node:test';
import { brotliCompressSync, deflateSync, gzipSync } from 'node:zlib';
import { parseAddress } from '../../../../engine/index.js';
import { createGuardedClient } from '../../../analysis/network/guarded-client.js';
import { html, useInternet } from '../support/loopback-internet.js';

const used = useInternet();
const PAGE = 'https://shop.example/';
const MEGABYTE = 1024 * 1024;

const newClient = (network) => createGuardedClient(used.internet.network(network));
const get = (href, client = newClient()) =>
  client.get(parseAddress(href), { deadline: performance.now() + 60_000 });

test('by default refuses loopback, named or written as an address', async () => {
  const client = newClient({ isAllowedAddress: undefined });
  used.internet.zones['six.example'] = { AAAA: ['::1'] };
  const hosts = ['shop.example', 'six.example', '127.0.0.1', '0x7f.1', '[::1]', '[::ffff:7f00:1]'];
  for (const host of hosts) {
    assert.deepEqual(await get(`http://${host}/`, client), { failure: 'not-public' }, host);
  }
  assert.deepEqual(used.internet.requests, []);
});

test('connects to the address that it tested, whatever DNS says next', async () => {
  const answers = ['127.0.0.1', '127.0.0.2'];
  used.internet.zones['shop.example'] = () => ({ A: [answers.shift()] });
  used.internet.sites[PAGE] = html('Hello');
  assert.equal((await get(PAGE)).body.toString(), 'Hello');
  assert.deepEqual(await get(PAGE), { failure: 'not-public' });
});

test('refuses an unusual port before asking DNS', async () => {
  for (const port of [0, 22, 6379]) {
    assert.deepEqual(await get(`http://shop.example:${port}/`), { failure: 'unusual-port' });
  }
  assert.deepEqual(used.internet.queries, []);
});

test('keeps the port in the Host header and never sends the user-info', async () => {
  await get('https://asha:secret@shop.example:8443/cart?item=1');
  const [{ href, headers }] = used.internet.requests;
  assert.equal(href, 'https://shop.example:8443/cart?item=1');
  assert.doesNotMatch(JSON.stringify(headers), /authorization|asha|secret/);
});

test("stays off the process's shared agent, where a proxy would be set", async (t) => {
  const addRequest = t.mock.method(http.globalAgent, 'addRequest');
  assert.equal((await get('http://shop.example/')).status, 404);
  assert.equal(addRequest.mock.callCount(), 0);
});

for (const flaw of ['expired', 'wrong-name', 'self-signed']) {
  test(`sends nothing to a site whose certificate is ${flaw}`, async () => {
    used.internet.flaws['shop.example'] = flaw;
    assert.deepEqual(await get(PAGE), { failure: 'bad-certificate' });
    assert.deepEqual(used.internet.requests, []);
  });
}

test('tells a name that does not exist from a look-up that failed', async () => {
  used.internet.zones = { 'gone.example': 'no-such-name', 'broken.example': 'server-failure' };
  assert.deepEqual(await get('https://gone.example/'), { failure: 'not-public' });
  assert.deepEqual(await get('https://broken.example/'), { failure: 'unreachable' });
});

const encoded = (encoding, body) => ({
  status: 200,
  headers: { 'content-encoding': encoding },
  body,
});

test('decompresses what it offered to, and nothing else', async () => {
  const text = 'Hello '.repeat(50_000);
  for (const [encoding, compress] of [
    ['gzip', gzipSync],
    ['deflate', deflateSync],
  ]) {
    used.internet.sites[PAGE] = encoded(encoding, compress(text));
    assert.equal((await get(PAGE)).body.toString(), text);
  }
  used.internet.sites[PAGE] = encoded('br', brotliCompressSync(text));
  assert.equal((await get(PAGE)).failure, 'unreachable');
});

test('reads exactly 2 MB, and keeps no more of a larger or highly compressed body', async () => {
  used.internet.sites[PAGE] = html(Buffer.alloc(2 * MEGABYTE));
  assert.equal((await get(PAGE)).failure, undefined);
  const bomb = Buffer.concat(Array(1000).fill(gzipSync(Buffer.alloc(MEGABYTE))));
  for (const reply of [html(Buffer.alloc(2 * MEGABYTE + 1)), encoded('gzip', bomb)]) {
    used.internet.sites[PAGE] = reply;
    const { failure, body } = await get(PAGE);
    assert.equal(failure, 'too-large');
    assert.ok(body.buffer.byteLength <= 2 * MEGABYTE);
  }
});

test('closing ends the requests in flight', async () => {
  const client = newClient();
  used.internet.sites[PAGE] = () => client.close();
  assert.deepEqual(await get(PAGE, client), { failure: 'unreachable' });
});
