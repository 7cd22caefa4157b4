import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useInternet } from '../support/loopback-internet.js';

const used = useInternet();
const exchange = (name) => ({ preference: 0, exchange: name });

const CASES = [
  ['a mail server', { MX: [exchange('mail.school.example')] }, false],
  ['no mail server but an address of its own', { A: ['127.0.0.1'] }, false],
  ['no mail server but an IPv6 address', { AAAA: ['::1'] }, false],
  ['a null MX', { MX: [exchange('.')], A: ['127.0.0.1'] }, true],
  ['no records', {}, true],
  ['no registration', 'no-such-name', true],
  ['a failing name server', 'server-failure', false],
];

for (const [what, zone, takesNoMail] of CASES) {
  test(`a domain with ${what} is ${takesNoMail ? '' : 'not '}said to take no mail`, async () => {
    used.internet.zones['school.example'] = zone;
    const { signals } = await used.check('office@school.example');
    assert.equal(signals.includes('takes-no-mail'), takesNoMail);
    assert.equal(used.internet.queries[0], 'MX school.example');
  });
}

test('a name server that never answers leaves the verdict to the address', async () => {
  used.internet.zones['school.example'] = 'silence';
  assert.deepEqual(
    await used.check('office@school.example', { network: { sideWaitMs: 50 } }),
    await used.check('office@school.example', { offline: true }),
  );
});
